import { useNavigation } from "@react-navigation/native"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import type { Customer } from "@/lib/customers/customerIndex"
import { openWhatsApp } from "@/services/contactActions"
import { CustomerAvatar } from "./CustomerAvatar"

export const CustomerRow = memo(function CustomerRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { key, phone, district, hasValidPhone, orders } = customer
  const name = customer.name || phone
  const orderCount = t("customers.orderCount", { count: orders.length })
  return (
    <View className="flex-row items-center pr-4">
      <ListRow
        title={name}
        subtitle={district ? `${district} · ${orderCount}` : orderCount}
        leading={<CustomerAvatar customer={customer} />}
        trailing={null}
        className="flex-1 pr-2"
        onPress={() => navigation.navigate("Customer", { customerKey: key })}
      />
      {hasValidPhone && (
        <IconButton
          icon="message-circle"
          tone="success"
          label={t("customers.openWhatsApp", { name })}
          onPress={() => openWhatsApp(phone)}
        />
      )}
    </View>
  )
})
