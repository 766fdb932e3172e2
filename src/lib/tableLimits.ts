import { MAX_CELL_LENGTH, MAX_TABLE_BYTES, MAX_TABLE_COLUMNS, MAX_TABLE_ROWS } from "@domain/limits"

/** For a typed title or column name. */
export const MAX_NAME_LENGTH = 120

const MAXIMUMS = {
  rowCount: MAX_TABLE_ROWS,
  columnCount: MAX_TABLE_COLUMNS,
  cellLength: MAX_CELL_LENGTH,
  byteCount: MAX_TABLE_BYTES,
}

type TableLimit = keyof typeof MAXIMUMS

export class TableLimitError extends Error {
  readonly maximum: number

  constructor(
    readonly limit: TableLimit,
    value: number,
  ) {
    super(`${limit} is ${value}; the maximum is ${MAXIMUMS[limit]}`)
    this.name = "TableLimitError"
    this.maximum = MAXIMUMS[limit]
  }
}

export function assertWithinLimit(limit: TableLimit, value: number): void {
  if (value > MAXIMUMS[limit]) throw new TableLimitError(limit, value)
}
