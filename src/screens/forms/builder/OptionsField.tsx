import { normalizeOptions, type FormContent } from "@domain/forms"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chip } from "@/components/Chip"
import { TextField } from "@/components/TextField"
import { listComunaOptions } from "../templates"

export function OptionsField({ index, autoFocus }: { index: number; autoFocus: boolean }) {
  const { t } = useTranslation()
  const name = `fields.${index}.options` as const
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<FormContent, typeof name>({ name })
  const count = normalizeOptions(value).length
  return (
    <View>
      <TextField
        ref={ref}
        label={t("forms.builder.options")}
        placeholder={t("forms.builder.optionsPlaceholder")}
        hint={count > 0 ? t("forms.builder.optionCount", { count }) : undefined}
        error={fieldState.error?.message}
        value={value.join("\n")}
        onChangeText={(text) => onChange(text.split("\n"))}
        onBlur={onBlur}
        autoFocus={autoFocus}
        multiline
        style={{ minHeight: 104, maxHeight: 180 }}
      />
      {count === 0 && (
        <View className="mt-1 flex-row">
          <Chip
            icon="map-pin"
            label={t("forms.builder.useComunas")}
            onPress={() => onChange(listComunaOptions())}
          />
        </View>
      )}
    </View>
  )
}
