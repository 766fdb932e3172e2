import { isValidEmail, normalizeEmail } from "@domain/credentials"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { Notice } from "@/components/Notice"
import { PasswordField } from "@/components/PasswordField"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { Text } from "@/components/Text"
import type { ScreenProps } from "@/navigation/routes"
import { getAdapters } from "@/services/adapters/registry"
import { getErrorMessage } from "@/services/apiError"
import { startSession, useSessionStore } from "@/store/sessionStore"
import { useCodeRequest } from "./useCodeRequest"
import { WelcomeHero } from "./WelcomeHero"

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const expiredEmail = useSessionStore((state) => state.expiredEmail)
  const form = useForm({ defaultValues: { email: expiredEmail ?? "", password: "" } })
  const codeRequest = useCodeRequest()

  const signIn = form.handleSubmit(async (credentials) => {
    try {
      await startSession(await getAdapters().accounts.signIn(credentials))
    } catch (error) {
      form.setError("password", { message: getErrorMessage(error) })
    }
  })

  async function sendCode() {
    form.clearErrors("password")
    if (!(await form.trigger("email", { shouldFocus: true }))) return
    const email = normalizeEmail(form.getValues("email"))
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate("CodeEntry", { email }),
      onError: (error) => form.setError("email", { message: getErrorMessage(error) }),
    })
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenScrollView contentContainerStyle={{ padding: 0, paddingBottom: insets.bottom + 12 }}>
        <WelcomeHero />
        <View className="gap-3.5 px-6 pt-2">
          {expiredEmail !== null && (
            <Notice tone="info" icon="lock" message={t("auth.sessionExpired")} />
          )}
          <FormTextField
            control={form.control}
            name="email"
            rules={{
              validate: (email) => isValidEmail(email) || t("auth.invalidEmail"),
              onChange: () => form.clearErrors("email"),
            }}
            label={t("auth.email")}
            placeholder={t("auth.emailPlaceholder")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <PasswordField
            control={form.control}
            name="password"
            rules={{ required: t("auth.missingPassword") }}
            label={t("auth.password")}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => signIn()}
          />
          <View className="gap-2 pt-1">
            <Button
              label={t("common.signIn")}
              isLoading={form.formState.isSubmitting}
              onPress={signIn}
            />
            <Button
              variant="tonal"
              icon="mail"
              label={t("auth.sendCode")}
              isLoading={codeRequest.isPending}
              onPress={sendCode}
            />
            <Text variant="caption" color="textMuted" className="text-center">
              {t("auth.codeHint")}
            </Text>
            <Button
              variant="text"
              label={t("auth.lookAround")}
              onPress={() => navigation.popTo("Home")}
            />
          </View>
        </View>
      </ScreenScrollView>
      <View className="absolute inset-x-0 top-0 bg-header" style={{ height: insets.top }} />
    </View>
  )
}
