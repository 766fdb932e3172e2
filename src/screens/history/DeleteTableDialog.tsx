import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { getTableTitle } from "@/lib/tableTitle"
import { showErrorToast, showToast } from "@/services/toast"
import { discardDraft } from "@/store/draftStore"
import { deleteTable, type TableSummary } from "@/store/tableStore"

interface DeleteTableDialogProps {
  summary: TableSummary
  onClose: () => void
}

export function DeleteTableDialog({ summary, onClose }: DeleteTableDialogProps) {
  const { t } = useTranslation()

  async function confirmDeletion() {
    onClose()
    try {
      await deleteTable(summary.id)
      await discardDraft(summary.id)
      showToast({ type: "success", message: t("history.deleted") })
    } catch (error) {
      showErrorToast(error)
    }
  }

  return (
    <ConfirmDialog
      title={t("history.deleteTitle", { title: getTableTitle(summary) })}
      message={t("history.deleteMessage")}
      actions={[{ variant: "destructive", label: t("common.delete"), onPress: confirmDeletion }]}
      onCancel={onClose}
    />
  )
}
