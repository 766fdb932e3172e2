import { randomUUID } from "node:crypto"
import type { Row } from "../src/domain/tables.ts"
import type { VersionContent } from "../src/domain/tableVersions.ts"
import type { SaveTableBody } from "../src/schemas/tables.schemas.ts"
import type { Seller } from "./testServer.ts"

export function createTableRows(rowCount: number): Row[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `row-${index}`,
    cells: { name: `Ana Rojas ${index}`, phone: `+569${10_000_000 + index}` },
    lowConfidence: [],
  }))
}

export function createSaveTableBody(overrides?: Partial<SaveTableBody>): SaveTableBody {
  const savedAt = new Date().toISOString()
  return {
    versionId: randomUUID(),
    replacedVersionIds: [],
    title: "Pedidos",
    source: "orders",
    sourceJobId: null,
    formId: null,
    columns: [
      { id: "name", name: "Nombre", kind: "text", order: 0, role: "name" },
      { id: "phone", name: "Teléfono", kind: "phone", order: 1, role: "phone" },
    ],
    rows: createTableRows(1),
    savedAt,
    updatedAt: savedAt,
    ...overrides,
  }
}

export function putTable({ api }: Seller, tableId: string, overrides?: Partial<SaveTableBody>) {
  return api.put(`/tables/${tableId}`).send(createSaveTableBody(overrides))
}

export async function createSavedTable(seller: Seller, overrides?: Partial<SaveTableBody>) {
  const tableId = randomUUID()
  const body = createSaveTableBody(overrides)
  await putTable(seller, tableId, body).expect(200)
  return { tableId, path: `/tables/${tableId}`, body, versionId: body.versionId }
}

export async function getVersionContents(
  { api }: Seller,
  versionIds: string[],
): Promise<VersionContent[]> {
  const query = { versionIds: versionIds.join(",") }
  return (await api.get("/table-versions").query(query).expect(200)).body.contents
}
