import { MAX_IMAGES_PER_SCAN } from "@domain/limits"
import { getRemainingCount } from "@domain/plans"
import { useIsMutating } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { StackScreen } from "@/components/Screen"
import { ScreenFooter } from "@/components/ScreenFooter"
import { ScreenScrollView } from "@/components/ScreenScrollView"
import type { ScreenProps } from "@/navigation/routes"
import { mutationKeys } from "@/services/queryKeys"
import { showErrorToast } from "@/services/toast"
import { useUsageQuery } from "@/services/usage"
import { moveImage, useCaptureStore } from "@/store/captureStore"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"
import { BatchNotice } from "./BatchNotice"
import { CaptureIntro } from "./CaptureIntro"
import { ImageActions } from "./ImageActions"
import { ImagePreview } from "./ImagePreview"
import { ProgressCard } from "./ProgressCard"
import { ReorderControls } from "./ReorderControls"
import { SourceButtons } from "./SourceButtons"
import { ThumbnailStrip } from "./ThumbnailStrip"
import { useExtraction } from "./useExtraction"

export function CaptureScreen({ navigation, route }: ScreenProps<"Capture">) {
  const { t } = useTranslation()
  const { mode, targetTableId } = route.params
  const batch = useCaptureStore((state) => state[mode])
  const usage = useUsageQuery().data
  const { progress, startExtraction, cancelExtraction, isCancelling } = useExtraction({
    navigation,
    route,
  })
  const isChangingImages = useIsMutating({ mutationKey: mutationKeys.captureImages }) > 0
  const [requestedIndex, setRequestedIndex] = useState(0)

  const count = batch.images.length
  const selectedIndex = Math.min(requestedIndex, count - 1)
  const selectedImage = batch.images[selectedIndex]
  const remainingScanCount = usage ? getRemainingCount(usage.scans) : Infinity
  const isBusy = progress !== undefined || isCancelling
  const isEditable = !isBusy && !batch.isSubmitted
  const hasEnoughScans = count <= remainingScanCount

  function moveSelectedImage(toIndex: number) {
    moveImage(mode, selectedIndex, toIndex).catch(showErrorToast)
    setRequestedIndex(toIndex)
  }

  return (
    <StackScreen
      title={t(`scan.${mode}.title`)}
      subtitle={t("capture.imageCount", { number: count, limit: MAX_IMAGES_PER_SCAN })}
    >
      <ScreenScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {!isBusy && <BatchNotice batch={batch} remainingScanCount={remainingScanCount} />}
        {count === 0 ? (
          <CaptureIntro mode={mode} />
        ) : (
          <>
            <ImagePreview uri={selectedImage.upload.uri}>
              {progress && <ProgressCard progress={progress} />}
              {isEditable && (
                <ImageActions mode={mode} image={selectedImage} imageIndex={selectedIndex} />
              )}
            </ImagePreview>
            <ThumbnailStrip
              images={batch.images}
              statuses={progress?.stage === "extracting" ? progress.imageStatuses : undefined}
              selectedIndex={selectedIndex}
              onSelect={setRequestedIndex}
            />
          </>
        )}
        {count > 1 && isEditable && (
          <ReorderControls index={selectedIndex} imageCount={count} onMove={moveSelectedImage} />
        )}
        {count === 0 && mode === "orders" && (
          <Card>
            <ListRow
              leading={<IconTile icon="message-square" tone="success" />}
              title={t("capture.paste.title")}
              subtitle={t("capture.paste.summary")}
              onPress={() => navigation.replace("PasteOrder", { targetTableId })}
            />
          </Card>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {isEditable && (
          <SourceButtons
            mode={mode}
            isPrimary={count === 0}
            isBatchFull={count === MAX_IMAGES_PER_SCAN}
            isOutOfScans={remainingScanCount === 0}
            onOpen={() => setRequestedIndex(count)}
          />
        )}
        {isEditable && count > 0 && (
          <Button
            className="grow"
            variant={hasEnoughScans ? "primary" : "muted"}
            label={t("capture.extract", { count })}
            isDisabled={isChangingImages}
            onPress={hasEnoughScans ? startExtraction : () => openUpgradeSheet("scans")}
          />
        )}
        {!isEditable && (
          <Button
            className="grow"
            variant="tonal"
            label={t("common.cancel")}
            isLoading={isCancelling}
            onPress={cancelExtraction}
          />
        )}
        {!isEditable && !isBusy && (
          <Button className="grow" label={t("capture.resume")} onPress={startExtraction} />
        )}
      </ScreenFooter>
    </StackScreen>
  )
}
