import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { hideToast, showErrorToast } from "@/services/toast"
import { discardDraft } from "@/store/draftStore"
import { useTableSummary } from "@/store/tableStore"
import { useTableSave } from "./useTableSave"

/** Asks before the back button, the back gesture or Android's back key leaves unsaved changes. */
export function LeaveGuard({ tableId, isDirty }: { tableId: string; isDirty: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const save = useTableSave(tableId)
  const isSaved = useTableSummary(tableId) !== undefined
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()
  usePreventRemove(isDirty, ({ data }) => {
    hideToast()
    setBlockedAction(data.action)
  })
  if (!blockedAction) return null

  const closeDialog = () => setBlockedAction(undefined)
  const leaveScreen = () => {
    closeDialog()
    navigation.dispatch(blockedAction)
  }
  const discardAndLeave = () => {
    leaveScreen()
    discardDraft(tableId).catch(showErrorToast)
  }
  return (
    <ConfirmDialog
      title={t("editor.leave.title")}
      message={t("editor.leave.message")}
      cancelLabel={t("editor.leave.cancel")}
      onCancel={closeDialog}
      actions={[
        {
          label: t("common.save"),
          isLoading: save.isPending,
          onPress: () => save.mutate(undefined, { onSuccess: leaveScreen, onError: closeDialog }),
        },
        { variant: "tonal", label: t("editor.leave.keepDraft"), onPress: leaveScreen },
        {
          variant: "destructive",
          label: t(isSaved ? "editor.leave.discardChanges" : "editor.leave.discardTable"),
          onPress: discardAndLeave,
        },
      ]}
    />
  )
}
