import { useMemo, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { CardSlice } from "@/components/Card"
import { countByDistrict, searchCustomers, type Customer } from "@/lib/customers/customerIndex"
import { createCustomerList } from "@/lib/customers/customerList"
import { EMPTY_FILTER, HistoryFilters } from "@/screens/history/HistoryFilters"
import { HistoryList } from "@/screens/history/HistoryList"
import { HistoryPlaceholder } from "@/screens/history/HistoryPlaceholder"
import { exportTable } from "@/services/exportTable"
import { showToast } from "@/services/toast"
import { CustomerRow } from "./CustomerRow"
import { useCustomers } from "./useCustomers"

/** The search field reaches the smaller districts. */
const MAX_DISTRICT_CHIPS = 20
const NO_CUSTOMERS: Customer[] = []

export function CustomersSegment({ segmentControl }: { segmentControl: ReactNode }) {
  const { t } = useTranslation()
  const customers = useCustomers() ?? NO_CUSTOMERS
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const { query, category: district } = filter
  const matches = useMemo(
    () => searchCustomers(customers, query, district),
    [customers, query, district],
  )
  const districts = useMemo(
    () => countByDistrict(customers).slice(0, MAX_DISTRICT_CHIPS),
    [customers],
  )
  const chips = [
    { label: `${t("customers.all")} ${customers.length}` },
    ...districts.map(({ name, customerCount }) => ({
      category: name,
      label: `${name} ${customerCount}`,
    })),
  ]

  function exportMatches() {
    const title = [t("history.segments.customers"), district].filter(Boolean).join(" ")
    exportTable(createCustomerList(matches, title)).catch(() =>
      showToast({ type: "error", message: t("editor.exportFailed") }),
    )
  }

  return (
    <HistoryList
      items={matches}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
          <CustomerRow customer={item} />
        </CardSlice>
      )}
      segmentControl={segmentControl}
      action={
        matches.length > 0 && (
          <Button
            variant="text"
            isCompact
            icon="download"
            label={t("common.downloadExcel")}
            onPress={exportMatches}
            className="-mr-3"
          />
        )
      }
      filters={
        customers.length > 0 && (
          <HistoryFilters
            placeholder={t("customers.search")}
            chips={chips}
            filter={filter}
            onChange={setFilter}
          />
        )
      }
      placeholder={
        <HistoryPlaceholder
          subject="customers"
          needsIndex
          onClearFilters={customers.length > 0 ? () => setFilter(EMPTY_FILTER) : undefined}
        />
      }
    />
  )
}
