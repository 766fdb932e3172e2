import { describe, expect, it } from "vitest"
import { createDrawnPage } from "../../../test/drawnPage.ts"
import { detectGrid } from "./detectGrid.ts"

const TABLE = ["Nombre    Total", "Ana       500", "Luis      900"]

describe("detectGrid", () => {
  it("gives a full table the highest score", () => {
    expect(detectGrid(createDrawnPage(TABLE))?.score).toBe(1)
  })

  it("returns the title as text outside the grid", () => {
    const grid = detectGrid(createDrawnPage(["Ventas del sabado", ...TABLE]))
    expect(grid?.outside.map(({ text }) => text)).toEqual(["Ventas del sabado"])
  })

  it("rejects running text without reading the raster", () => {
    const page = createDrawnPage(["Ana Soto", "Los Aromos 120", "dos poleras negras"])
    Object.defineProperty(page, "raster", { get: () => expect.unreachable("raster was read") })
    expect(detectGrid(page)).toBeUndefined()
  })
})
