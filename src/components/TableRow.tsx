import type { TableSource } from "@domain/tables"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatRelativeDay } from "@/lib/dates"
import { getTableTitle } from "@/lib/tableTitle"
import type { TableSummary } from "@/store/tableStore"
import type { ColorName, Tone } from "@/theme/tokens"
import { Badge } from "./Badge"
import { Icon, type IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"
import { Text } from "./Text"

const SOURCE_TILES: Record<TableSource, { icon: IconName; tone: Tone }> = {
  orders: { icon: "shopping-bag", tone: "primary" },
  free: { icon: "grid", tone: "info" },
  form: { icon: "clipboard", tone: "success" },
}

export function SourceTile({ source }: { source: TableSource }) {
  const { t } = useTranslation()
  return <IconTile {...SOURCE_TILES[source]} label={t(`history.sources.${source}`)} />
}

export function StatusLine({
  icon,
  color,
  label,
}: {
  icon: IconName
  color: ColorName
  label: string
}) {
  return (
    <View className="mt-0.5 flex-row items-center gap-1.5">
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" weight="medium" color={color} className="shrink">
        {label}
      </Text>
    </View>
  )
}

function SyncStatusLine({ summary: { syncState, losingVersions } }: { summary: TableSummary }) {
  const { t } = useTranslation()
  if (syncState === "refused") {
    return <StatusLine icon="cloud-off" color="error" label={t("sync.refused")} />
  }
  if (syncState === "pending") {
    return <StatusLine icon="upload-cloud" color="textMuted" label={t("sync.pending")} />
  }
  if (losingVersions.length === 0) return null
  const label = t("sync.versionCount", { count: losingVersions.length + 1 })
  return <StatusLine icon="layers" color="info" label={label} />
}

interface TableRowProps {
  summary: TableSummary
  /** Leaves the end of the row to a control that the parent puts beside it. */
  hasAdjacentControl?: boolean
}

export function TableRow({ summary, hasAdjacentControl = false }: TableRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, source, rowCount, flaggedCount, updatedAt } = summary
  const badge =
    flaggedCount > 0 ? (
      <Badge tone="warning" label={t("history.flaggedCount", { count: flaggedCount })} />
    ) : undefined
  return (
    <ListRow
      title={getTableTitle(summary)}
      subtitle={`${t("common.rowCount", { count: rowCount })} · ${formatRelativeDay(updatedAt)}`}
      leading={<SourceTile source={source} />}
      trailing={hasAdjacentControl ? null : badge}
      footer={
        <>
          <SyncStatusLine summary={summary} />
          {hasAdjacentControl && badge && <View className="mt-1 flex-row">{badge}</View>}
        </>
      }
      className={hasAdjacentControl ? "flex-1 pr-0" : ""}
      onPress={() => navigation.navigate("Editor", { tableId: id })}
    />
  )
}
