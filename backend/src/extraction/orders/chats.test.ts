import { describe, expect, it } from "vitest"
import {
  ANA,
  createChatPage,
  getFlaggedColumns,
  getRecords,
} from "../../../test/extraction/orderPages.ts"
import { extractOrders } from "./index.ts"

const REQUEST = "Hola! Quiero 2 poleras porfa"
const DETAILS = "Ana Soto\nLos Olmos 1234, Maipú\n912345678"

function readChat(messages: string[], title = "anita_92") {
  return extractOrders(createChatPage(title, messages))
}

describe("extractOrders on a chat", () => {
  it.each(
    Object.entries({
      "wrapped prose": [
        REQUEST,
        "Me llamo Ana Soto y vivo en Los Olmos\n1234, Maipú. Mi celular es el +56 9\n1234 5678",
      ],
      "separate bubbles": [REQUEST, "Ana Soto", "Los Olmos 1234", "Maipú", "912345678", "Gracias!"],
      timestamps: [`${REQUEST} 10:15`, `${DETAILS} 10:16 a. m.`],
      "the seller's own address": [REQUEST, ">Retiro en Prat 55, Talca", DETAILS],
      "the seller's bank details": [
        REQUEST,
        DETAILS,
        ">Rosa Díaz\n12.345.678-5\nCuenta RUT 12345678",
      ],
    }),
  )("reads the customer's order from a chat with %s", async (_, messages) => {
    expect(getRecords(await readChat(messages))).toEqual([ANA])
  })

  it("takes the phone from the header when the messages have none", async () => {
    const table = await readChat([REQUEST, "Ana Soto\nLos Olmos 1234, Maipú"], "+56 9 1234 5678")
    expect(getRecords(table)).toEqual([ANA])
  })

  it("prefers the phone in the messages to the header's", async () => {
    expect(getRecords(await readChat([REQUEST, DETAILS], "+56 9 5555 4444"))).toEqual([ANA])
  })

  it("flags a handle that stands in for the name", async () => {
    expect(getFlaggedColumns(await readChat([REQUEST, "Los Olmos 1234, Maipú"]))).toEqual(["Name"])
  })

  it("keeps a time that is part of a message", async () => {
    const [record] = getRecords(await readChat([REQUEST, DETAILS, "entregar después de las 18:30"]))
    expect(record.Notes).toBe("entregar después de las 18:30")
  })

  it.each([
    ["Perdón, mi número es 955554444", { Phone: "+56955554444" }],
    ["*955554444", { Phone: "+56955554444" }],
    ["Mejor envíalo a Lira 250, Santiago", { Address: "Lira 250", District: "Santiago" }],
    ["Me equivoqué, es 1243, no 1234", { Address: "Los Olmos 1243" }],
    ["Mejor que sean 3", { Quantity: "3" }],
    ["Al final quiero 4 poleras", { Quantity: "4" }],
  ])("applies the correction %j", async (correction, changes) => {
    expect(getRecords(await readChat([REQUEST, DETAILS, correction]))).toEqual([
      { ...ANA, ...changes },
    ])
  })

  it("flags two phones when neither is a correction", async () => {
    expect(getFlaggedColumns(await readChat([REQUEST, DETAILS, "955554444"]))).toEqual([
      "Phone",
      "Notes",
    ])
  })

  it("leaves out a product that was only asked about", async () => {
    expect(getRecords(await readChat(["¿Tienen gorros?", ">No quedan", REQUEST, DETAILS]))).toEqual(
      [ANA],
    )
  })

  it("flags an order that only the outgoing side holds", async () => {
    const table = await readChat([`>${REQUEST}`, "Claro que sí", `>${DETAILS}`])
    expect(getRecords(table)).toEqual([ANA])
    expect(getFlaggedColumns(table)).toContain("Address")
  })
})
