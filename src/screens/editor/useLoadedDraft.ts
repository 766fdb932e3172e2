import { useEffect, useState } from "react"
import { isBasedOnVersion, isDraftDirty } from "@/lib/draft"
import { loadDraft, releaseDraft, useDraft } from "@/store/draftStore"
import { useTableSummary } from "@/store/tableStore"

/** Loads a table's draft, and follows the saved version while the draft has no unsaved changes. */
export function useLoadedDraft(tableId: string) {
  const draft = useDraft(tableId)
  const versionId = useTableSummary(tableId)?.versionId
  const [attemptCount, setAttemptCount] = useState(0)
  const [result, setResult] = useState<{ error?: unknown }>()
  const isCurrent = Boolean(draft && (isDraftDirty(draft) || isBasedOnVersion(draft, versionId)))

  useEffect(() => {
    if (isCurrent) return
    loadDraft(tableId).then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    )
  }, [tableId, versionId, isCurrent, attemptCount])

  useEffect(() => () => releaseDraft(tableId), [tableId])

  return {
    draft,
    isLoading: !result,
    error: result?.error,
    retry: () => setAttemptCount(attemptCount + 1),
  }
}
