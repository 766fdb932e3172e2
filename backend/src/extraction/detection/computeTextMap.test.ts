import { describe, expect, it, vi } from "vitest"
import { type Bitmap, convertToGray, createBitmap } from "../image/bitmap.ts"
import { computeTextMap } from "./computeTextMap.ts"

function createStripes(width: number, height: number): Bitmap {
  const image = createBitmap({ width, height }, 3)
  for (let row = 0; row < height; row += 7)
    image.data.fill(255, row * width * 3, (row + 5) * width * 3)
  return image
}

describe("computeTextMap", () => {
  it("joins the tiles of a long image without a seam", async () => {
    const image = createStripes(300, 8000)
    const detect = vi.fn(async (tile: Bitmap) => convertToGray(tile))
    const map = await computeTextMap(image, detect)
    expect(detect.mock.calls.length).toBeGreaterThan(1)
    expect(Buffer.compare(map.data, convertToGray(image).data)).toBe(0)
  })

  it("pads the detector's input to multiples of 32", async () => {
    const detect = vi.fn(async (tile: Bitmap) => convertToGray(tile))
    await computeTextMap(createStripes(100, 50), detect)
    expect(detect.mock.calls[0][0]).toMatchObject({ width: 128, height: 96 })
  })
})
