import { range } from "es-toolkit"
import { describe, expect, it } from "vitest"
import { drawBar, drawMap } from "../../../test/extraction/images.ts"
import { extendRegions } from "./extendRegions.ts"

const REGION = { box: { left: 100, top: 40, right: 200, bottom: 60 }, slope: 0 }

async function getLeftEdge(element: string, neighbours: (typeof REGION)[] = []) {
  const strokes = range(104, 200, 10).map((x) => drawBar(x, 43, 2, 14))
  const gray = await drawMap({ width: 300, height: 100 }, element, ...strokes)
  return extendRegions([REGION, ...neighbours], gray)[0].box.left
}

describe("extendRegions", () => {
  it("takes in a character that the detector clipped", async () => {
    expect(await getLeftEdge(drawBar(92, 43, 2, 14))).toBeLessThan(93)
  })

  it("stops at a vertical ruling", async () => {
    expect(await getLeftEdge(drawBar(92, 0, 2, 100))).toBe(100)
  })

  it("does not follow a horizontal ruling", async () => {
    expect(await getLeftEdge(drawBar(0, 55, 300, 2))).toBe(100)
  })

  it("leaves the ink of another region", async () => {
    const neighbour = { box: { ...REGION.box, left: 50, right: 96 }, slope: 0 }
    expect(await getLeftEdge(drawBar(92, 43, 2, 14), [neighbour])).toBe(100)
  })
})
