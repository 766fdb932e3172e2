import { minBy, partition } from "es-toolkit"
import { getCenterY, getWidth } from "../../geometry.ts"
import type { Fragment, FragmentRow, Layout } from "../types.ts"
import { assignColumns } from "./assignColumns.ts"
import { getFragmentBox, isNoiseRow } from "./fragments.ts"
import { joinWrappedRows } from "./joinWrappedRows.ts"
import { removeNonText } from "./nonText.ts"
import { pruneSeparators } from "./pruneSeparators.ts"
import { findSeparators } from "./separators.ts"
import { removeSpreadsheetChrome } from "./spreadsheet.ts"
import { findTableRange } from "./tableRange.ts"
import { getRowCenter, groupTextRows } from "./textRows.ts"

// Lengths are in text heights.
/** Narrower unread ink is a mark, which counts as text only beside other text. */
const MIN_WORD_WIDTH = 1.8
const MAX_MARK_OFFSET = 0.6

function findTextRows(layout: Layout): Fragment[][] {
  const { textHeight } = layout
  const [marks, texts] = partition(
    removeNonText(layout),
    ({ line, box }) => line.text === "" && getWidth(box) < MIN_WORD_WIDTH * textHeight,
  )
  const allRows = groupTextRows(texts, textHeight)
  const isRead = (row: Fragment[]) => !isNoiseRow(row)
  // Unread ink above or below all the text is usually the edge of the paper.
  const rows = allRows
    .slice(allRows.findIndex(isRead), allRows.findLastIndex(isRead) + 1)
    .filter((row) => isRead(row) || row.some(({ line }) => line.text === ""))
    .map((row) => ({ row, center: getRowCenter(row) }))
  for (const fragment of marks) {
    const getOffset = ({ center }: { center: number }) =>
      Math.abs(center - getCenterY(fragment.box))
    const nearest = minBy(rows, getOffset)
    if (nearest && getOffset(nearest) < MAX_MARK_OFFSET * textHeight) nearest.row.push(fragment)
  }
  return rows.map(({ row }) => row.sort((first, second) => first.box.left - second.box.left))
}

function arrangeTextRows(textRows: Fragment[][], layout: Layout): FragmentRow[] {
  if (textRows.length === 0) return []
  const { textHeight } = layout
  const separators = pruneSeparators(textRows, findSeparators(textRows, layout), textHeight)
  const rows = textRows.map((row) => assignColumns(row, separators, textHeight))
  return joinWrappedRows(rows, layout)
}

/** Arranges the fragments in rows and columns, and sets apart those above and below the table. */
export function arrangeTable(layout: Layout): { rows: FragmentRow[]; outside: Fragment[] } {
  const textRows = removeSpreadsheetChrome(findTextRows(layout))
  const pageRows = arrangeTextRows(textRows, layout)
  const tableRows = pageRows.slice(...findTableRange(pageRows, layout))
  if (tableRows.length === pageRows.length) return { rows: pageRows, outside: [] }

  // Titles and notes distort the columns, so the table is arranged again without them.
  const { top, bottom } = getFragmentBox(tableRows.flat(2))
  const [inside, outside] = partition(
    textRows,
    (row) => top < getRowCenter(row) && getRowCenter(row) < bottom,
  )
  return { rows: arrangeTextRows(inside, layout), outside: outside.flat() }
}
