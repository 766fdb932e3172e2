import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Button } from "@/components/Button"
import { ListCard } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { Customer } from "@/lib/customers/customerIndex"
import { callPhone, copyText, openWhatsApp } from "@/services/contactActions"
import { CustomerAvatar } from "./CustomerAvatar"

function CopyableField({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={t("customers.copyField", { field: label, value })}
      onPress={() => copyText(value)}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label" weight="medium">
          {value}
        </Text>
      </View>
      <Icon name="copy" size={18} color="primary" />
    </Pressable>
  )
}

export function ContactCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation()
  const { name, phone, address, district, rut, email, hasValidPhone, orders } = customer
  const fields = [
    { label: t("common.columns.phone"), value: phone },
    {
      label: address ? t("common.columns.address") : t("common.columns.district"),
      value: [address, district].filter(Boolean).join(", "),
    },
    { label: t("common.columns.rut"), value: rut },
    { label: t("common.columns.email"), value: email },
  ].filter(({ value }) => value)
  return (
    <ListCard>
      <View className="gap-4 p-4">
        <View className="flex-row items-center gap-3.5">
          <CustomerAvatar customer={customer} isLarge />
          <View className="flex-1">
            <Text variant="section">{name || t("customers.unnamed")}</Text>
            <Text color="textMuted">{t("customers.orderCount", { count: orders.length })}</Text>
          </View>
        </View>
        {hasValidPhone && (
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="tonal"
              icon="phone"
              label={t("contact.call")}
              onPress={() => callPhone(phone)}
              className="grow"
            />
            <Button
              icon="message-circle"
              label={t("contact.whatsApp")}
              onPress={() => openWhatsApp(phone)}
              className="grow"
            />
          </View>
        )}
      </View>
      {fields.map((field) => (
        <CopyableField key={field.label} {...field} />
      ))}
    </ListCard>
  )
}
