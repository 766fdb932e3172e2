import type { FormContent, FormField } from "@domain/forms"
import { useFieldArray, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { Text } from "@/components/Text"
import { FieldError } from "@/components/TextField"
import { showToast } from "@/services/toast"
import { AddFieldControls } from "./AddFieldControls"
import { FieldCard } from "./FieldCard"
import { SortableList } from "./SortableList"

interface FieldListProps {
  expandedFieldId: string | undefined
  onExpand: (fieldId: string | undefined) => void
}

export function FieldList({ expandedFieldId, onExpand }: FieldListProps) {
  const { t } = useTranslation()
  const { control, getValues, formState } = useFormContext<FormContent>()
  // Only the order is read here. Each card watches its own values, so typing re-renders one card.
  const { fields, append, insert, move, remove } = useFieldArray({
    control,
    name: "fields",
    keyName: "key",
  })
  const errors = formState.errors.fields

  function addField(field: FormField) {
    append(field, { shouldFocus: false })
    onExpand(field.label ? undefined : field.id)
  }

  function moveField(fromIndex: number, toIndex: number) {
    move(fromIndex, toIndex)
    AccessibilityInfo.announceForAccessibility(
      t("forms.builder.moved", { position: toIndex + 1, total: fields.length }),
    )
  }

  function deleteField(index: number) {
    const field = getValues(`fields.${index}`)
    remove(index)
    showToast({
      type: "info",
      message: t("forms.builder.fieldDeleted"),
      action: {
        label: t("common.undo"),
        onPress: () => insert(index, field, { shouldFocus: false }),
      },
    })
  }

  return (
    <View>
      <View className="my-3 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="section">{t("forms.builder.fields")}</Text>
          {fields.length > 1 && (
            <Text variant="caption" color="textMuted">
              {t("forms.builder.reorderHint")}
            </Text>
          )}
        </View>
        <FieldError message={errors?.root?.message} />
      </View>
      <SortableList
        itemKeys={fields.map(({ id }) => id)}
        onMove={moveField}
        renderItem={(index, dragHandle) => {
          const field = fields[index]
          const isExpanded = field.id === expandedFieldId
          return (
            <FieldCard
              index={index}
              isLast={index === fields.length - 1}
              isExpanded={isExpanded}
              error={(errors?.[index]?.label ?? errors?.[index]?.options)?.message}
              dragHandle={dragHandle}
              onToggle={() => onExpand(isExpanded ? undefined : field.id)}
              onMove={(toIndex) => moveField(index, toIndex)}
              onDelete={() => deleteField(index)}
            />
          )
        }}
      />
      <AddFieldControls onAdd={addField} />
    </View>
  )
}
