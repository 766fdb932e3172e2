import { expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { getScansUsed } from "../../test/scanRequests.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { MAX_PASTED_TEXT_LENGTH } from "../domain/limits.ts"

const server = setUpTestServer()
const text = "Nombre: Ana Rojas\nTeléfono: 9 1234 5678\nDirección: Los Aromos 123\nComuna: Maipú"

it("assigns pasted text to the order columns", async () => {
  const { api } = await server.createSeller()
  const { body } = await api.post("/orders/parse").send({ text }).expect(200)
  expect(body.columns.slice(0, 4)).toEqual(["Name", "Phone", "Address", "District"])
  expect(body.rows[0].slice(0, 4)).toEqual(["Ana Rojas", "+56912345678", "Los Aromos 123", "Maipú"])
})

it("needs and uses no scan", async () => {
  const seller = await server.createSeller({ scansUsed: 30 })
  await seller.api.post("/orders/parse").send({ text }).expect(200)
  expect(await getScansUsed(seller)).toBe(30)
})

it("reports text without an order", async () => {
  const { api } = await server.createSeller()
  expectError(await api.post("/orders/parse").send({ text: " \n " }), 422, "no_text_found")
})

it("refuses text over the length limit", async () => {
  const { api } = await server.createSeller()
  const longText = "a".repeat(MAX_PASTED_TEXT_LENGTH + 1)
  expectError(await api.post("/orders/parse").send({ text: longText }), 400, "invalid_request")
})
