import { startOfDay } from "date-fns/startOfDay"
import { startOfMonth } from "date-fns/startOfMonth"
import { subDays } from "date-fns/subDays"
import { t } from "i18next"
import { formatDate } from "@/lib/dates"
import { createQueryMatcher, createSearchText } from "@/lib/search"
import type { IndexedTable } from "@/lib/tableIndex"
import type { TableSummary } from "@/store/tableStore"
import type { Filter } from "./HistoryFilters"

export type HistoryItem =
  { type: "heading"; key: string } | { type: "table"; key: string; summary: TableSummary }

/** Keeps the tables of the filter's source whose title, or one of whose rows, matches its query. */
export function filterSummaries(
  summaries: TableSummary[],
  { query, category }: Filter,
  indexedTables: IndexedTable[] = [],
): TableSummary[] {
  const isMatch = createQueryMatcher(query)
  const rowTextsById = new Map(indexedTables.map(({ id, rowSearchTexts }) => [id, rowSearchTexts]))
  return summaries
    .filter(({ source }) => !category || source === category)
    .filter(
      ({ id, title }) => isMatch(createSearchText([title])) || rowTextsById.get(id)?.some(isMatch),
    )
}

function getPeriod(date: Date, now: Date): { heading: string; start: Date } {
  const today = startOfDay(now)
  const month = formatDate(date, "month")
  const recentPeriods = [
    { heading: t("common.today"), start: today },
    { heading: t("common.yesterday"), start: subDays(today, 1) },
    { heading: t("history.previousWeek"), start: subDays(today, 7) },
  ]
  return (
    recentPeriods.find(({ start }) => date >= start) ?? {
      heading: month[0].toUpperCase() + month.slice(1),
      start: startOfMonth(date),
    }
  )
}

/** Puts a date heading before each period of `summaries`, which are newest first. */
export function createHistoryItems(summaries: TableSummary[], now = new Date()): HistoryItem[] {
  const items: HistoryItem[] = []
  let period: ReturnType<typeof getPeriod> | undefined
  for (const summary of summaries) {
    const date = new Date(summary.updatedAt)
    if (!period || date < period.start) {
      period = getPeriod(date, now)
      items.push({ type: "heading", key: period.heading })
    }
    items.push({ type: "table", key: summary.id, summary })
  }
  return items
}
