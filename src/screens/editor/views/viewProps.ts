import type { Row } from "@domain/tables"
import { GUTTER } from "@/theme/tokens"
import type { EditorProps } from "../editorProps"

export interface ViewProps extends EditorProps {
  /** The rows of `table` that match the search. */
  rows: Row[]
}

export const LIST_PROPS = {
  contentContainerStyle: { paddingBottom: GUTTER },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
  maintainVisibleContentPosition: { disabled: true },
} as const
