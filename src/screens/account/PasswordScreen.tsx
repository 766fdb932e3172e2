import { findPasswordError, MIN_PASSWORD_LENGTH } from "@domain/credentials"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { PasswordField } from "@/components/PasswordField"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { getErrorMessage, hasErrorCode } from "@/services/apiError"
import { showToast } from "@/services/toast"
import { setPassword, useUser } from "@/store/sessionStore"
import { useAccountRefresh } from "./useAccountRefresh"

export function PasswordScreen({ navigation }: ScreenProps<"Password">) {
  const { t } = useTranslation()
  const user = useUser()
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } })
  // `requiresCurrentPassword` can change during a session.
  useAccountRefresh()

  function validateNewPassword(password: string) {
    const error = findPasswordError(password)
    return !error || t(`account.password.${error}`, { length: MIN_PASSWORD_LENGTH })
  }

  const savePassword = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await setPassword({ currentPassword: currentPassword || undefined, newPassword })
      showToast({ type: "success", message: t("account.password.saved") })
      navigation.goBack()
    } catch (error) {
      const isCurrentWrong = hasErrorCode(error, "wrong_current_password")
      const message = getErrorMessage(error)
      form.setError(isCurrentWrong ? "currentPassword" : "newPassword", { message })
    }
  })

  return (
    <StackScreen title={t(user?.hasPassword ? "account.changePassword" : "account.setPassword")}>
      <ScreenScrollView contentContainerStyle={{ gap: 16 }}>
        {user?.requiresCurrentPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            rules={{ required: t("account.password.currentRequired") }}
            label={t("account.password.current")}
            hint={t("account.password.forgotten")}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("newPassword")}
          />
        )}
        <PasswordField
          control={form.control}
          name="newPassword"
          rules={{ validate: validateNewPassword }}
          label={t("account.password.new")}
          hint={t("account.password.too_short", { length: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => savePassword()}
        />
        <Notice tone="info" icon="smartphone" message={t("account.password.otherDevices")} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          className="grow"
          label={t("common.save")}
          isLoading={form.formState.isSubmitting}
          onPress={savePassword}
        />
      </ScreenFooter>
    </StackScreen>
  )
}
