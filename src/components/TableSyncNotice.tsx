import type { Table } from "@domain/tables"
import { CommonActions, useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useIsOnline } from "@/services/connectivity"
import { createId } from "@/services/createId"
import { showErrorToast, showToast } from "@/services/toast"
import { discardDraft, useDraftTable } from "@/store/draftStore"
import {
  deleteTable,
  saveTable,
  useSyncError,
  useTableSummary,
  type TableSummary,
} from "@/store/tableStore"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"
import { Notice } from "./Notice"
import { TableConflictNotice } from "./TableConflictNotice"
import { StatusLine } from "./TableRow"

/** A deleted table's id stays deleted, so its content continues under a new one. */
function DeletedTableNotice({ tableId }: { tableId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const table = useDraftTable(tableId)
  const [isSaving, setIsSaving] = useState(false)

  async function keepAsNewTable() {
    if (!table || isSaving) return
    setIsSaving(true)
    try {
      const copy = await saveTable({ ...table, id: createId(), baseVersionIds: [] })
      navigation.dispatch(CommonActions.setParams({ tableId: copy.id }))
      await Promise.all([deleteTable(tableId), discardDraft(tableId)])
      showToast({ type: "success", message: t("sync.keptAsNew") })
    } catch (error) {
      showErrorToast(error)
      setIsSaving(false)
    }
  }

  return (
    <Notice
      tone="error"
      icon="cloud-off"
      message={t("sync.refusals.deleted")}
      action={{ label: t("sync.keepAsNew"), onPress: keepAsNewTable }}
    />
  )
}

function UploadNotice({ summary: { id, syncState, refusal } }: { summary: TableSummary }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const syncError = useSyncError()
  if (refusal === "deleted") return <DeletedTableNotice tableId={id} />
  if (refusal) {
    const upgradeAction = {
      label: t("sync.upgrade"),
      onPress: () => openUpgradeSheet("savedTables"),
    }
    return (
      <Notice
        tone="error"
        icon="cloud-off"
        message={t(`sync.refusals.${refusal}`)}
        action={refusal === "limitReached" ? upgradeAction : undefined}
      />
    )
  }
  // An upload that is under way would make the line flash after every save.
  const isDelayed = syncState === "pending" && (!isOnline || syncError !== null)
  if (!isDelayed) return null
  return <StatusLine icon="upload-cloud" color="textMuted" label={t("sync.pendingNotice")} />
}

interface TableSyncNoticeProps {
  tableId: string
  /** Receives a version to put in the draft. Saving it with its `baseVersionIds` ends the conflict. */
  onRestore: (table: Table) => void
}

/** Tells the editor's user that the saved table is pending, was refused or has diverged. */
export function TableSyncNotice({ tableId, onRestore }: TableSyncNoticeProps) {
  const summary = useTableSummary(tableId)
  if (!summary) return null
  return (
    <>
      <UploadNotice summary={summary} />
      <TableConflictNotice summary={summary} onRestore={onRestore} />
    </>
  )
}
