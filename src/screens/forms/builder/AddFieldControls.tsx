import { FIELD_TYPES, type FormContent, type FormField } from "@domain/forms"
import { MAX_FORM_FIELDS } from "@domain/limits"
import { COLUMN_ROLES } from "@domain/tables"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ActionSheet } from "@/components/ActionSheet"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { Notice } from "@/components/Notice"
import { Text } from "@/components/Text"
import { inferColumnRole } from "@/lib/columnRoles"
import { createBlankField, createCommonField } from "../templates"
import { FIELD_TYPE_ICONS } from "./fieldTypeIcons"

export function AddFieldControls({ onAdd }: { onAdd: (field: FormField) => void }) {
  const { t } = useTranslation()
  const fieldRoles = useWatch({
    compute: ({ fields }: FormContent) => fields.map(({ label }) => inferColumnRole(label)),
  })
  const [isChoosingType, setIsChoosingType] = useState(false)
  if (fieldRoles.length >= MAX_FORM_FIELDS) {
    return (
      <Notice
        tone="info"
        icon="info"
        message={t("forms.issues.tooManyFields", { limit: MAX_FORM_FIELDS })}
      />
    )
  }
  const unusedRoles = COLUMN_ROLES.filter((role) => !fieldRoles.includes(role))

  return (
    <>
      <Button
        variant="tonal"
        icon="plus"
        label={t("forms.builder.addField")}
        onPress={() => setIsChoosingType(true)}
      />
      {unusedRoles.length > 0 && (
        <View role="group" aria-label={t("forms.builder.commonFields")} className="mt-3">
          <Text variant="caption" color="textMuted">
            {t("forms.builder.commonFields")}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap gap-x-2">
            {unusedRoles.map((role) => (
              <Chip
                key={role}
                icon="plus"
                label={t(`common.columns.${role}`)}
                onPress={() => onAdd(createCommonField(role))}
              />
            ))}
          </View>
        </View>
      )}
      {isChoosingType && (
        <ActionSheet
          title={t("forms.builder.addField")}
          actions={FIELD_TYPES.map((type) => ({
            icon: FIELD_TYPE_ICONS[type],
            label: t(`forms.fieldTypes.${type}`),
            onPress: () => onAdd(createBlankField(type)),
          }))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </>
  )
}
