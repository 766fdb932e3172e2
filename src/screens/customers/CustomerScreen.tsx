import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CardSlice } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { ListRow } from "@/components/ListRow"
import { RecyclingList } from "@/components/RecyclingList"
import { StackScreen } from "@/components/Screen"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import { SourceTile } from "@/components/TableRow"
import { Text } from "@/components/Text"
import type { Order } from "@/lib/customers/orders"
import { formatRelativeDay } from "@/lib/dates"
import { formatOrderItems } from "@/lib/orderItems"
import { getTableTitle } from "@/lib/tableTitle"
import type { ScreenProps } from "@/navigation/routes"
import { GUTTER } from "@/theme/tokens"
import { ContactCard } from "./ContactCard"
import { useCustomer } from "./useCustomers"

function OrderRow({ order: { table, rowId, values } }: { order: Order }) {
  const navigation = useNavigation()
  const items = formatOrderItems(values.products, values.quantity)
  const day = formatRelativeDay(table.updatedAt)
  return (
    <ListRow
      title={items || getTableTitle(table)}
      subtitle={items ? `${day} · ${getTableTitle(table)}` : day}
      leading={<SourceTile source={table.source} />}
      onPress={() => navigation.navigate("Editor", { tableId: table.id, rowId })}
    />
  )
}

export function CustomerScreen({ route, navigation }: ScreenProps<"Customer">) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const customer = useCustomer(route.params.customerKey)
  if (!customer) {
    return (
      <StackScreen title={t("customers.title")}>
        <ScreenScrollView>
          <EmptyState
            icon="user-x"
            title={t("customers.missingTitle")}
            message={t("customers.missingMessage")}
            action={{ variant: "tonal", label: t("customers.showAll"), onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </StackScreen>
    )
  }
  const { orders } = customer
  return (
    <StackScreen title={t("customers.title")}>
      <RecyclingList
        data={orders}
        keyExtractor={({ table, rowId }) => `${table.id}/${rowId}`}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === orders.length - 1}>
            <OrderRow order={item} />
          </CardSlice>
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
        ListHeaderComponent={
          <View className="gap-6 p-4 pb-3">
            <ContactCard customer={customer} />
            <Text variant="section">{t("customers.pastOrders")}</Text>
          </View>
        }
      />
    </StackScreen>
  )
}
