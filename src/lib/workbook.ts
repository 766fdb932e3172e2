import { utils, write, type CellObject, type WorkSheet } from "xlsx"
import { getCellText } from "./columnRoles"
import { clamp } from "./numbers"
import type { TableContent } from "./tableContent"

const FALLBACK_NAME = "Anotao"
const MAX_SHEET_NAME_LENGTH = 31
/** Keeps a name of three-byte characters under the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 80
const TEXT_NUMBER_FORMAT = "@"
/** In characters. The padding leaves room for the header's filter button. */
const COLUMN_WIDTH = { minimum: 10, maximum: 60, padding: 4 }

const SHEET_NAME_RESERVED = /[\\/?*:[\]]/g
/** Reserved by Windows, Android or iOS, or significant in a file URI. */
const FILE_NAME_RESERVED = /[\\/?*:[\]"<>|#%^{}`]/g
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f]+/g
const SPLIT_SURROGATE_PAIR = /[\ud800-\udbff]$/
/** Excel decodes "_x0041_" as "A" unless its first underscore is itself encoded. */
const ESCAPE_SEQUENCE_START = /_(?=x[\da-f]{4}_)/gi

function sanitizeName(title: string, reservedCharacters: RegExp, maxLength: number): string {
  return title
    .replace(reservedCharacters, "-")
    .replace(SPACES_AND_CONTROLS, " ")
    .trim()
    .slice(0, maxLength)
    .replace(SPLIT_SURROGATE_PAIR, "")
}

/** Excel also refuses an empty name, an apostrophe at either end, and the name "History". */
function createSheetName(title: string): string {
  const sanitized = sanitizeName(title, SHEET_NAME_RESERVED, MAX_SHEET_NAME_LENGTH)
  const name = sanitized.replace(/^[' ]+|[' ]+$/g, "") || FALLBACK_NAME
  return name.toLowerCase() === "history" ? `${name} 1` : name
}

export function createFileName(title: string): string {
  const sanitized = sanitizeName(title, FILE_NAME_RESERVED, MAX_FILE_NAME_LENGTH)
  return `${sanitized.replace(/^[. ]+|[. ]+$/g, "") || FALLBACK_NAME}.xlsx`
}

function createTextCell(text: string): CellObject {
  return { t: "s", v: text.replace(ESCAPE_SEQUENCE_START, "_x005F_"), z: TEXT_NUMBER_FORMAT }
}

function getColumnWidth(lines: string[][], columnIndex: number): number {
  const maxLength = lines.reduce((max, line) => Math.max(max, line[columnIndex].length), 0)
  return clamp(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.minimum, COLUMN_WIDTH.maximum)
}

/** Returns an .xlsx file with one filterable sheet in which every cell is text. */
export function createWorkbook({ title, columns, rows }: TableContent): Uint8Array<ArrayBuffer> {
  const lines = [
    columns.map((column) => column.name),
    ...rows.map((row) => columns.map((column) => getCellText(row, column))),
  ]
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 })
  const sheet: WorkSheet = {
    "!data": lines.map((line) => line.map(createTextCell)),
    "!ref": range,
    "!autofilter": { ref: range },
    "!cols": columns.map((_, index) => ({ wch: getColumnWidth(lines, index) })),
  }
  const workbook = utils.book_new(sheet, createSheetName(title))
  // Without shared strings, SheetJS writes text as formula results, which iOS previews show empty.
  return new Uint8Array(write(workbook, { type: "buffer", bookType: "xlsx", bookSST: true }))
}
