import type { Column, Row } from "@domain/tables"
import { t } from "i18next"
import { useMemo, useState } from "react"
import { Keyboard } from "react-native"
import type { RowFocus } from "@/components/grid/useScrollToRow"
import { createEmptyRow, insertRow } from "@/lib/rowOperations"
import type { CellAddress, TableEdit } from "@/lib/tableContent"
import { createId } from "@/services/createId"
import { hideToast, showErrorToast, showToast } from "@/services/toast"
import { editDraft, redoDraftEdit, undoDraftEdit } from "@/store/draftStore"

export type EditorSheet =
  | { type: "menu" | "title" | "sort" | "columnList" | "duplicates" }
  | { type: "cell"; address: CellAddress }
  | { type: "row"; rowId: string }
  | { type: "column"; columnId: string }
  /** Without `columnId`, the form adds a column. */
  | { type: "columnForm"; columnId?: string }

interface StateSetters {
  setSheet: (sheet: EditorSheet | undefined) => void
  setFocus: (focus: RowFocus) => void
  setQuery: (query: string | undefined) => void
}

function createCommands(tableId: string, { setSheet, setFocus, setQuery }: StateSetters) {
  function openSheet(sheet: EditorSheet): void {
    hideToast()
    Keyboard.dismiss()
    setSheet(sheet)
  }

  function undoEdit(): void {
    hideToast()
    undoDraftEdit(tableId)
  }

  /** Returns false, after saying why, when a size limit refuses the edit. */
  function applyEdit(edit: TableEdit, undoToastMessage?: string): boolean {
    // An earlier toast's Undo would now revert this edit.
    hideToast()
    try {
      editDraft(tableId, edit)
    } catch (error) {
      showErrorToast(error)
      return false
    }
    if (undoToastMessage) {
      const action = { label: t("common.undo"), onPress: undoEdit }
      showToast({ type: "success", message: undoToastMessage, action })
    }
    return true
  }

  /** Inserts a copy of `template`, or an empty row, at `index`, or at the end. */
  function addRow(index?: number, template?: Row): string | undefined {
    const id = createId()
    const row = template ? { ...template, id } : createEmptyRow(id)
    const isAdded = applyEdit(({ rows }) => ({ rows: insertRow(rows, index ?? rows.length, row) }))
    if (!isAdded) return undefined
    setQuery(undefined)
    setFocus({ rowId: id })
    return id
  }

  return {
    applyEdit,
    undoEdit,
    redoEdit: () => redoDraftEdit(tableId),
    addRow,
    setQuery,
    focusRow: (rowId: string) => setFocus({ rowId }),
    openSheet,
    closeSheet: () => setSheet(undefined),
    openCell: (row: Row, column: Column) =>
      openSheet({ type: "cell", address: { rowId: row.id, columnId: column.id } }),
    openRow: (row: Row) => openSheet({ type: "row", rowId: row.id }),
    openColumn: (column: Column) => openSheet({ type: "column", columnId: column.id }),
  }
}

export type EditorCommands = ReturnType<typeof createCommands>

/** `commands` keeps its identity, so that memoised rows can take its functions as props. */
export function useEditorState(tableId: string, targetRowId: string | undefined) {
  const [sheet, setSheet] = useState<EditorSheet>()
  const [focus, setFocus] = useState(targetRowId ? { rowId: targetRowId } : undefined)
  /** Undefined while the search field is closed. */
  const [query, setQuery] = useState<string>()
  const commands = useMemo(
    () => createCommands(tableId, { setSheet, setFocus, setQuery }),
    [tableId],
  )
  return { sheet, focus, query, commands }
}
