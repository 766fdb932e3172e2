import { getRemainingCount } from "@domain/plans"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { useUsageQuery } from "@/services/usage"

/** Warns, before the seller builds a form, that the plan has no room to activate it. */
export function LimitNotice({ onSavePaused }: { onSavePaused: () => void }) {
  const { t } = useTranslation()
  const usage = useUsageQuery().data
  if (!usage || getRemainingCount(usage.activeForms) > 0) return null
  return (
    <>
      <Notice tone="warning" icon="alert-circle" message={t("forms.builder.limitNotice")} />
      <Button
        variant="tonal"
        icon="pause"
        isCompact
        label={t("forms.builder.savePaused")}
        onPress={onSavePaused}
      />
    </>
  )
}
