import { useMutation } from "@tanstack/react-query"
import { notificationAsync, NotificationFeedbackType } from "expo-haptics"
import { t } from "i18next"
import { TableLimitError } from "@/lib/tableLimits"
import { showErrorToast, showToast } from "@/services/toast"
import { saveDraft } from "@/store/draftStore"

export function useTableSave(tableId: string) {
  return useMutation({
    mutationFn: () => saveDraft(tableId),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError(error) {
      if (error instanceof TableLimitError) showErrorToast(error)
      else showToast({ type: "error", message: t("editor.saveFailed") })
    },
  })
}
