import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { StatusMessage } from "@/components/EmptyState"
import { Sheet } from "@/components/Sheet"
import { getAdapters } from "@/services/adapters/registry"
import type { PhotoSource } from "@/services/adapters/types"
import type { ScanMode } from "@/services/extractor"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"
import { useImagePicker } from "./useImagePicker"

const SOURCES = ["camera", "library"] as const
const SOURCE_ICONS = { camera: "camera", library: "image" } as const

interface SourceButtonsProps {
  mode: ScanMode
  /** Makes Camera the screen's primary action. */
  isPrimary: boolean
  isBatchFull: boolean
  isOutOfScans: boolean
  onOpen: () => void
}

export function SourceButtons(props: SourceButtonsProps) {
  const { t } = useTranslation()
  const { openPicker, activeSource, deniedSource, dismissDenial } = useImagePicker(props.mode)

  function getVariant(source: PhotoSource) {
    if (props.isOutOfScans) return "muted"
    return props.isPrimary && source === "camera" ? "primary" : "tonal"
  }

  function selectSource(source: PhotoSource) {
    if (props.isOutOfScans) return openUpgradeSheet("scans")
    if (activeSource) return
    props.onOpen()
    openPicker(source)
  }

  return (
    <View className="w-full flex-row gap-2.5">
      {SOURCES.map((source) => (
        <Button
          key={source}
          className="flex-1"
          variant={getVariant(source)}
          icon={props.isOutOfScans ? "lock" : SOURCE_ICONS[source]}
          label={t(`capture.${source}`)}
          isDisabled={props.isBatchFull}
          isLoading={activeSource === source}
          onPress={() => selectSource(source)}
        />
      ))}
      {deniedSource && <PermissionSheet source={deniedSource} onClose={dismissDenial} />}
    </View>
  )
}

function PermissionSheet({ source, onClose }: { source: PhotoSource; onClose: () => void }) {
  const { t } = useTranslation()
  function openSettings() {
    onClose()
    void getAdapters().links.openSettings()
  }
  return (
    <Sheet
      title={t("capture.permission.title")}
      onClose={onClose}
      footer={
        <>
          <Button variant="tonal" label={t("capture.permission.notNow")} onPress={onClose} />
          <Button
            className="grow"
            label={t("capture.permission.openSettings")}
            onPress={openSettings}
          />
        </>
      }
    >
      <StatusMessage
        icon={source === "camera" ? "camera-off" : "image"}
        title={t(`capture.permission.${source}.title`)}
        message={t(`capture.permission.${source}.message`)}
      />
    </Sheet>
  )
}
