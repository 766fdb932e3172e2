import { useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { FormTextField, type FormTextFieldProps } from "./FormTextField"
import { IconButton } from "./IconButton"

export function PasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
