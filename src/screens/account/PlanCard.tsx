import { useFocusEffect } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { ErrorState } from "@/components/ErrorState"
import { IconTile } from "@/components/IconTile"
import { Meter } from "@/components/Meter"
import { ListSkeleton } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { formatDate } from "@/lib/dates"
import type { Usage } from "@/services/accounts"
import { refreshUsage, useUsageQuery } from "@/services/usage"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"

export function PlanCard() {
  const { t } = useTranslation()
  const { data: usage, error, isLoading, refetch } = useUsageQuery()
  useFocusEffect(refreshUsage)

  if (isLoading) return <ListSkeleton />
  if (!usage) return <ErrorState error={error} onRetry={refetch} />

  const { plan, planExpiresAt, scansResetAt } = usage
  const term = planExpiresAt
    ? t("account.activeUntil", { date: formatDate(planExpiresAt, "date") })
    : t(plan === "demo" ? "plans.free" : "account.noExpiry")
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={plan === "demo" ? "gift" : "zap"} />
        <View className="flex-1">
          <Text variant="section">{t("account.plan", { plan: t(`plans.names.${plan}`) })}</Text>
          <Text variant="caption" color="textMuted">
            {term}
          </Text>
        </View>
      </View>
      <UsageMeter
        label={t("account.meters.scans")}
        note={scansResetAt && t("account.resets", { date: formatDate(scansResetAt, "shortDay") })}
        {...usage.scans}
      />
      <UsageMeter label={t("account.meters.activeForms")} {...usage.activeForms} />
      <UsageMeter label={t("account.meters.savedTables")} {...usage.savedTables} />
      {plan !== "max" && <Button label={t("account.upgrade")} onPress={openUpgradeSheet} />}
    </Card>
  )
}

type UsageMeterProps = Usage["scans"] & { label: string; note?: string | null }

function UsageMeter({ label, note, used, limit }: UsageMeterProps) {
  const { t } = useTranslation()
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text weight="medium" className="flex-1">
          {label}
        </Text>
        <Text color="textMuted">
          {limit === null
            ? t("account.usedUnlimited", { used })
            : t("account.used", { used, limit })}
        </Text>
      </View>
      {limit !== null && <Meter fraction={used / limit} label={label} />}
      {limit !== null && note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </View>
  )
}
