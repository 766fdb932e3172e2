import type { Column } from "@domain/tables"
import { foldText } from "@domain/text"
import { addColumn } from "./columnOperations"
import { findColumnByRole } from "./columnRoles"
import type { TableContent } from "./tableContent"
import { assertWithinLimit } from "./tableLimits"

type ColumnMatcher = (candidates: Column[], incoming: Column) => Column | undefined

const COLUMN_MATCHERS: ColumnMatcher[] = [
  (candidates, { name }) => candidates.find((column) => foldText(column.name) === foldText(name)),
  (candidates, { role }) => role && findColumnByRole(candidates, role),
]

/** Maps each incoming column id to a distinct target column, adding those that have no match. */
function matchColumns(targetColumns: Column[], incomingColumns: Column[]) {
  const targetIds = new Map<string, string>()
  const listUnmatched = () => incomingColumns.filter((column) => !targetIds.has(column.id))
  let candidates = targetColumns
  for (const findMatch of COLUMN_MATCHERS) {
    for (const incoming of listUnmatched()) {
      const match = findMatch(candidates, incoming)
      if (!match) continue
      targetIds.set(incoming.id, match.id)
      candidates = candidates.filter((column) => column !== match)
    }
  }
  let columns = targetColumns
  for (const incoming of listUnmatched()) {
    columns = addColumn(columns, incoming)
    targetIds.set(incoming.id, columns[columns.length - 1].id)
  }
  return { columns, targetIds }
}

function renameKeys<Value>(record: Record<string, Value>, newKeys: Map<string, string>) {
  const renamed: Record<string, Value> = {}
  newKeys.forEach((newKey, key) => {
    if (record[key] !== undefined) renamed[newKey] = record[key]
  })
  return renamed
}

/** Adds the rows of `incoming`, with new ids, under the columns that share their name or role. */
export function appendTable(
  content: TableContent,
  incoming: Omit<TableContent, "title">,
  createRowId: () => string,
): TableContent {
  assertWithinLimit("rowCount", content.rows.length + incoming.rows.length)
  const { columns, targetIds } = matchColumns(content.columns, incoming.columns)
  const appendedRows = incoming.rows.map((row) => ({
    id: createRowId(),
    cells: renameKeys(row.cells, targetIds),
    lowConfidence: row.lowConfidence.flatMap((columnId) => targetIds.get(columnId) ?? []),
    details: row.details && renameKeys(row.details, targetIds),
  }))
  return { title: content.title, columns, rows: content.rows.concat(appendedRows) }
}
