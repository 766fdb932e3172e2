import type { Row } from "@domain/tables"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import type { EditorCommands } from "./useEditorState"

/** On return from "Scan more" or "Paste an order", scrolls to the first row that it added. */
export function useAppendedRowFocus(rows: Row[], commands: EditorCommands): void {
  const isFocused = useIsFocused()
  const rowCountAtBlur = useRef<number>(undefined)
  useEffect(() => {
    if (!isFocused) {
      rowCountAtBlur.current ??= rows.length
      return
    }
    const firstAppendedRow = rows[rowCountAtBlur.current ?? rows.length]
    rowCountAtBlur.current = undefined
    if (!firstAppendedRow) return
    commands.setQuery(undefined)
    commands.focusRow(firstAppendedRow.id)
  }, [isFocused, rows, commands])
}
