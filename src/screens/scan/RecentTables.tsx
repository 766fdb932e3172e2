import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { TableRow } from "@/components/TableRow"
import { Text } from "@/components/Text"
import { useTableSummaries } from "@/store/tableStore"

const RECENT_TABLE_COUNT = 3

export function RecentTables() {
  const { t } = useTranslation()
  const summaries = useTableSummaries().slice(0, RECENT_TABLE_COUNT)
  if (summaries.length === 0) return null
  return (
    <>
      <Text variant="section" className="mt-3">
        {t("scan.recent")}
      </Text>
      <ListCard>
        {summaries.map((summary) => (
          <TableRow key={summary.id} summary={summary} />
        ))}
      </ListCard>
    </>
  )
}
