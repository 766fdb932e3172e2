import { MAX_IMAGES_PER_SCAN } from "@domain/limits"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getAdapters } from "@/services/adapters/registry"
import type { PhotoSource } from "@/services/adapters/types"
import type { ScanMode } from "@/services/extractor"
import { mutationKeys } from "@/services/queryKeys"
import { showErrorToast, showToast } from "@/services/toast"
import { pickImages } from "@/store/captureStore"

export function useImagePicker(mode: ScanMode) {
  const { t } = useTranslation()
  const [deniedSource, setDeniedSource] = useState<PhotoSource>()

  const picking = useMutation({
    mutationKey: mutationKeys.captureImages,
    async mutationFn(source: PhotoSource) {
      const isGranted = await getAdapters().photoPicker.requestPermission(source)
      if (!isGranted) return setDeniedSource(source)
      const { unreadableCount, excessCount } = await pickImages(mode, source)
      if (unreadableCount > 0) {
        showToast({ type: "error", message: t("capture.unreadable", { count: unreadableCount }) })
      } else if (excessCount > 0) {
        const values = { count: excessCount, limit: MAX_IMAGES_PER_SCAN }
        showToast({ type: "info", message: t("capture.excess", values) })
      }
    },
    onError: (error) => showErrorToast(error),
  })

  return {
    openPicker: picking.mutate,
    activeSource: picking.isPending ? picking.variables : undefined,
    deniedSource,
    dismissDenial: () => setDeniedSource(undefined),
  }
}
