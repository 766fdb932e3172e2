import { describe, expect, it } from "vitest"
import { drawBar, drawMap } from "../../../test/extraction/images.ts"
import { createScaling } from "../image/homography.ts"
import { cropLine } from "./cropLine.ts"

async function cropStroke(paperLevel: number, inkLevel: number) {
  const map = await drawMap({ width: 400, height: 100 }, drawBar(190, 20, 20, 60))
  const gray = { ...map, data: map.data.map((level) => (level > 0 ? inkLevel : paperLevel)) }
  const source = { gray, background: [paperLevel], toImage: createScaling(1) }
  return cropLine(source, { box: { left: 0, top: 0, right: 400, bottom: 100 }, slope: 0 }, 1)
}

describe("cropLine", () => {
  it("scales the region to the recognizer's height", async () => {
    expect(await cropStroke(255, 0)).toMatchObject({ width: 192, height: 48 })
  })

  it.each([
    ["pencil on gray paper", 180, 120],
    ["light text on a dark background", 30, 230],
  ])("turns %s into black on white", async (_title, paperLevel, inkLevel) => {
    const { data, width } = await cropStroke(paperLevel, inkLevel)
    expect({ corner: data[0], center: data[data.length / 2 + width / 2] }).toEqual({
      corner: 255,
      center: 0,
    })
  })
})
