import { describe, expect, it } from "vitest"
import { MAX_TABLE_BYTES } from "../../src/domain/limits.ts"
import { expectError } from "../expectError.ts"
import { createPopulatedSeller } from "../populatedSeller.ts"
import { BLANK_IMAGE } from "../scanRequests.ts"
import { setUpTestServer } from "../testServer.ts"
import { operations, resolvePath } from "./operations.ts"

const server = setUpTestServer()
const UNUSUAL_TEXT = `a\0b 🧶 <b onclick="x">'; -- %_\\ \u202e`
const LONE_SURROGATE = "\ud83e"

/** Returns one copy of `value` for each string in it, with that string replaced by `text`. */
function replaceEachString(value: unknown, text: string): unknown[] {
  if (typeof value === "string") return [text]
  if (typeof value !== "object" || value === null) return []
  return Object.entries(value).flatMap(([key, child]) =>
    replaceEachString(child, text).map((variant) =>
      Object.assign(structuredClone(value), { [key]: variant }),
    ),
  )
}

describe.each(operations.filter(({ sampleBody }) => sampleBody))(
  "$method $path",
  ({ method, path, sampleBody }) => {
    it("handles NUL, emoji, markup and lone surrogates in each string", async () => {
      for (const body of replaceEachString(sampleBody, UNUSUAL_TEXT + LONE_SURROGATE)) {
        const owner = await createPopulatedSeller(server)
        const { status } = await owner.api[method](resolvePath(path, owner)).send(body as object)
        expect(status, JSON.stringify(body)).toBeLessThan(500)
      }
    })

    it("refuses a body that is not a JSON object", async () => {
      const owner = await createPopulatedSeller(server)
      for (const body of ['{"title":', "[]", "null"]) {
        const response = await owner.api[method](resolvePath(path, owner)).type("json").send(body)
        expectError(response, 400, "invalid_request")
      }
    })

    it("refuses a body over the size limit", async () => {
      const owner = await createPopulatedSeller(server)
      const body = { ...sampleBody, padding: "x".repeat(MAX_TABLE_BYTES) }
      expectError(
        await owner.api[method](resolvePath(path, owner)).send(body),
        413,
        "payload_too_large",
      )
    })
  },
)

it.each(operations.filter(({ path }) => path.includes("{")))(
  "$method $path refuses unusual and badly encoded path parameters",
  async ({ method, path, sampleBody }) => {
    const { api } = await server.createSeller()
    for (const parameter of [encodeURIComponent(UNUSUAL_TEXT), "%E0%A4%A", "..%2F..%2F0"]) {
      expectError(
        await api[method](path.replace(/\{\w+\}/g, parameter)).send(sampleBody),
        400,
        "invalid_request",
      )
    }
  },
)

it.each(operations.filter(({ queryNames }) => queryNames.length > 0))(
  "$method $path handles unusual text and huge numbers in each query parameter",
  async ({ method, path, queryNames }) => {
    const owner = await createPopulatedSeller(server)
    const queries = queryNames.flatMap((name) =>
      [UNUSUAL_TEXT, Number.MAX_SAFE_INTEGER, 1e30].map((value) => ({ [name]: value })),
    )
    for (const query of queries) {
      const { status } = await owner.api[method](resolvePath(path, owner)).query(query)
      expect(status, JSON.stringify(query)).toBeLessThan(500)
    }
  },
)

describe("POST /scans", () => {
  it("ignores an image's file name and declared type", async () => {
    const { api } = await server.createSeller()
    const file = { filepath: "../../pedido 🧶 <b>.exe", contentType: "text/html" }
    const { status } = await api
      .post("/scans")
      .field("mode", "orders")
      .attach("images", BLANK_IMAGE, file)
    expect(status).toBe(201)
  })

  it.each(["multipart/form-data", "multipart/form-data; boundary=b", "application/json"])(
    "refuses a malformed body of type %s",
    async (type) => {
      const { api } = await server.createSeller()
      expectError(await api.post("/scans").type(type).send("--b\r\n\0"), 400, "invalid_request")
    },
  )
})

it("answers an unknown route with the same error shape", async () => {
  expectError(await server.api.get("/unknown"), 404, "not_found")
})
