import type { Column, Row } from "@domain/tables"
import { useMemo, useState } from "react"
import { useWindowDimensions } from "react-native"
import { shallow } from "zustand/shallow"
import { getCellText } from "@/lib/columnRoles"
import { clamp } from "@/lib/numbers"
import { MAX_FONT_SCALE } from "@/theme/tokens"

const ROW_HEIGHT = 48
const CHARACTER_WIDTH = { narrow: 4.6, regular: 8.4, wide: 9.5 }
const NARROW_CHARACTERS = /[ .,:/fiíjlrt]/g
const WIDE_CHARACTERS = /[\dA-Z+$@mw]/g
const CELL_PADDING = 22
const ICON_WIDTH = 18
const COLUMN_WIDTH = { minimum: 72, maximum: 240, step: 8 }
const MIN_ROW_NUMBER_WIDTH = 44
/** Bounds the cost of sizing, which runs after every edit. */
const SAMPLE_ROW_COUNT = 50

export interface GridLayout {
  columns: Column[]
  columnWidths: number[]
  /** Zero when row numbers are hidden. */
  rowNumberWidth: number
  rowHeight: number
  totalWidth: number
}

function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0
  const { narrow, regular, wide } = CHARACTER_WIDTH
  return narrowCount * narrow + wideCount * wide + (text.length - narrowCount - wideCount) * regular
}

function estimateColumnWidth(column: Column, rows: Row[]): number {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT)
  let contentWidth = estimateTextWidth(column.name) + ICON_WIDTH
  for (let index = 0; index < rows.length; index += stride) {
    const row = rows[index]
    const iconWidth = row.lowConfidence.includes(column.id) ? ICON_WIDTH : 0
    contentWidth = Math.max(contentWidth, estimateTextWidth(getCellText(row, column)) + iconWidth)
  }
  const { minimum, maximum, step } = COLUMN_WIDTH
  return clamp(Math.ceil((contentWidth + CELL_PADDING) / step) * step, minimum, maximum)
}

/** While the columns stay the same, a width only grows, so that an edit rarely moves other cells. */
function useContentWidths(columns: Column[], rows: Row[]): number[] {
  const estimates = useMemo(
    () => columns.map((column) => estimateColumnWidth(column, rows)),
    [columns, rows],
  )
  const columnKey = columns.map((column) => column.id).join()
  const [previous, setPrevious] = useState({ columnKey, widths: estimates })
  const hasSameColumns = previous.columnKey === columnKey
  const widths = hasSameColumns
    ? estimates.map((estimate, index) => Math.max(estimate, previous.widths[index]))
    : estimates
  if (hasSameColumns && shallow(widths, previous.widths)) return previous.widths
  setPrevious({ columnKey, widths })
  return widths
}

interface GridLayoutOptions {
  columns: Column[]
  rows: Row[]
  /** Undefined when row numbers are hidden. */
  maxRowNumber: number | undefined
  /** Columns stretch to fill at least this width. */
  minWidth: number
}

/** Returns the same object until a measurement changes, which lets rows skip rendering. */
export function useGridLayout({ columns, rows, maxRowNumber, minWidth }: GridLayoutOptions) {
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE)
  const contentWidths = useContentWidths(columns, rows)
  const rowNumberWidth =
    maxRowNumber === undefined
      ? 0
      : Math.max(
          MIN_ROW_NUMBER_WIDTH,
          Math.ceil(estimateTextWidth(` ${maxRowNumber} `) * fontScale),
        )
  const contentWidth = contentWidths.reduce((sum, width) => sum + width, 0)
  const scale = Math.max(fontScale, (minWidth - rowNumberWidth) / contentWidth)

  return useMemo((): GridLayout => {
    const columnWidths = contentWidths.map((width) => Math.floor(width * scale))
    return {
      columns,
      columnWidths,
      rowNumberWidth,
      rowHeight: Math.round(ROW_HEIGHT * fontScale),
      totalWidth: columnWidths.reduce((sum, width) => sum + width, rowNumberWidth),
    }
  }, [columns, contentWidths, fontScale, scale, rowNumberWidth])
}
