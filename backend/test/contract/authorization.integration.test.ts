import { expect, it } from "vitest"
import { apiRoutes } from "../../src/routes/index.ts"
import { expectError } from "../expectError.ts"
import { createPopulatedSeller, type PopulatedSeller } from "../populatedSeller.ts"
import { setUpTestServer, type Seller } from "../testServer.ts"
import { setUpTestWorker } from "../testWorker.ts"
import { operations, resolvePath } from "./operations.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const protectedOperations = operations.filter(({ requiresToken }) => requiresToken)
const operationsWithId = protectedOperations.filter(({ path }) => path.includes("{"))

/** Returns what every GET operation shows `reader` at the addresses of `owner`'s resources. */
function readAllResources(reader: Seller, owner: PopulatedSeller): Promise<unknown[]> {
  const readOperations = protectedOperations.filter(({ method }) => method === "get")
  return Promise.all(
    readOperations.map(async ({ path }) => {
      const { ok, body } = await reader.api.get(resolvePath(path, owner))
      return ok ? body : undefined
    }),
  )
}

it("documents every route in openapi.json", () => {
  const listIds = (items: { operationId: string }[]) =>
    items.map(({ operationId }) => operationId).sort()
  expect(listIds(operations)).toEqual(listIds(apiRoutes))
})

it.each(protectedOperations)(
  "$method $path refuses a request without a token",
  async ({ method, path, sampleBody }) => {
    expectError(await server.api[method](path).send(sampleBody), 401, "unauthorized")
  },
)

it.each(protectedOperations.filter(({ operationId }) => operationId !== "createScan"))(
  "$method $path answers the owner with exactly the documented fields",
  async ({ operationId, method, path, sampleBody }) => {
    const route = apiRoutes.find((route) => route.operationId === operationId)!
    const owner = await createPopulatedSeller(server)
    worker.start()

    const { status, body } = await owner.api[method](resolvePath(path, owner)).send(sampleBody)

    expect(status).toBe(route.status)
    if (route.response) expect(body).toEqual(route.response.parse(body))
  },
)

it.each(operationsWithId)(
  "$method $path neither shows nor changes another account's resource",
  async ({ operationId, method, path, sampleBody }) => {
    const owner = await createPopulatedSeller(server)
    const otherSeller = await server.createSeller()
    const ownerData = await readAllResources(owner, owner)

    const response = await otherSeller.api[method](resolvePath(path, owner)).send(sampleBody)

    // Table ids are scoped per account, so saving one creates a table of `otherSeller`.
    expect(response.status).toBe(operationId === "saveTable" ? 200 : 404)
    expect(await readAllResources(owner, owner)).toEqual(ownerData)
  },
)

it("lists none of another account's resources", async () => {
  const owner = await createPopulatedSeller(server)
  const otherSellerData = await readAllResources(await server.createSeller(), owner)
  expect(JSON.stringify(otherSellerData)).not.toMatch(
    new RegExp(Object.values(owner.resourceIds).join("|")),
  )
})
