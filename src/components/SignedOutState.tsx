import { useTranslation } from "react-i18next"
import { requireSession } from "@/navigation/signInGate"
import type { Tone } from "@/theme/tokens"
import { EmptyState } from "./EmptyState"
import type { IconName } from "./Icon"

interface SignedOutStateProps {
  icon: IconName
  tone?: Tone
  title: string
}

export function SignedOutState(props: SignedOutStateProps) {
  const { t } = useTranslation()
  return (
    <EmptyState
      {...props}
      message={t("common.signInHint")}
      action={{ label: t("common.signIn"), onPress: () => requireSession() }}
    />
  )
}
