import { COLUMN_KINDS, type ColumnKind } from "@domain/tables"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { SheetPanel } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { addColumn, updateColumn } from "@/lib/columnOperations"
import { getKindForRole, inferColumnRole } from "@/lib/columnRoles"
import { MAX_NAME_LENGTH } from "@/lib/tableLimits"
import type { EditorProps } from "../editorProps"
import { KIND_ICONS } from "./ColumnMenu"

/** Closing the sheet keeps a typed name; Undo reverts it. */
export function ColumnFormSheet({
  table,
  commands,
  columnId,
}: EditorProps & { columnId?: string }) {
  const { t } = useTranslation()
  const column = table.columns.find(({ id }) => id === columnId)
  const [typedName, setTypedName] = useState(column?.name ?? "")
  const [chosenKind, setChosenKind] = useState<ColumnKind | undefined>(column?.kind)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const name = typedName.trim()
  const kind = chosenKind ?? getKindForRole(inferColumnRole(name))

  function applyAndClose(): void {
    commands.closeSheet()
    if (!name) return
    commands.applyEdit(
      (content) =>
        column
          ? updateColumn(content, column, { name, kind })
          : { columns: addColumn(content.columns, { name, kind }) },
      column ? undefined : t("editor.column.added", { name }),
    )
  }
  const submitForm = () => (name ? applyAndClose() : setIsSubmitted(true))

  return (
    <SheetPanel
      title={t(column ? "editor.column.editTitle" : "editor.column.add")}
      footer={<Button label={t("common.done")} onPress={submitForm} className="grow" />}
      onClose={applyAndClose}
    >
      <TextField
        autoFocus={!column}
        label={t("editor.column.name")}
        value={typedName}
        onChangeText={setTypedName}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        error={isSubmitted && !name ? t("editor.column.nameRequired") : undefined}
      />
      <View>
        <Text weight="semibold">{t("editor.column.kind")}</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {COLUMN_KINDS.map((option) => (
            <Chip
              key={option}
              icon={KIND_ICONS[option]}
              label={t(`editor.column.kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setChosenKind(option)}
            />
          ))}
        </View>
      </View>
    </SheetPanel>
  )
}
