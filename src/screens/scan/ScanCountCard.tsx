import { getRemainingCount } from "@domain/plans"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Meter } from "@/components/Meter"
import { Notice } from "@/components/Notice"
import { ListSkeleton } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { useUsageQuery } from "@/services/usage"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"

export function ScanCountCard() {
  const { t } = useTranslation()
  const { data: usage, isError, isPaused, refetch } = useUsageQuery()

  if (!usage) {
    if (isPaused) return <Notice tone="info" icon="wifi-off" message={t("scan.usageOffline")} />
    if (!isError) return <ListSkeleton rowCount={1} />
    const retry = { label: t("common.retry"), onPress: refetch }
    return (
      <Notice tone="error" icon="alert-circle" message={t("scan.usageFailed")} action={retry} />
    )
  }

  const { limit } = usage.scans
  if (limit === null) return <Notice tone="success" icon="zap" message={t("scan.unlimitedScans")} />

  const remaining = getRemainingCount(usage.scans)
  const label = t("scan.scansLeft", { remaining, limit })
  return (
    <Card className="px-4 pb-4 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text weight="semibold" className="flex-1 py-2">
          {label}
        </Text>
        <Button variant="text" isCompact label={t("plans.upgrade")} onPress={openUpgradeSheet} />
      </View>
      <Meter fraction={remaining / limit} label={label} />
    </Card>
  )
}
