import fc from "fast-check"
import { describe, expect, it, vi } from "vitest"
import { createDrawnPage } from "../../../test/drawnPage.ts"
import { createLineFromText } from "../textLine.ts"
import { extractFreeTable } from "./extractFreeTable.ts"

/** The header and the rows, each with its cells joined by "|". */
async function readDrawing(...parameters: Parameters<typeof createDrawnPage>): Promise<string[]> {
  const { columns, rows } = await extractFreeTable(createDrawnPage(...parameters))
  return [columns, ...rows].map((row) => row.map((cell) => cell.text).join("|"))
}

const STOCK = [
  "Producto       Cant    Precio",
  "pan amasado    12      $1.200",
  "queso fresco   7       $3.500",
  "miel           30      $6.000",
]
const STOCK_ROWS = [
  "Producto|Cant|Precio",
  "pan amasado|12|$1.200",
  "queso fresco|7|$3.500",
  "miel|30|$6.000",
]

describe("columns", () => {
  it("reads a borderless table", async () => {
    expect(await readDrawing(STOCK)).toEqual(STOCK_ROWS)
  })

  it("splits a detected line at the rulings that cross it", async () => {
    const drawing = ["Item|Cant|Precio", "miel|1200|$6.000", "pera|3400|$1.500"]
    expect(await readDrawing(drawing)).toEqual(drawing)
  })

  it("splits a long cell from its neighbour where the other rows have a gap", async () => {
    const rows = await readDrawing([...STOCK, "queso de cabra 4       $8.000"])
    expect(rows.at(-1)).toBe("queso de cabra|4|$8.000")
  })

  it("keeps a left-aligned header with its right-aligned numbers", async () => {
    const rows = await readDrawing([
      "Producto    Stock           Local",
      "miel                  12    Talca",
      "pera                   7    Lota",
    ])
    expect(rows).toEqual(["Producto|Stock|Local", "miel|12|Talca", "pera|7|Lota"])
  })

  it("keeps empty cells and empty columns in place", async () => {
    const rows = await readDrawing([
      "Nombre    Talla    Nota    Total",
      "Ana                        500",
      "Luis      XL               900",
    ])
    expect(rows).toEqual(["Nombre|Talla|Nota|Total", "Ana|||500", "Luis|XL||900"])
  })

  it("reads a plain list as one column", async () => {
    expect(await readDrawing(["harina sin polvos", "aceite", "sal"])).toEqual([
      "",
      "harina sin polvos",
      "aceite",
      "sal",
    ])
  })

  it("keeps and flags a note that runs across the columns", async () => {
    const { rows } = await extractFreeTable(
      createDrawnPage([...STOCK, "precios validos hasta marzo"]),
    )
    expect(rows[3][0]).toMatchObject({
      text: "precios validos hasta marzo",
      flagReason: "uncertainLayout",
    })
  })
})

describe("rows", () => {
  it("follows rows across sagging paper", async () => {
    const getDrop = (x: number) => (x / 62) ** 2
    expect(await readDrawing(STOCK, { getDrop })).toEqual(STOCK_ROWS)
  })

  const WRAPPED = [
    "Cliente     Comuna        Total",
    "Ana Soto    San Pedro     500",
    "Rojas       De La Paz",
    "Luis Paz    Talca         900",
    "Eva Mora    Lota          700",
  ]
  const JOINED_ROW = "Ana Soto Rojas|San Pedro De La Paz|500"
  const separateRows = (separator: string) =>
    WRAPPED.flatMap((line, index) => (index === 2 ? line : [separator, line]))

  it("joins the lines between two rulings", async () => {
    expect((await readDrawing(separateRows("-".repeat(31))))[1]).toBe(JOINED_ROW)
  })

  it("joins the lines of one stripe", async () => {
    expect((await readDrawing(WRAPPED, { shadedLines: [1, 2, 4] }))[1]).toBe(JOINED_ROW)
  })

  it("joins lines that are closer together than rows", async () => {
    expect((await readDrawing(separateRows("")))[1]).toBe(JOINED_ROW)
  })

  it("flags a line that only its wording joins to the cell above", async () => {
    const { rows } = await extractFreeTable(createDrawnPage(STOCK.toSpliced(3, 0, "de cabra")))
    expect(rows[1][0]).toMatchObject({
      text: "queso fresco de cabra",
      flagReason: "uncertainLayout",
    })
  })

  const drawOnRuledPaper = (thirdLine: string) =>
    WRAPPED.toSpliced(1, 2, "Ana Soto    Los Olmos,    500", thirdLine).flatMap((line) => [
      "-".repeat(31),
      line,
    ])

  it("joins and flags the end of an unfinished phrase across a ruling", async () => {
    const { rows } = await extractFreeTable(createDrawnPage(drawOnRuledPaper("Rojas       Maipu")))
    expect(rows[0][1]).toMatchObject({ text: "Los Olmos, Maipu", flagReason: "uncertainLayout" })
  })

  it("keeps a line with its own number apart from an unfinished phrase", async () => {
    const rows = await readDrawing(drawOnRuledPaper("Rojas       Maipu         300"))
    expect(rows[2]).toBe("Rojas|Maipu|300")
  })

  it("keeps the rows of a table that is ruled only around its body", async () => {
    const body = ["pera     verde", "uva      negra", "kiwi     verde", "mora     negra"]
    const ruling = "-".repeat(14)
    expect(
      await readDrawing(["Fruta    Color", ruling, ...body, ruling, "Fin      Lista"]),
    ).toHaveLength(6)
  })

  it("joins the two lines of a header", async () => {
    const [header] = await readDrawing(STOCK.toSpliced(1, 0, "               Total   Neto"))
    expect(header).toBe("Producto|Cant Total|Precio Neto")
  })
})

describe("a column of phones", () => {
  async function readLastPhone(text: string) {
    const drawing = [
      "Nombre    Fono",
      "Ana       961187131",
      "Luis      974310552",
      "Sol       985674410",
    ]
    const { rows } = await extractFreeTable(createDrawnPage([...drawing, `Eva       ${text}`]))
    return rows[3][1]
  }

  it("flags an invalid number and keeps it as written", async () => {
    expect(await readLastPhone("112130160")).toMatchObject({
      text: "112130160",
      flagReason: "invalidPhone",
    })
  })

  it("does not flag a valid number", async () => {
    expect(await readLastPhone("912130160")).toMatchObject({ text: "912130160", isFlagged: false })
  })
})

describe("surroundings", () => {
  it("leaves out a title", async () => {
    expect(await readDrawing(["Inventario de la feria libre", ...STOCK])).toEqual(STOCK_ROWS)
  })

  it("gives empty column names to a table without a header", async () => {
    expect(await readDrawing(STOCK.slice(1))).toEqual(["||", ...STOCK_ROWS.slice(1)])
  })

  it("leaves out a spreadsheet's menus, letters, row numbers and tabs", async () => {
    const rows = await readDrawing([
      "Archivo    Inicio    Datos",
      "        A            B       C",
      ...[...STOCK, "", ""].map((line, index) => `${index + 1}    ${line}`),
      "Hoja1    Hoja2",
    ])
    expect(rows).toEqual(STOCK_ROWS)
  })

  it("leaves out the name and date above a ruled table of words", async () => {
    const table = ["Fruta  | Origen | Color", "Pera   | Talca  | Verde", "Uva    | Elqui  | Negra"]
    expect((await readDrawing(["Ana Soto          Lunes", "", "", ...table]))[0]).toBe(
      "Fruta|Origen|Color",
    )
  })

  it("leaves out the holes of a spiral binding", async () => {
    expect(await readDrawing(["", "", ...STOCK, ""].map((line) => `O     ${line}`))).toEqual(
      STOCK_ROWS,
    )
  })

  it("leaves out a piece of the frame that reads as a digit", async () => {
    const page = createDrawnPage(STOCK.map((line) => `|  ${line}`))
    const { left, top } = page.lines[0].box
    page.lines.unshift(createLineFromText("1", { left: left - 30, top }))
    const { columns } = await extractFreeTable(page)
    expect(columns.map(({ text }) => text)).toEqual(["Producto", "Cant", "Precio"])
  })

  it("keeps a table's own numbering", async () => {
    const rows = await readDrawing(STOCK.map((line, index) => `${index || "N"}    ${line}`))
    expect(rows).toEqual(STOCK_ROWS.map((row, index) => `${index || "N"}|${row}`))
  })
})

describe("ink without a detected line", () => {
  it("is read", async () => {
    expect(await readDrawing(STOCK, { missedTexts: ["7"] })).toEqual(STOCK_ROWS)
  })

  it("gives a flagged empty cell with its source when it is illegible", async () => {
    const { rows } = await extractFreeTable(
      createDrawnPage(STOCK, { missedTexts: ["7"], illegibleTexts: ["7"] }),
    )
    expect(rows[1][1]).toMatchObject({ text: "", isFlagged: true, source: { imageIndex: 0 } })
  })

  it("is the only part of the page that is read again", async () => {
    const page = createDrawnPage(STOCK, { missedTexts: ["7"] })
    const readRegions = vi.spyOn(page, "readRegions")
    await extractFreeTable(page)
    expect(readRegions.mock.calls.flat(2)).toHaveLength(1)
  })
})

describe("properties", () => {
  it("recovers every cell of an aligned table", async () => {
    const cell = fc.constantFrom("", "Si", "Pan Amasado", "Villa Alemana", "XL", "Transferencia")
    const row = fc.tuple(fc.integer({ min: 100, max: 99_999 }).map(String), cell, cell, cell)
    const alignments = fc.array(fc.constantFrom("padStart", "padEnd"), {
      minLength: 4,
      maxLength: 4,
    })
    const property = fc.asyncProperty(
      fc.array(row, { minLength: 2 }),
      alignments,
      fc.constantFrom("   ", " | "),
      async (body, padding, separator) => {
        const table = [["Folio", "Detalle", "Estado", "Notas"], ...body]
        const drawing = table.map((texts) =>
          texts.map((text, index) => text[padding[index]](13)).join(separator),
        )
        expect(await readDrawing(drawing)).toEqual(table.map((texts) => texts.join("|")))
      },
    )
    await fc.assert(property, { seed: 1 })
  })

  it("returns a rectangular table for lines scattered anywhere", async () => {
    const position = fc.integer({ min: -20, max: 400 })
    const line = fc
      .tuple(fc.constantFrom("1", "2", "A", "B", "-", "pan amasado", "$1.200"), position, position)
      .map(([text, left, top]) => createLineFromText(text, { left, top }))
    const property = fc.asyncProperty(
      fc.array(line, { maxLength: 40, size: "max" }),
      async (lines) => {
        const { columns, rows } = await extractFreeTable({ ...createDrawnPage(STOCK), lines })
        expect(rows.filter((cells) => cells.length !== columns.length)).toEqual([])
      },
    )
    await fc.assert(property, { seed: 1 })
  })
})
