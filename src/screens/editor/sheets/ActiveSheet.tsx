import { useIsFocused } from "@react-navigation/native"
import { Portal } from "react-native-paper"
import { CellSheet } from "../cell/CellSheet"
import type { EditorProps } from "../editorProps"
import type { EditorSheet } from "../useEditorState"
import { ColumnFormSheet } from "./ColumnFormSheet"
import { ColumnListSheet } from "./ColumnListSheet"
import { ColumnMenu, SortMenu } from "./ColumnMenu"
import { DuplicatesSheet } from "./DuplicatesSheet"
import { RowMenu } from "./RowMenu"
import { TableMenu } from "./TableMenu"
import { TitleSheet } from "./TitleSheet"

/** A sheet with a text input goes inside the portal whole, as `SheetPanel` requires. */
export function ActiveSheet({ sheet, ...props }: EditorProps & { sheet: EditorSheet }) {
  const isScreenFocused = useIsFocused()
  switch (sheet.type) {
    case "menu":
      return <TableMenu {...props} />
    case "sort":
      return <SortMenu {...props} />
    case "row":
      return <RowMenu {...props} rowId={sheet.rowId} />
    case "column":
      return <ColumnMenu {...props} columnId={sheet.columnId} />
    case "columnList":
      return <ColumnListSheet {...props} />
    case "duplicates":
      return <DuplicatesSheet {...props} />
    case "title":
      return (
        <Portal>
          <TitleSheet {...props} />
        </Portal>
      )
    case "columnForm":
      return (
        <Portal>
          <ColumnFormSheet {...props} columnId={sheet.columnId} />
        </Portal>
      )
    case "cell":
      return (
        <Portal>
          <CellSheet {...props} initialAddress={sheet.address} isVisible={isScreenFocused} />
        </Portal>
      )
  }
}
