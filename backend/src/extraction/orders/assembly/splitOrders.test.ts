import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { BOUNDARIES, ORDER_FIELDS, type Boundary, type OrderField, type Segment } from "../types.ts"
import { splitOrders } from "./splitOrders.ts"

function createSegment(field: OrderField, boundary: Boundary = "line"): Segment {
  return { field, boundary, spans: [], confidence: 1, isUnassigned: false }
}

describe("splitOrders", () => {
  it("keeps an order whole across a blank line", () => {
    const segments = [
      createSegment("name"),
      createSegment("phone"),
      createSegment("address", "block"),
      createSegment("products"),
    ]
    expect(splitOrders(segments, "page")).toHaveLength(1)
  })

  it("keeps a long product list in one order", () => {
    const items = Array.from({ length: 200 }, () => createSegment("products"))
    expect(splitOrders([createSegment("name"), ...items], "page")).toHaveLength(1)
  })

  it("returns every segment once, in order", () => {
    const segment = fc
      .tuple(fc.constantFrom(...ORDER_FIELDS), fc.constantFrom(...BOUNDARIES))
      .map((values) => createSegment(...values))
    const property = fc.property(fc.array(segment, { maxLength: 100, size: "max" }), (segments) => {
      expect(splitOrders(segments, "page").flat()).toEqual(segments)
    })
    fc.assert(property, { seed: 1 })
  })
})
