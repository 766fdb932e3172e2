import { useMutation } from "@tanstack/react-query"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ScreenProps } from "@/navigation/routes"
import { hasErrorCode } from "@/services/apiError"
import { checkConnection } from "@/services/connectivity"
import { hideToast, showErrorToast, showToast } from "@/services/toast"
import { refreshUsage } from "@/services/usage"
import {
  cancelBatchExtraction,
  extractBatch,
  type CompletedScan,
  type ExtractionProgress,
} from "@/store/batchExtraction"
import { keepFailedImages } from "@/store/captureStore"
import { refreshTableIndex } from "@/store/tableIndexStore"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"
import { storeScanResult } from "./storeScanResult"

export function useExtraction({ navigation, route }: ScreenProps<"Capture">) {
  const { t } = useTranslation()
  const { mode, targetTableId } = route.params
  const [progress, setProgress] = useState<ExtractionProgress>()
  const activeRequest = useRef<AbortController>(undefined)

  // Leaving stops the wait, not the scan: the batch stays submitted and can be resumed.
  useEffect(() => () => activeRequest.current?.abort(), [])

  async function openResult({ scanId, result }: CompletedScan) {
    const tableId = await storeScanResult({ result, mode, scanId, targetTableId })
    if (mode === "free" && !targetTableId) {
      const unclearHeaders = result.columns.filter(
        (header, index) => header && result.columnDetails[index].isFlagged,
      )
      navigation.replace("Preview", { tableId, unclearHeaders })
    } else {
      navigation.popTo("Editor", { tableId })
    }
    await keepFailedImages(mode, result.failedImages)
    refreshUsage()
    const failedNumbers = result.failedImages.map(({ index }) => index + 1)
    if (failedNumbers.length === 0) return
    const values = { count: failedNumbers.length, numbers: failedNumbers.join(", ") }
    showToast({ type: "error", message: t("capture.partlyFailed", values) })
  }

  async function startExtraction() {
    if (activeRequest.current || !navigation.isFocused() || !checkConnection()) return
    const request = new AbortController()
    activeRequest.current = request
    hideToast()
    // Indexing during the wait keeps it from delaying the result's suggestions.
    void refreshTableIndex()
    setProgress({ stage: "uploading", fraction: 0 })
    try {
      await openResult(await extractBatch(mode, request.signal, setProgress))
    } catch (error) {
      if (request.signal.aborted) return
      refreshUsage()
      if (hasErrorCode(error, "scan_limit_reached")) openUpgradeSheet("scans")
      else showErrorToast(error, startExtraction)
    } finally {
      activeRequest.current = undefined
      setProgress(undefined)
    }
  }

  const cancellation = useMutation({
    async mutationFn() {
      activeRequest.current?.abort()
      const completedScan = await cancelBatchExtraction(mode)
      if (completedScan && navigation.isFocused()) await openResult(completedScan)
    },
    onError: (error) => showErrorToast(error),
  })

  return {
    progress,
    startExtraction,
    cancelExtraction: () => cancellation.mutate(),
    isCancelling: cancellation.isPending,
  }
}
