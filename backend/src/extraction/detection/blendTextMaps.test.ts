import { describe, expect, it } from "vitest"
import { drawBar, drawMap } from "../../../test/extraction/images.ts"
import { blendTextMaps } from "./blendTextMaps.ts"
import { findTextCores } from "./findTextRegions.ts"

const SIZE = { width: 300, height: 100 }

async function getLineCenters(fineBars: string[], coarseBars: string[]) {
  const map = blendTextMaps(await drawMap(SIZE, ...fineBars), await drawMap(SIZE, ...coarseBars))
  return findTextCores(map).map((core) => core.center.y)
}

describe("blendTextMaps", () => {
  it("keeps a line that only one map has", async () => {
    expect(await getLineCenters([drawBar(50, 17, 200, 6)], [drawBar(50, 57, 200, 6)])).toEqual([
      20, 60,
    ])
  })

  it("keeps apart two lines that the coarse map merges", async () => {
    const lines = [drawBar(50, 17, 200, 6), drawBar(50, 31, 200, 6)]
    expect(await getLineCenters(lines, [drawBar(50, 21, 200, 12)])).toEqual([20, 34])
  })
})
