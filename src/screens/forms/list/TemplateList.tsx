import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import type { TemplateName } from "../templates"

const TEMPLATES = [
  { name: "delivery", icon: "truck", tone: "primary" },
  { name: "courier", icon: "package", tone: "info" },
] as const

export function TemplateList({ onSelect }: { onSelect: (name: TemplateName) => void }) {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="section" className="mt-3">
        {t("forms.templates.heading")}
      </Text>
      <ListCard>
        {TEMPLATES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`forms.templates.${name}.title`)}
            subtitle={t(`forms.templates.${name}.summary`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => onSelect(name)}
          />
        ))}
      </ListCard>
    </>
  )
}
