import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { showErrorToast, showToast } from "@/services/toast"
import { useCodeRequest } from "./useCodeRequest"

const RESEND_DELAY_SECONDS = 30
const SECOND_MS = 1000

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation()
  const codeRequest = useCodeRequest()
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS)
  const isWaiting = remainingSeconds > 0

  useEffect(() => {
    if (!isWaiting) return
    // Timers pause while the seller is in the mail app, so the countdown reads the clock.
    const startTime = Date.now()
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / SECOND_MS)
      setRemainingSeconds(RESEND_DELAY_SECONDS - elapsedSeconds)
    }, SECOND_MS)
    return () => clearInterval(intervalId)
  }, [isWaiting])

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setRemainingSeconds(RESEND_DELAY_SECONDS)
        showToast({ type: "success", message: t("auth.codeResent") })
      },
      onError: (error) => showErrorToast(error),
    })
  }

  return (
    <Button
      variant="tonal"
      label={isWaiting ? t("auth.resendIn", { seconds: remainingSeconds }) : t("auth.resend")}
      isDisabled={isWaiting}
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  )
}
