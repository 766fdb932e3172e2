import type { Table } from "@domain/tables"
import { t } from "i18next"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatDate, formatRelativeDay } from "@/lib/dates"
import { listTableDifferences, type TableDifference } from "@/lib/tableDifferences"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

const MAX_VISIBLE_DIFFERENCES = 30

function getDifferenceLabel(difference: TableDifference): string {
  if (!("rowNumber" in difference)) {
    return difference.kind === "title" ? t("editor.title") : t("editor.column.manage")
  }
  const rowName = t("editor.row.name", { number: difference.rowNumber })
  return difference.kind === "cell" ? `${rowName} · ${difference.columnName}` : rowName
}

function VersionHeading({ label, table }: { label: string; table: Table }) {
  return (
    <View className="flex-1">
      <Text weight="semibold">{label}</Text>
      <Text variant="caption" color="textMuted">
        {`${formatRelativeDay(table.updatedAt)}, ${formatDate(table.updatedAt, "time")}`}
      </Text>
    </View>
  )
}

function ComparedValue({ value, className }: { value: string | undefined; className: string }) {
  const { t } = useTranslation()
  const placeholder = value === undefined ? t("sync.conflict.missing") : t("sync.conflict.empty")
  return (
    <View className={`flex-1 rounded-control px-3 py-2 ${className}`}>
      <Text variant="cell" color={value ? "text" : "textMuted"} numberOfLines={4}>
        {value || placeholder}
      </Text>
    </View>
  )
}

interface VersionComparisonSheetProps {
  current: Table
  other: Table
  onRestore: () => void
  onDiscard: () => void
  onClose: () => void
}

export function VersionComparisonSheet({
  current,
  other,
  onRestore,
  onDiscard,
  onClose,
}: VersionComparisonSheetProps) {
  const { t } = useTranslation()
  const differences = useMemo(() => listTableDifferences(current, other), [current, other])
  const hiddenCount = differences.length - MAX_VISIBLE_DIFFERENCES
  return (
    <Sheet
      title={t("sync.conflict.title")}
      subtitle={t("sync.conflict.hint")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="tonal"
            label={t("sync.conflict.discard")}
            onPress={onDiscard}
            className="grow"
          />
          <Button label={t("sync.conflict.restore")} onPress={onRestore} className="grow" />
        </>
      }
    >
      <View className="flex-row gap-2 border-b border-divider pb-3">
        <VersionHeading label={t("sync.conflict.current")} table={current} />
        <VersionHeading label={t("sync.conflict.other")} table={other} />
      </View>
      {differences.slice(0, MAX_VISIBLE_DIFFERENCES).map((difference, index) => (
        <View key={index} className="gap-1">
          <Text variant="caption" weight="medium" color="textMuted" numberOfLines={1}>
            {getDifferenceLabel(difference)}
          </Text>
          <View className="flex-row gap-2">
            <ComparedValue value={difference.current} className="bg-surfaceMuted" />
            <ComparedValue value={difference.other} className="bg-infoContainer" />
          </View>
        </View>
      ))}
      {differences.length === 0 && <Text color="textMuted">{t("sync.conflict.identical")}</Text>}
      {hiddenCount > 0 && (
        <Text color="textMuted">{t("sync.conflict.hiddenCount", { count: hiddenCount })}</Text>
      )}
    </Sheet>
  )
}
