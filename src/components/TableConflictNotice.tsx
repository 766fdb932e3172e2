import type { Table } from "@domain/tables"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { isBasedOnVersion, isDraftDirty } from "@/lib/draft"
import { showErrorToast, showToast } from "@/services/toast"
import { useDraft } from "@/store/draftStore"
import { discardTableVersion, loadSavedTable, type TableSummary } from "@/store/tableStore"
import { ConfirmDialog } from "./ConfirmDialog"
import { Notice } from "./Notice"
import { VersionComparisonSheet } from "./VersionComparisonSheet"

interface Comparison {
  current: Table
  other: Table
  currentVersionId: string
  otherVersionId: string
}

interface TableConflictNoticeProps {
  summary: TableSummary
  onRestore: (table: Table) => void
}

/** Offers the versions that lost a conflict, one at a time. */
export function TableConflictNotice({ summary, onRestore }: TableConflictNoticeProps) {
  const { t } = useTranslation()
  const [comparison, setComparison] = useState<Comparison>()
  const [discardedVersionId, setDiscardedVersionId] = useState<string>()
  const { id: tableId, versionId: currentVersionId, isOwnVersion, losingVersions } = summary
  const draft = useDraft(tableId)
  const restoredVersionIds = draft?.table.baseVersionIds ?? []
  const losingVersion = losingVersions.find(
    ({ versionId }) => !restoredVersionIds.includes(versionId),
  )
  if (draft && isDraftDirty(draft) && !isOwnVersion && !isBasedOnVersion(draft, currentVersionId)) {
    return <Notice tone="info" icon="layers" message={t("sync.conflict.incoming")} />
  }
  if (!losingVersion) return null

  async function openComparison(otherVersionId: string) {
    const current = await loadSavedTable(tableId, currentVersionId)
    const other = await loadSavedTable(tableId, otherVersionId)
    if (current && other) setComparison({ current, other, currentVersionId, otherVersionId })
  }

  function restoreVersion({ other, ...ids }: Comparison) {
    setComparison(undefined)
    onRestore({ ...other, baseVersionIds: [ids.currentVersionId, ids.otherVersionId] })
    showToast({ type: "success", message: t("sync.conflict.restored") })
  }

  function discardVersion(versionId: string) {
    setDiscardedVersionId(undefined)
    discardTableVersion(tableId, versionId).catch(showErrorToast)
  }

  return (
    <>
      <Notice
        tone="info"
        icon="layers"
        message={t("sync.conflict.notice")}
        action={{
          label: t("sync.conflict.compare"),
          onPress: () => openComparison(losingVersion.versionId).catch(showErrorToast),
        }}
      />
      {comparison && (
        <VersionComparisonSheet
          current={comparison.current}
          other={comparison.other}
          onRestore={() => restoreVersion(comparison)}
          onDiscard={() => {
            setComparison(undefined)
            setDiscardedVersionId(comparison.otherVersionId)
          }}
          onClose={() => setComparison(undefined)}
        />
      )}
      {discardedVersionId && (
        <ConfirmDialog
          title={t("sync.conflict.discardTitle")}
          message={t("sync.conflict.discardMessage")}
          actions={[
            {
              variant: "destructive",
              label: t("sync.conflict.discard"),
              onPress: () => discardVersion(discardedVersionId),
            },
          ]}
          onCancel={() => setDiscardedVersionId(undefined)}
        />
      )}
    </>
  )
}
