import { useTranslation } from "react-i18next"
import { ActionSheet } from "@/components/ActionSheet"
import { getTableTitle } from "@/lib/tableTitle"
import { exportTable } from "@/services/exportTable"
import { showToast } from "@/services/toast"
import { loadSavedTable, type TableSummary } from "@/store/tableStore"

interface TableMenuProps {
  summary: TableSummary
  onDelete: () => void
  onClose: () => void
}

export function TableMenu({ summary, onDelete, onClose }: TableMenuProps) {
  const { t } = useTranslation()

  function exportSavedTable() {
    loadSavedTable(summary.id)
      .then((table) => table && exportTable(table))
      .catch(() => showToast({ type: "error", message: t("editor.exportFailed") }))
  }

  return (
    <ActionSheet
      title={getTableTitle(summary)}
      subtitle={`${t(`history.sources.${summary.source}`)} · ${t("common.rowCount", { count: summary.rowCount })}`}
      onClose={onClose}
      actions={[
        { icon: "download", label: t("common.downloadExcel"), onPress: exportSavedTable },
        { icon: "trash-2", label: t("common.delete"), onPress: onDelete, isDestructive: true },
      ]}
    />
  )
}
