import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { StatusMessage } from "@/components/EmptyState"
import { Sheet } from "@/components/Sheet"
import type { PurchaseOutcome } from "@/store/purchases"

const APPEARANCES = {
  purchased: { icon: "check", tone: "success" },
  restored: { icon: "check", tone: "success" },
  nothingToRestore: { icon: "search", tone: "info" },
  pending: { icon: "clock", tone: "warning" },
  awaitingServer: { icon: "upload-cloud", tone: "info" },
} as const

type FinalOutcome = PurchaseOutcome & { status: keyof typeof APPEARANCES }

/** A cancelled or refused purchase is not final: the seller can try again at once. */
export function isFinalOutcome(outcome?: PurchaseOutcome): outcome is FinalOutcome {
  return outcome !== undefined && outcome.status in APPEARANCES
}

interface PurchaseResultSheetProps {
  outcome: FinalOutcome
  onClose: () => void
}

export function PurchaseResultSheet({ outcome, onClose }: PurchaseResultSheetProps) {
  const { t } = useTranslation()
  const { status, plan } = outcome
  return (
    <Sheet
      title={t("plans.subscription")}
      onClose={onClose}
      footer={<Button className="grow" label={t("common.done")} onPress={onClose} />}
    >
      <StatusMessage
        {...APPEARANCES[status]}
        title={t(`plans.outcomes.${status}.title`, { plan: plan && t(`plans.names.${plan}`) })}
        message={t(`plans.outcomes.${status}.message`)}
      />
    </Sheet>
  )
}
