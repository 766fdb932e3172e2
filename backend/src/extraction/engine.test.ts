import sharp, { type Sharp } from "sharp"
import { describe, expect, it } from "vitest"
import { createFrames } from "../../test/extraction/recognizedLine.ts"
import { HEIC_TABLE, TRANSPARENT_TABLE } from "../../test/fixtures/index.ts"
import { createEngineWithModels, createExtractionEngine } from "./engine.ts"
import { loadModels } from "./inference/onnxModels.ts"

const EXPECTED_TABLE = [
  ["Producto", "Vendedor", "Stock"],
  ["Polera azul", "Camila", "12"],
  ["Bolso grande", "Rodrigo", "305"],
  ["Taza blanca", "Daniela", "48"],
]

const engine = await createExtractionEngine({ threadCount: 1 })
const opaqueTable = await sharp(TRANSPARENT_TABLE).flatten({ background: "white" }).toBuffer()

async function extractTexts(image: Buffer): Promise<string[][]> {
  const { columns, rows } = await engine.extractImage(image, "free", 0)
  return [columns, ...rows].map((row) => row.map((cell) => cell.text))
}

describe("extractImage", () => {
  it.each<[string, (image: Sharp) => Sharp]>([
    ["a JPEG", (image) => image.jpeg()],
    ["a WebP", (image) => image.webp()],
    ["a grayscale JPEG", (image) => image.toColourspace("b-w").jpeg()],
    ["a CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
    ["a 16-bit PNG", (image) => image.toColourspace("rgb16").png()],
    [
      "an image with EXIF rotation",
      (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg(),
    ],
    ["a page turned to the right", (image) => image.rotate(90)],
    ["a page turned to the left", (image) => image.rotate(270)],
    ["a page upside down", (image) => image.rotate(180)],
    ["a page skewed by 20 degrees", (image) => image.rotate(20, { background: "gray" })],
    ["light text on a dark page", (image) => image.negate()],
    ["faint text", (image) => image.linear(0.2, 170)],
    ["a thumbnail", (image) => image.resize(300)],
    ["a 48-megapixel photo", (image) => image.resize(8000, 6000).jpeg()],
  ])("reads the table in %s", async (_title, convert) => {
    expect(await extractTexts(await convert(sharp(opaqueTable)).toBuffer())).toEqual(EXPECTED_TABLE)
  })

  it("reads the table in a HEIC", async () => {
    expect(await extractTexts(HEIC_TABLE)).toEqual(EXPECTED_TABLE)
  })

  it("reads dark text on a transparent background", async () => {
    expect(await extractTexts(TRANSPARENT_TABLE)).toEqual(EXPECTED_TABLE)
  })

  it("reads white text on a transparent background", async () => {
    const image = await sharp(TRANSPARENT_TABLE).negate({ alpha: false }).toBuffer()
    expect(await extractTexts(image)).toEqual(EXPECTED_TABLE)
  })

  it("reads a small table in a large photo", async () => {
    const margins = { left: 2000, right: 2000, top: 1500, bottom: 1500, background: "#ddd" }
    const image = await sharp(opaqueTable).extend(margins).jpeg().toBuffer()
    expect(await extractTexts(image)).toEqual(EXPECTED_TABLE)
  })

  it("finds no text when the detected marks are not characters", async () => {
    const models = {
      ...(await loadModels({ threadCount: 1 })),
      recognize: async () => createFrames({ "": 1 }),
    }
    await expect(
      createEngineWithModels(models).extractImage(opaqueTable, "free", 0),
    ).rejects.toMatchObject({ code: "no_text_found" })
  })

  it("locates a cell of a sideways page in the stored image", async () => {
    const { columns } = await engine.extractImage(
      await sharp(opaqueTable).rotate(90).toBuffer(),
      "free",
      3,
    )
    expect(columns[0].source).toMatchObject({
      imageIndex: 3,
      rotation: 270,
      x: expect.closeTo(0.83, 1),
      y: expect.closeTo(0.07, 1),
    })
  })

  it.each([
    [800, 600],
    [1, 1],
    [1, 20_000],
    [20_000, 1],
  ])("finds no text in a blank %ix%i image", async (width, height) => {
    const blank = sharp({ create: { width, height, channels: 3, background: "white" } })
    await expect(extractTexts(await blank.png().toBuffer())).rejects.toMatchObject({
      code: "no_text_found",
    })
  })
})
