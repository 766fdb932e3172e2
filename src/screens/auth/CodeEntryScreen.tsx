import { CODE_LENGTH, CODE_LIFETIME_MINUTES, isValidCode } from "@domain/credentials"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { StatusMessage } from "@/components/EmptyState"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { Text } from "@/components/Text"
import { FieldError } from "@/components/TextField"
import type { ScreenProps } from "@/navigation/routes"
import { getAdapters } from "@/services/adapters/registry"
import { getErrorMessage } from "@/services/apiError"
import { startSession } from "@/store/sessionStore"
import { CodeInput } from "./CodeInput"
import { ResendCodeButton } from "./ResendCodeButton"

export function CodeEntryScreen({ route }: ScreenProps<"CodeEntry">) {
  const { t } = useTranslation()
  const { email } = route.params
  const [code, setCode] = useState("")
  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      startSession(await getAdapters().accounts.verifyCode({ email, code: enteredCode })),
  })

  function changeCode(enteredCode: string) {
    if (enteredCode === code || verification.isPending) return
    setCode(enteredCode)
    if (isValidCode(enteredCode)) verification.mutate(enteredCode)
    else verification.reset()
  }

  return (
    <StackScreen title={t("auth.codeTitle")}>
      <ScreenScrollView>
        <StatusMessage
          icon="mail"
          tone="info"
          title={t("auth.checkEmail")}
          message={t("auth.codeSent", { digitCount: CODE_LENGTH, email })}
        />
        <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
        {verification.isError && <FieldError message={getErrorMessage(verification.error)} />}
        <Text variant="caption" color="textMuted" className="text-center">
          {t("auth.codeLifetime", { minutes: CODE_LIFETIME_MINUTES })}
        </Text>
        <ResendCodeButton email={email} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          className="grow"
          label={t("common.continue")}
          isDisabled={!isValidCode(code)}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      </ScreenFooter>
    </StackScreen>
  )
}
