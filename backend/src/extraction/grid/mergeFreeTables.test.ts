import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { createCell, flagCell } from "../cell.ts"
import type { ExtractedTable } from "../types.ts"
import { mergeFreeTables } from "./mergeFreeTables.ts"

function createTable(...lines: string[]): ExtractedTable {
  const [columns, ...rows] = lines.map((line) => line.split("|").map((text) => createCell(text)))
  return { columns, rows }
}

function mergeToLines(...tables: ExtractedTable[]): string[] {
  const { columns, rows } = mergeFreeTables(tables)
  return [columns, ...rows].map((row) => row.map((cell) => cell.text).join("|"))
}

const PRICES = createTable("Artículo|Precio", "miel|6000")

describe("mergeFreeTables", () => {
  it("joins equal headers in any order, case and accents", () => {
    expect(mergeToLines(PRICES, createTable("PRECIO|Articulo", "900|pan"))).toEqual([
      "Artículo|Precio",
      "miel|6000",
      "pan|900",
    ])
  })

  it("adds the columns that earlier tables lack", () => {
    expect(mergeToLines(PRICES, createTable("Artículo|Stock", "pan|4"))).toEqual([
      "Artículo|Precio|Stock",
      "miel|6000|",
      "pan||4",
    ])
  })

  it("continues the previous table with a page that has no header", () => {
    expect(mergeToLines(PRICES, createTable("|", "pan|900")).at(-1)).toBe("pan|900")
  })

  it("replaces a flagged misreading of a header with the clear reading", () => {
    const misread = createTable("Artículo|Preclo", "pan|900")
    misread.columns[1] = flagCell(misread.columns[1], "unclearText")
    expect(mergeToLines(misread, PRICES)[0]).toBe("Artículo|Precio")
  })

  it("keeps clear headers apart however similar they are", () => {
    expect(mergeToLines(createTable("Precio A", "1"), createTable("Precio B", "2"))[0]).toBe(
      "Precio A|Precio B",
    )
  })

  it("never loses a cell, even under repeated or empty headers", () => {
    const headers = fc.array(fc.constantFrom("", "Total", "total", "Fecha"), { minLength: 1 })
    const property = fc.property(fc.array(headers), (headerRows) => {
      const tables = headerRows.map((names, tableIndex) =>
        createTable(names.join("|"), names.map((_, index) => `${tableIndex}:${index}`).join("|")),
      )
      const getTexts = ({ rows }: ExtractedTable) => rows.flat().flatMap(({ text }) => text || [])
      expect(getTexts(mergeFreeTables(tables)).sort()).toEqual(tables.flatMap(getTexts).sort())
    })
    fc.assert(property, { seed: 1 })
  })
})
