import type { FormContent } from "@domain/forms"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Card } from "@/components/Card"
import { FormTextField } from "@/components/FormTextField"

export function HeadingFields() {
  const { t } = useTranslation()
  const { control, setFocus } = useFormContext<FormContent>()
  return (
    <Card className="gap-3.5 p-4">
      <FormTextField
        control={control}
        name="title"
        label={t("forms.builder.title")}
        placeholder={t("forms.builder.titlePlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("intro")}
      />
      <FormTextField
        control={control}
        name="intro"
        label={t("forms.builder.intro")}
        placeholder={t("forms.builder.introPlaceholder")}
        multiline
        style={{ minHeight: 84, maxHeight: 180 }}
      />
      <FormTextField
        control={control}
        name="shopName"
        label={t("forms.builder.shopName")}
        hint={t("forms.builder.shopNameHint")}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Card>
  )
}
