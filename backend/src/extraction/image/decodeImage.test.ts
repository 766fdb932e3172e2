import sharp from "sharp"
import { expect, it } from "vitest"
import { MAX_IMAGE_BYTES } from "../../domain/limits.ts"
import { decodeImage } from "./decodeImage.ts"

it("decodes a stored image that re-encoding took past the upload limit", async () => {
  const size = { width: 3000, height: 2500 }
  const image = await sharp({ create: { ...size, channels: 3, background: "teal" } })
    .png({ compressionLevel: 0 })
    .toBuffer()
  expect(image.length).toBeGreaterThan(MAX_IMAGE_BYTES)
  const { width, height } = await decodeImage(image)
  expect({ width, height }).toEqual(size)
})
