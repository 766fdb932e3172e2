import type { Table } from "@domain/tables"
import type { EditorCommands } from "./useEditorState"

/** What each part of the editor receives. Sheets render in a portal, which context does not cross. */
export interface EditorProps {
  table: Table
  commands: EditorCommands
}
