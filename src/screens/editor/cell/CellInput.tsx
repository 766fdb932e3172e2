import { MAX_CELL_LENGTH } from "@domain/limits"
import type { Column, ColumnKind, ColumnRole, Row } from "@domain/tables"
import { t } from "i18next"
import { useState } from "react"
import { View, type TextInputProps } from "react-native"
import { IconButton } from "@/components/IconButton"
import { TextField } from "@/components/TextField"
import { cleanCellText } from "@/lib/cellOperations"
import { listCellSuggestions } from "@/lib/cellSuggestions"
import { inferColumnRole } from "@/lib/columnRoles"
import { SuggestionChips } from "./SuggestionChips"

const MAX_SINGLE_LINE_LENGTH = 24
const INPUT_STYLE = { fontSize: 18, maxHeight: 132 }

const INPUT_PROPS_BY_KIND: Record<ColumnKind, TextInputProps | undefined> = {
  text: undefined,
  phone: { inputMode: "tel" },
  number: { inputMode: "decimal" },
  address: { autoCapitalize: "words", autoCorrect: false },
  district: { autoCapitalize: "words", autoCorrect: false },
}
const TEXT_INPUT_PROPS_BY_ROLE: Partial<Record<ColumnRole, TextInputProps>> = {
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  rut: { autoCapitalize: "characters", autoCorrect: false },
  products: { multiline: true },
  notes: { multiline: true },
}

function getInputProps(column: Column): TextInputProps | undefined {
  const role = column.role ?? inferColumnRole(column.name)
  return INPUT_PROPS_BY_KIND[column.kind] ?? (role && TEXT_INPUT_PROPS_BY_ROLE[role])
}

function getCleaningHint(text: string, column: Column): string | undefined {
  const { value, isValid } = cleanCellText(text, column)
  if (!isValid) return t("editor.cell.invalidPhone")
  return value === text.trim() ? undefined : t("editor.cell.savedAs", { value })
}

interface CellInputProps {
  row: Row
  column: Column
  text: string
  isEdited: boolean
  autoFocus: boolean
  onChangeText: (text: string) => void
  onSubmit: () => void
}

export function CellInput({ row, column, text, isEdited, onSubmit, ...props }: CellInputProps) {
  // Fixed at mount, since switching `multiline` replaces the native input and drops the focus.
  const [isLong] = useState(text.length > MAX_SINGLE_LINE_LENGTH || text.includes("\n"))
  const isTooLong = text.trim().length > MAX_CELL_LENGTH
  return (
    <View className="gap-1">
      <TextField
        isLabelHidden
        label={column.name}
        value={text}
        multiline={isLong}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={INPUT_STYLE}
        hint={isEdited ? getCleaningHint(text, column) : undefined}
        error={isTooLong ? t("tableLimits.cellLength", { maximum: MAX_CELL_LENGTH }) : undefined}
        trailing={
          text !== "" && (
            <IconButton
              icon="x"
              color="textMuted"
              label={t("editor.cell.clear")}
              onPress={() => props.onChangeText("")}
            />
          )
        }
        {...getInputProps(column)}
        {...props}
      />
      <SuggestionChips
        values={listCellSuggestions(row, column, text)}
        text={text}
        onSelect={props.onChangeText}
      />
    </View>
  )
}
