import { SCAN_MODES } from "@domain/scans"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import { useCaptureStore } from "@/store/captureStore"
import { useUnsavedDrafts } from "@/store/draftStore"

export function UnfinishedWork() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drafts = useUnsavedDrafts()
  const batches = useCaptureStore()
  const waitingModes = SCAN_MODES.filter((mode) => batches[mode].images.length > 0)
  if (drafts.length === 0 && waitingModes.length === 0) return null

  return (
    <>
      <Text variant="section" className="mt-3">
        {t("scan.unfinished")}
      </Text>
      <ListCard>
        {waitingModes.map((mode) => (
          <ListRow
            key={mode}
            leading={<IconTile icon="image" tone="warning" />}
            title={
              batches[mode].isSubmitted
                ? t("scan.interrupted")
                : t("scan.waitingImages", { count: batches[mode].images.length })
            }
            subtitle={t(`scan.${mode}.title`)}
            onPress={() => navigation.navigate("Capture", { mode })}
          />
        ))}
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            leading={<IconTile icon="edit-3" tone="warning" />}
            title={draft.title}
            subtitle={`${t("common.rowCount", { count: draft.rows.length })} · ${t("scan.unsaved")}`}
            onPress={() => navigation.navigate("Editor", { tableId: draft.id })}
          />
        ))}
      </ListCard>
    </>
  )
}
