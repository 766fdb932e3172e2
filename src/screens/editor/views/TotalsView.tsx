import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CardSlice } from "@/components/Card"
import { Meter } from "@/components/Meter"
import { RecyclingList } from "@/components/RecyclingList"
import { Text } from "@/components/Text"
import { formatNumber } from "@/lib/numbers"
import { sumQuantities, type ProductTotal } from "@/lib/orderItems"
import { computeProductTotals, formatProductTotals } from "@/lib/productTotals"
import { ShareHeader } from "./ShareHeader"
import { MissingColumnMessage } from "./ViewMessage"
import { LIST_PROPS, type ViewProps } from "./viewProps"

function TotalRow({ total, maxQuantity }: { total: ProductTotal; maxQuantity: number }) {
  const { t } = useTranslation()
  return (
    <View testID="product-total" className="gap-2 px-4 py-3">
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" numberOfLines={3}>
            {total.description}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("editor.districts.orderCount", { count: total.orderCount })}
          </Text>
        </View>
        <Text role="none" variant="title" color="primary">
          {formatNumber(total.quantity)}
        </Text>
      </View>
      <View aria-hidden>
        <Meter fraction={total.quantity / maxQuantity} label={total.description} />
      </View>
    </View>
  )
}

export function TotalsView({ table, rows, commands }: ViewProps) {
  const { t } = useTranslation()
  const totals = useMemo(() => computeProductTotals(table.columns, rows), [table.columns, rows])
  if (totals.length === 0) {
    return <MissingColumnMessage viewName="totals" icon="package" commands={commands} />
  }

  const unitCount = sumQuantities(totals)
  return (
    <RecyclingList
      {...LIST_PROPS}
      data={totals}
      keyExtractor={(total) => total.key}
      ListHeaderComponent={
        <ShareHeader
          title={t("editor.totals.unitCount", {
            count: unitCount,
            amount: formatNumber(unitCount),
          })}
          subtitle={t("editor.totals.productCount", { count: totals.length })}
          shareLabel={t("editor.totals.share")}
          getSharedText={() => formatProductTotals(table.title, totals)}
        />
      }
      renderItem={({ item: total, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === totals.length - 1}>
          <TotalRow total={total} maxQuantity={Math.max(1, totals[0].quantity)} />
        </CardSlice>
      )}
    />
  )
}
