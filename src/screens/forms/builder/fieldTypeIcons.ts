import type { FieldType } from "@domain/forms"
import type { IconName } from "@/components/Icon"

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: "type",
  phone: "phone",
  longtext: "align-left",
  number: "hash",
  choice: "check-circle",
}
