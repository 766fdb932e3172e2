import type { Row } from "@domain/tables"
import { selectionAsync } from "expo-haptics"
import { useEffect, useEffectEvent, useState } from "react"
import { AppState } from "react-native"
import { SheetPanel } from "@/components/Sheet"
import type { Cell } from "@/lib/cellNavigation"
import { setCellText } from "@/lib/cellOperations"
import { getCellText } from "@/lib/columnRoles"
import { clearFlag } from "@/lib/flags"
import { updateRow } from "@/lib/rowOperations"
import type { CellAddress } from "@/lib/tableContent"
import type { EditorProps } from "../editorProps"
import { getRowCaption } from "../orderFields"
import { ReviewButtons, ReviewProgress, StepButtons } from "./CellControls"
import { CellInput } from "./CellInput"
import { CellOrigin } from "./CellOrigin"
import { useCellCursor } from "./useCellCursor"

interface CellSheetProps extends EditorProps {
  initialAddress: CellAddress
  /** False while another screen covers the editor. The sheet keeps its position and typed text. */
  isVisible: boolean
}

export function CellSheet({ initialAddress, ...props }: CellSheetProps) {
  const cursor = useCellCursor(props.table, initialAddress)
  // A synced change can remove the cell.
  return cursor.cell && <CellEditor {...props} {...cursor} cell={cursor.cell} />
}

type CellEditorProps = Omit<CellSheetProps, "initialAddress"> &
  ReturnType<typeof useCellCursor> & { cell: Cell }

/** Every way out of a cell stores its typed text. Only Confirm clears the flag of an unchanged cell. */
function CellEditor({
  table,
  commands,
  isVisible,
  cell: { row, rowIndex, column },
  setAddress,
  previousAddress,
  nextAddress,
  reviewPosition,
}: CellEditorProps) {
  const [typedText, setTypedText] = useState<string>()
  const text = typedText ?? getCellText(row, column)
  const isEdited = text !== getCellText(row, column)

  function editRow(update: (row: Row) => Row): boolean {
    return commands.applyEdit(({ rows }) => ({ rows: updateRow(rows, row.id, update) }))
  }
  function storeText(): boolean {
    return !isEdited || editRow((current) => setCellText(current, column, text))
  }
  /** Closes the sheet when there is no `address`. */
  function leaveCell(address?: CellAddress): void {
    if (!storeText()) return
    if (!address) return commands.closeSheet()
    setTypedText(undefined)
    setAddress(address)
  }
  function confirmCell(): void {
    if (!isEdited) editRow((current) => clearFlag(current, column.id))
    void selectionAsync()
    leaveCell(nextAddress)
  }
  const goToNext = () => leaveCell(nextAddress)
  const goToPrevious = () => leaveCell(previousAddress)

  // The system can kill the app while the seller is copying a detail from a chat.
  const handleAppStateChange = useEffectEvent((state: string) => {
    // The iOS app switcher reports "inactive", and can kill the app from there.
    if (state !== "active") storeText()
  })
  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleAppStateChange)
    return () => subscription.remove()
  }, [])

  if (!isVisible) return null
  const stepProps = {
    onPrevious: previousAddress && goToPrevious,
    onNext: nextAddress && goToNext,
  }
  return (
    <SheetPanel
      title={column.name}
      subtitle={getRowCaption(row, table.columns, rowIndex + 1)}
      onClose={() => leaveCell()}
      accessory={reviewPosition && <ReviewProgress {...reviewPosition} {...stepProps} />}
      footer={
        reviewPosition ? (
          <ReviewButtons isLast={!nextAddress} onSkip={goToNext} onConfirm={confirmCell} />
        ) : (
          <StepButtons {...stepProps} onDone={leaveCell} />
        )
      }
    >
      <CellOrigin row={row} column={column} />
      <CellInput
        // A new input takes the keyboard of its column and, in a review, starts without the focus.
        key={`${row.id}/${column.id}`}
        row={row}
        column={column}
        text={text}
        isEdited={isEdited}
        autoFocus={!reviewPosition}
        onChangeText={setTypedText}
        onSubmit={reviewPosition ? confirmCell : goToNext}
      />
    </SheetPanel>
  )
}
