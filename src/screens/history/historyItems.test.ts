import type { Table } from "@domain/tables"
import { describeVersion } from "@domain/tableVersions"
import { indexTable } from "@/lib/tableIndex"
import type { TableSummary } from "@/store/tableStore"
import { createOrderTable } from "@/test/tableFactory"
import { createHistoryItems, filterSummaries } from "./historyItems"

function createSummary(table: Table): TableSummary {
  return {
    ...describeVersion(table, "version"),
    id: table.id,
    syncState: "synced",
    isOwnVersion: true,
    losingVersions: [],
  }
}

it("puts tables under day, week and month headings in local time", () => {
  const times = [
    "03-13T09:00",
    "03-12T00:00",
    "03-11T23:59",
    "03-10T10:00",
    "03-05T00:00",
    "03-04T23:59",
    "02-28T10:00",
  ]
  const summaries = times.map((time) =>
    createSummary(createOrderTable({ id: time, updatedAt: `2026-${time}` })),
  )
  expect(createHistoryItems(summaries, new Date("2026-03-12T08:00")).map(({ key }) => key)).toEqual(
    [
      ...["Today", "03-13T09:00", "03-12T00:00"],
      ...["Yesterday", "03-11T23:59"],
      ...["Previous 7 days", "03-10T10:00", "03-05T00:00"],
      ...["March 2026", "03-04T23:59"],
      ...["February 2026", "02-28T10:00"],
    ],
  )
})

describe("filterSummaries", () => {
  const tables = [
    createOrderTable({
      id: "a",
      title: "Reparto Ñuñoa",
      orders: [{ name: "Ana Rojas" }, { name: "Eva Soto" }],
    }),
    createOrderTable({ id: "b", title: "Feria", source: "free", orders: [{ name: "Ana Soto" }] }),
  ]

  it.each([
    ["a title without its accents", { query: "nunoa" }, ["a"]],
    ["words that share one row", { query: "ana soto" }, ["b"]],
    ["a query within a source", { query: "ana", category: "orders" as const }, ["a"]],
  ])("matches %s", (_description, filter, expectedIds) => {
    const matches = filterSummaries(tables.map(createSummary), filter, tables.map(indexTable))
    expect(matches.map(({ id }) => id)).toEqual(expectedIds)
  })
})
