import { describe, expect, it } from "vitest"
import {
  ANA,
  createChatPage,
  createOrderPage,
  getRecords,
  LUIS,
} from "../../../test/extraction/orderPages.ts"
import type { Page } from "../types.ts"
import { extractOrders, mergeOrders } from "./index.ts"

const ROWS = [
  "Ana Soto",
  "912345678",
  "Los Olmos 1234, Maipú",
  "2 poleras",
  "",
  "Luis Pardo",
  "987654321",
  "Lira 250, Talca",
  "3 kuchen",
]

async function mergePages(...pages: Page[]) {
  return getRecords(mergeOrders(await Promise.all(pages.map(extractOrders))))
}

describe("mergeOrders", () => {
  const firstScreenshot = createChatPage("anita_92", ["Quiero 2 poleras", "Soy Ana Soto"])
  const secondScreenshot = createChatPage("anita_92", [
    "Quiero 2 poleras",
    "Soy Ana Soto",
    "Los Olmos 1234, Maipú",
    "912345678",
  ])

  it("joins overlapping screenshots of a chat without doubling its items", async () => {
    expect(await mergePages(firstScreenshot, secondScreenshot)).toEqual([ANA])
  })

  it("applies a correction from a screenshot that was picked first", async () => {
    const correction = createChatPage("anita_92", ["Perdón, mi número es 955554444"])
    expect(await mergePages(correction, secondScreenshot)).toEqual([
      { ...ANA, Phone: "+56955554444" },
    ])
  })

  it("counts an item once when the edge of a screenshot cuts its description", async () => {
    const pages = ["Quiero 2 poleras", "Quiero 2 poleras negras"].map((message) =>
      createChatPage("anita_92", [message]),
    )
    expect(await mergePages(...pages)).toMatchObject([
      { Products: "poleras negras", Quantity: "2" },
    ])
  })

  it("keeps the chats of two contacts apart", async () => {
    expect(
      await mergePages(firstScreenshot, createChatPage("lucho_p", ["Quiero 2 poleras"])),
    ).toHaveLength(2)
  })

  it("joins an order that the edge of a screenshot cuts", async () => {
    expect(
      await mergePages(createOrderPage(ROWS.slice(0, 7)), createOrderPage(ROWS.slice(2))),
    ).toEqual([ANA, LUIS])
  })

  it("keeps a customer's second order of other products", async () => {
    const rows = ROWS.slice(0, 4)
    expect(
      await mergePages(createOrderPage(rows), createOrderPage(rows.with(3, "1 gorro"))),
    ).toHaveLength(2)
  })
})
