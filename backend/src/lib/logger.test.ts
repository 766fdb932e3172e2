import { DrizzleQueryError } from "drizzle-orm"
import { expect, it } from "vitest"
import { createLogger } from "./logger.ts"

it("logs the cause of a failed query without its parameters or row detail", () => {
  const lines: string[] = []
  const logger = createLogger("error", { write: (line) => lines.push(line) })
  const cause = Object.assign(new Error("duplicate key"), { detail: "(email)=(ana@tienda.cl)" })

  logger.error({ err: new DrizzleQueryError("insert", ["ana@tienda.cl"], cause) }, "Request failed")

  expect(lines[0]).toContain("duplicate key")
  expect(lines[0]).not.toContain("ana@tienda.cl")
})
