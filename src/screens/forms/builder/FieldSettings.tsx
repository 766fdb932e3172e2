import { getAnswerFormat } from "@domain/formAnswers"
import { FIELD_TYPES, type FormContent, type FormField } from "@domain/forms"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chip } from "@/components/Chip"
import { FormTextField } from "@/components/FormTextField"
import { Text } from "@/components/Text"
import { SwitchRow } from "../SwitchRow"
import { FIELD_TYPE_ICONS } from "./fieldTypeIcons"
import { OptionsField } from "./OptionsField"

export function FieldSettings({ index, field }: { index: number; field: FormField }) {
  const { t } = useTranslation()
  const { control, setValue, formState } = useFormContext<FormContent>()
  const errors = formState.errors.fields?.[index]
  const needsLabel = !field.label || errors?.label !== undefined
  const format = getAnswerFormat(field)
  return (
    <>
      <FormTextField
        control={control}
        name={`fields.${index}.label`}
        label={t("forms.builder.label")}
        placeholder={t("forms.builder.labelPlaceholder")}
        hint={
          format === "rut" || format === "email"
            ? t(`forms.builder.formatHints.${format}`)
            : undefined
        }
        autoFocus={needsLabel}
        returnKeyType="done"
      />
      <View role="group" aria-label={t("forms.builder.type")}>
        <Text weight="semibold">{t("forms.builder.type")}</Text>
        <View className="mt-0.5 flex-row flex-wrap gap-x-2">
          {FIELD_TYPES.map((type) => (
            <Chip
              key={type}
              icon={FIELD_TYPE_ICONS[type]}
              label={t(`forms.fieldTypes.${type}`)}
              isSelected={type === field.type}
              onPress={() => setValue(`fields.${index}.type`, type)}
            />
          ))}
        </View>
      </View>
      {field.type === "choice" && (
        <OptionsField index={index} autoFocus={!needsLabel && errors?.options !== undefined} />
      )}
      <SwitchRow
        label={t("forms.builder.required")}
        isOn={field.required}
        onChange={(isOn) => setValue(`fields.${index}.required`, isOn)}
      />
    </>
  )
}
