import { useTranslation } from "react-i18next"
import { Notice } from "@/components/Notice"
import { Text } from "@/components/Text"
import { getErrorMessage } from "@/services/apiError"
import { useIsOnline } from "@/services/connectivity"
import type { PurchaseOutcome } from "@/store/purchases"
import { usePrices } from "./usePrices"

interface PurchaseNoticeProps {
  outcome?: PurchaseOutcome
  error: unknown
}

/** Says why a purchase cannot start or did not complete, and otherwise states its terms. */
export function PurchaseNotice({ outcome, error }: PurchaseNoticeProps) {
  const { t } = useTranslation()
  const prices = usePrices()
  if (!useIsOnline()) return <Notice tone="info" icon="wifi-off" message={t("common.offline")} />
  if (prices.isError) {
    const retry = { label: t("common.retry"), onPress: prices.refetch }
    return (
      <Notice tone="error" icon="alert-circle" message={t("plans.pricesFailed")} action={retry} />
    )
  }
  if (prices.data && Object.keys(prices.data).length === 0) {
    return <Notice tone="info" icon="info" message={t("plans.unavailable")} />
  }
  if (error) return <Notice tone="error" icon="alert-circle" message={getErrorMessage(error)} />
  if (outcome?.status === "refused") {
    return <Notice tone="error" icon="credit-card" message={t("plans.outcomes.refused")} />
  }
  if (outcome?.status === "cancelled") {
    return <Notice tone="info" icon="info" message={t("plans.outcomes.cancelled")} />
  }
  return (
    <Text variant="caption" color="textMuted" className="text-center">
      {t("plans.terms")}
    </Text>
  )
}
