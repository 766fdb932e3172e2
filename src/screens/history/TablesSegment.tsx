import { TABLE_SOURCES } from "@domain/tables"
import type { ListRenderItemInfo } from "@shopify/flash-list"
import { useMemo, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { CardSlice } from "@/components/Card"
import { Text } from "@/components/Text"
import { useTableSummaries, type TableSummary } from "@/store/tableStore"
import { DeleteTableDialog } from "./DeleteTableDialog"
import { EMPTY_FILTER, HistoryFilters } from "./HistoryFilters"
import { createHistoryItems, filterSummaries, type HistoryItem } from "./historyItems"
import { HistoryList } from "./HistoryList"
import { HistoryPlaceholder } from "./HistoryPlaceholder"
import { SwipeableTableRow } from "./SwipeableTableRow"
import { TableMenu } from "./TableMenu"
import { useTableIndex } from "./useTableIndex"

export function TablesSegment({ segmentControl }: { segmentControl: ReactNode }) {
  const { t } = useTranslation()
  const summaries = useTableSummaries()
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const [menuTarget, setMenuTarget] = useState<TableSummary>()
  const [deletionTarget, setDeletionTarget] = useState<TableSummary>()
  const isSearching = filter.query !== ""
  const { tables } = useTableIndex(isSearching)
  const matches = useMemo(
    () => filterSummaries(summaries, filter, tables),
    [summaries, filter, tables],
  )
  const items = createHistoryItems(matches)
  const chips = [
    { label: t("history.allSources") },
    ...TABLE_SOURCES.map((category) => ({ category, label: t(`history.sources.${category}`) })),
  ]

  function renderItem({ item, index }: ListRenderItemInfo<HistoryItem>) {
    if (item.type === "heading") {
      return (
        <Text
          role="heading"
          weight="semibold"
          color="textMuted"
          className={`px-5 pb-2 ${index === 0 ? "pt-1" : "pt-5"}`}
        >
          {item.key}
        </Text>
      )
    }
    return (
      <CardSlice
        isFirst={items[index - 1]?.type !== "table"}
        isLast={items[index + 1]?.type !== "table"}
      >
        <SwipeableTableRow
          summary={item.summary}
          onOpenMenu={setMenuTarget}
          onSwipe={setDeletionTarget}
        />
      </CardSlice>
    )
  }

  return (
    <>
      <HistoryList
        items={items}
        renderItem={renderItem}
        getItemType={({ type }) => type}
        segmentControl={segmentControl}
        filters={
          summaries.length > 0 && (
            <HistoryFilters
              placeholder={t("history.search")}
              chips={chips}
              filter={filter}
              onChange={setFilter}
            />
          )
        }
        placeholder={
          <HistoryPlaceholder
            subject="history"
            needsIndex={isSearching}
            onClearFilters={summaries.length > 0 ? () => setFilter(EMPTY_FILTER) : undefined}
          />
        }
      />
      {menuTarget && (
        <TableMenu
          summary={menuTarget}
          onDelete={() => setDeletionTarget(menuTarget)}
          onClose={() => setMenuTarget(undefined)}
        />
      )}
      {deletionTarget && (
        <DeleteTableDialog summary={deletionTarget} onClose={() => setDeletionTarget(undefined)} />
      )}
    </>
  )
}
