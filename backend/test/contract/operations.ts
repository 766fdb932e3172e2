import openApiDocument from "../../openapi.json" with { type: "json" }
import type { Route } from "../../src/routes/defineRoute.ts"
import { FORM_BODY } from "../formRequests.ts"
import type { PopulatedSeller } from "../populatedSeller.ts"
import { createSaveTableBody } from "../tableRequests.ts"

interface OperationObject {
  operationId: string
  security: object[]
  parameters?: { name: string; in: string }[]
  requestBody?: { content: object }
}

const email = "ana@tienda.cl"
const formBody = {
  ...FORM_BODY,
  intro: "Despachamos los viernes",
  shopName: "Tienda Ana",
  fields: [{ label: "Comuna", type: "choice", options: ["Maipú", "Ñuñoa"] }],
}

/** A valid request body for each operation that takes JSON. */
const SAMPLE_BODIES: Record<string, object> = {
  logIn: { email, password: "a password" },
  requestCode: { email, language: "es" },
  verifyCode: { email, code: "123456" },
  updateAccount: { language: "es" },
  setPassword: { currentPassword: "a password", newPassword: "another password" },
  createPurchase: { receipt: "store-receipt" },
  parseOrders: { text: "Ana Rojas, +56 9 1234 5678, 2 poleras" },
  saveTable: createSaveTableBody(),
  createForm: formBody,
  updateForm: formBody,
}

function toOperation(path: string, method: string, definition: OperationObject) {
  const { operationId, security, parameters = [], requestBody } = definition
  const sampleBody: object | undefined = SAMPLE_BODIES[operationId]
  if (requestBody && "application/json" in requestBody.content && !sampleBody) {
    throw new Error(`SAMPLE_BODIES has no entry for operation ${operationId}.`)
  }
  return {
    operationId,
    path,
    method: method as Route["method"],
    requiresToken: security.length > 0,
    queryNames: parameters.filter((parameter) => parameter.in === "query").map(({ name }) => name),
    sampleBody,
  }
}

const paths: Record<string, Record<string, OperationObject>> = openApiDocument.paths

export const operations = Object.entries(paths).flatMap(([path, definitions]) =>
  Object.entries(definitions).map(([method, definition]) => toOperation(path, method, definition)),
)

/** Fills each parameter of `path` with the owner's id for the collection that precedes it. */
export function resolvePath(path: string, { resourceIds }: PopulatedSeller): string {
  if (path === "/table-versions") return `${path}?versionIds=${resourceIds.tableVersions}`
  const values: Record<string, string> = { ...resourceIds, images: "0" }
  return path.replace(
    /(\w+)\/\{\w+\}/g,
    (_match, collection: string) => `${collection}/${values[collection]}`,
  )
}
