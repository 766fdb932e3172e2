import { normalizeOptions, type FormContent, type FormField } from "@domain/forms"
import { t } from "i18next"
import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { Pressable, View } from "react-native"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { IconTile } from "@/components/IconTile"
import { Text } from "@/components/Text"
import { FieldError } from "@/components/TextField"
import { FieldSettings } from "./FieldSettings"
import { FIELD_TYPE_ICONS } from "./fieldTypeIcons"

interface FieldCardProps {
  index: number
  isLast: boolean
  isExpanded: boolean
  error?: string
  dragHandle: ReactNode
  onToggle: () => void
  onMove: (toIndex: number) => void
  onDelete: () => void
}

function describeField({ type, required, options }: FormField): string {
  const typeText =
    type === "choice"
      ? t("forms.builder.optionCount", { count: normalizeOptions(options).length })
      : t(`forms.fieldTypes.${type}`)
  return `${typeText} · ${t(required ? "forms.builder.required" : "forms.builder.optional")}`
}

export function FieldCard({
  index,
  isLast,
  isExpanded,
  error,
  dragHandle,
  onToggle,
  onMove,
  onDelete,
}: FieldCardProps) {
  const field = useWatch<FormContent, `fields.${number}`>({ name: `fields.${index}` })
  return (
    <Card
      testID="field-card"
      className={`border ${isExpanded ? "border-accent" : "border-surface"}`}
    >
      <View className="flex-row">
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-60"
        >
          <IconTile
            icon={error ? "alert-circle" : FIELD_TYPE_ICONS[field.type]}
            tone={error ? "error" : "primary"}
          />
          <View className="flex-1">
            <Text testID="field-label" variant="label" numberOfLines={2}>
              {field.label.trim() || t("forms.builder.unlabelled")}
            </Text>
            {error && !isExpanded ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="textMuted">
                {describeField(field)}
              </Text>
            )}
          </View>
        </Pressable>
        {dragHandle}
      </View>
      {isExpanded && (
        <>
          <View className="gap-3 px-3 pb-2 pt-1">
            <FieldSettings key={index} index={index} field={field} />
          </View>
          <View className="flex-row items-center border-t border-divider px-1.5 py-1">
            <IconButton
              icon="arrow-up"
              label={t("forms.builder.moveUp")}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t("forms.builder.moveDown")}
              isDisabled={isLast}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              icon="trash-2"
              color="error"
              label={t("forms.builder.deleteField")}
              onPress={onDelete}
            />
            <Button
              variant="text"
              isCompact
              label={t("common.done")}
              onPress={onToggle}
              className="ml-auto"
            />
          </View>
        </>
      )}
    </Card>
  )
}
