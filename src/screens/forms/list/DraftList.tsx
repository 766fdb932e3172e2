import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { useFormDrafts } from "@/store/formDraftStore"

export function DraftList() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drafts = useFormDrafts()
  if (drafts.length === 0) return null
  return (
    <>
      <Text variant="section" className="mt-3">
        {t("forms.drafts")}
      </Text>
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.formId}
            title={draft.content.title.trim() || t("forms.untitled")}
            subtitle={
              draft.isPublished
                ? t("forms.unpublishedChanges")
                : t("forms.fieldCount", { count: draft.content.fields.length })
            }
            leading={<IconTile icon="edit-3" tone="warning" />}
            onPress={() => navigation.navigate("FormBuilder", { initialDraft: draft })}
          />
        ))}
      </ListCard>
    </>
  )
}
