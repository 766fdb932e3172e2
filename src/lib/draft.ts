import type { Table } from "@domain/tables"
import { isSameContent, type TableContent, type TableEdit } from "./tableContent"

const MAX_UNDO_COUNT = 100

export interface Draft {
  table: Table
  /** Absent for a table that was never saved and for a draft restored from storage. */
  savedContent?: TableContent
  undoStack: TableContent[]
  redoStack: TableContent[]
  /** Milliseconds since the epoch. */
  editedAt: number
}

export function createUnsavedDraft(table: Table, editedAt = Date.now()): Draft {
  return { table, undoStack: [], redoStack: [], editedAt }
}

export function createCleanDraft(savedTable: Table): Draft {
  return { ...createUnsavedDraft(savedTable), savedContent: savedTable }
}

export function isDraftDirty({ table, savedContent }: Draft): boolean {
  return !savedContent || !isSameContent(table, savedContent)
}

export function isBasedOnVersion(draft: Draft, versionId: string | undefined): boolean {
  return draft.table.baseVersionIds?.[0] === versionId
}

function replaceContent(
  draft: Draft,
  { title, columns, rows, baseVersionIds }: TableContent,
): Draft {
  const table = { ...draft.table, title, columns, rows, baseVersionIds }
  return { ...draft, table, editedAt: Date.now() }
}

/** Returns `draft` itself when `edit` changes nothing. */
export function applyEdit(draft: Draft, edit: TableEdit): Draft {
  const content = { ...draft.table, ...edit(draft.table) }
  if (isSameContent(content, draft.table)) return draft
  const undoStack = [draft.table, ...draft.undoStack].slice(0, MAX_UNDO_COUNT)
  return { ...replaceContent(draft, content), undoStack, redoStack: [] }
}

export function undoEdit(draft: Draft): Draft {
  const [content, ...undoStack] = draft.undoStack
  if (!content) return draft
  const redoStack = [draft.table, ...draft.redoStack]
  return { ...replaceContent(draft, content), undoStack, redoStack }
}

export function redoEdit(draft: Draft): Draft {
  const [content, ...redoStack] = draft.redoStack
  if (!content) return draft
  const undoStack = [draft.table, ...draft.undoStack]
  return { ...replaceContent(draft, content), undoStack, redoStack }
}

/** Records that `savedContent` is now the given version. Edits made since then stay unsaved. */
export function markSaved(
  draft: Draft,
  savedContent: TableContent,
  { savedAt, updatedAt, baseVersionIds }: Table,
): Draft {
  return { ...draft, savedContent, table: { ...draft.table, savedAt, updatedAt, baseVersionIds } }
}
