import type { CellDetails, Column, Row, Table } from "@domain/tables"
import { t } from "i18next"
import { getKindForRole, inferColumnRole } from "@/lib/columnRoles"
import { formatDate } from "@/lib/dates"
import type { ApiSchemas } from "./apiClient"
import { createId } from "./createId"
import type { ScanMode, ScanResult } from "./extractor"

type ScannedCellDetail = ApiSchemas["CellDetail"]

function createColumn(header: string, order: number, mode: ScanMode): Column {
  const role = inferColumnRole(header)
  const name = mode === "orders" && role ? t(`common.columns.${role}`) : header
  return {
    id: `c${order}`,
    name: name || t("common.columnName", { number: order + 1 }),
    kind: getKindForRole(role),
    order,
    role,
  }
}

function createCellDetails(detail: ScannedCellDetail, scanId: string | null): CellDetails {
  const { flagReason, alternatives, source } = detail
  return {
    ...(flagReason && { flagReason }),
    ...(alternatives.length > 0 && { alternatives }),
    ...(source && scanId && { source: { ...source, scanId } }),
  }
}

/** `scanId` is null for pasted text. */
export function createTableFromScan(
  result: ScanResult,
  mode: ScanMode,
  scanId: string | null,
): Table {
  const now = new Date()
  const columns = result.columns.map((header, index) => createColumn(header, index, mode))
  const rows = result.rows.map((texts, rowIndex): Row => {
    const details = result.cellDetails[rowIndex]
    return {
      id: createId(),
      cells: Object.fromEntries(columns.map(({ id, order }) => [id, texts[order]])),
      lowConfidence: columns.filter(({ order }) => details[order].isFlagged).map(({ id }) => id),
      details: Object.fromEntries(
        columns.map(({ id, order }) => [id, createCellDetails(details[order], scanId)]),
      ),
    }
  })
  return {
    id: createId(),
    title: t(`capture.defaultTitle.${mode}`, { day: formatDate(now, "day") }),
    source: mode,
    sourceJobId: scanId,
    formId: null,
    columns,
    rows,
    savedAt: null,
    updatedAt: now.toISOString(),
  }
}
