import { range } from "es-toolkit"
import sharp from "sharp"
import { describe, expect, it } from "vitest"
import { drawScreenshot, LINE_PITCH } from "../../test/extraction/images.ts"
import { loadModels } from "./inference/onnxModels.ts"
import { readPage } from "./readPage.ts"
import { sliceLine } from "./textLine.ts"

const models = await loadModels({ threadCount: 1 })

describe("readPage", () => {
  it("reads every line of a 1080x10000 screenshot once, in order", async () => {
    const texts = range(10_000 / LINE_PITCH).map((index) => `Pedido ${index + 100}`)
    const page = await readPage(await drawScreenshot(texts), models)
    expect(page.lines.map((line) => line.text)).toEqual(texts)
  })

  it("finds the small, dense text of a desktop screenshot", async () => {
    const texts = range(20).map((index) => `Polera azul ${index + 100}`)
    const margins = { left: 1000, right: 1200, top: 400, bottom: 400, background: "white" }
    const image = await sharp(await drawScreenshot(texts))
      .resize(360)
      .extend(margins)
      .toBuffer()
    expect((await readPage(image, models)).lines).toHaveLength(texts.length)
  })

  it("keeps the coordinates of a screenshot", async () => {
    const page = await readPage(
      await drawScreenshot(["Ana Soto", "Los Olmos 120", "2 poleras"]),
      models,
    )
    expect(page).toMatchObject({ width: 1080, height: 3 * LINE_PITCH })
  })

  it("recognizes a further region on request", async () => {
    const page = await readPage(await drawScreenshot(["Los Olmos 4820"]), models)
    const [line] = await page.readRegions([sliceLine(page.lines[0], "Los Olmos".length).box])
    expect(line.text).toBe("4820")
  })
})
