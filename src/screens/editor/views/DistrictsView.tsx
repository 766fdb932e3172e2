import type { Row } from "@domain/tables"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/Badge"
import { CardSlice } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { RecyclingList } from "@/components/RecyclingList"
import { Text } from "@/components/Text"
import { findColumnByRole } from "@/lib/columnRoles"
import { formatDeliveryList, groupByDistrict, type DistrictGroup } from "@/lib/districts"
import { shareText } from "@/services/contactActions"
import type { EditorProps } from "../editorProps"
import { getOrderField } from "../orderFields"
import { ShareHeader } from "./ShareHeader"
import { MissingColumnMessage } from "./ViewMessage"
import { LIST_PROPS, type ViewProps } from "./viewProps"

/** Without `row`, the item is the group's heading. */
interface DistrictItem {
  group: DistrictGroup
  row?: Row
}

function DistrictHeading({ group, onShare }: { group: DistrictGroup; onShare: () => void }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="section" color="primary" numberOfLines={2} className="shrink">
          {group.name}
        </Text>
        <Badge
          tone="primary"
          label={t("editor.districts.orderCount", { count: group.rows.length })}
        />
      </View>
      <IconButton
        icon="share-2"
        color="primary"
        label={t("editor.districts.share", { name: group.name })}
        onPress={onShare}
      />
    </View>
  )
}

function GroupGap({ trailingItem }: { trailingItem: DistrictItem }) {
  return trailingItem.row ? null : <View className="h-3" />
}

function DeliveryRow({ row, table, commands }: EditorProps & { row: Row }) {
  const { t } = useTranslation()
  const [name, phone, address] = (["name", "phone", "address"] as const).map((role) =>
    getOrderField(row, table.columns, role),
  )
  return (
    <ListRow
      title={name || phone || t("editor.districts.unnamed")}
      subtitle={address}
      trailing={<Icon name="more-horizontal" color="textMuted" />}
      onPress={() => commands.openRow(row)}
    />
  )
}

export function DistrictsView({ table, rows, commands }: ViewProps) {
  const { t } = useTranslation()
  const column = findColumnByRole(table.columns, "district")
  const fallbackName = t("editor.districts.none")
  const groups = useMemo(
    () => (column ? groupByDistrict(rows, column, fallbackName) : []),
    [rows, column, fallbackName],
  )
  const items = useMemo(
    () =>
      groups.flatMap((group): DistrictItem[] => [
        { group },
        ...group.rows.map((row) => ({ group, row })),
      ]),
    [groups],
  )
  if (!column) {
    return <MissingColumnMessage viewName="districts" icon="map-pin" commands={commands} />
  }

  const formatGroups = (sharedGroups: DistrictGroup[]) =>
    formatDeliveryList(table.title, table.columns, sharedGroups)
  const districtCount = groups.filter((group) => group.name !== fallbackName).length
  return (
    <RecyclingList
      {...LIST_PROPS}
      data={items}
      keyExtractor={({ group, row }) => row?.id ?? `heading/${group.rows[0].id}`}
      getItemType={({ row }) => (row ? "row" : "heading")}
      ItemSeparatorComponent={GroupGap}
      ListHeaderComponent={
        <ShareHeader
          title={t("editor.districts.orderCount", { count: rows.length })}
          subtitle={t("editor.districts.districtCount", { count: districtCount })}
          shareLabel={t("editor.districts.shareAll")}
          getSharedText={() => formatGroups(groups)}
        />
      }
      renderItem={({ item: { group, row } }) => (
        <CardSlice isFirst={!row} isLast={row === group.rows[group.rows.length - 1]}>
          {row ? (
            <DeliveryRow row={row} table={table} commands={commands} />
          ) : (
            <DistrictHeading group={group} onShare={() => shareText(formatGroups([group]))} />
          )}
        </CardSlice>
      )}
    />
  )
}
