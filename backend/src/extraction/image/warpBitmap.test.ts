import { describe, expect, it } from "vitest"
import { createTranslation } from "./homography.ts"
import { warpBitmap } from "./warpBitmap.ts"

const source = { data: Uint8Array.of(0, 100, 200), width: 3, height: 1, channelCount: 1 } as const

describe("warpBitmap", () => {
  it("interpolates between pixels", () => {
    expect(warpBitmap(source, createTranslation(0.5, 0), { width: 2, height: 1 }).data).toEqual(
      Uint8Array.of(50, 150),
    )
  })

  it("fills the area outside the source with the background", () => {
    expect(warpBitmap(source, createTranslation(2, 0), source, [7]).data).toEqual(
      Uint8Array.of(200, 7, 7),
    )
  })
})
