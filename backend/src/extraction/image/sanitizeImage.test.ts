import sharp from "sharp"
import { describe, expect, it } from "vitest"
import { HEIC_TABLE } from "../../../test/fixtures/index.ts"
import { MAX_IMAGE_BYTES } from "../../domain/limits.ts"
import { sanitizeImage } from "./sanitizeImage.ts"

function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
}

describe("sanitizeImage", () => {
  it("applies the EXIF orientation", async () => {
    const image = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer()
    expect(await sanitizeImage(image)).toMatchObject({ width: 300, height: 400 })
  })

  it("removes the location", async () => {
    const image = await createImage()
      .withExif({ IFD3: { GPSLatitude: "33/1 27/1 0/1" } })
      .jpeg()
      .toBuffer()
    const { data } = await sanitizeImage(image)
    expect((await sharp(data).metadata()).exif).toBeUndefined()
  })

  it("converts CMYK to sRGB", async () => {
    const { data } = await sanitizeImage(
      await createImage().toColourspace("cmyk").jpeg().toBuffer(),
    )
    expect(await sharp(data).metadata()).toMatchObject({ space: "srgb" })
  })

  it("converts HEIC to JPEG", async () => {
    expect(await sanitizeImage(HEIC_TABLE)).toMatchObject({
      contentType: "image/jpeg",
      width: 920,
      height: 690,
    })
  })

  it("keeps a screenshot lossless", async () => {
    expect(await sanitizeImage(await createImage().png().toBuffer())).toMatchObject({
      contentType: "image/png",
    })
  })

  it.each([
    ["an empty file", ""],
    ["a PDF", "%PDF-1.7"],
    ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])("rejects %s as unsupported", async (_title, content) => {
    await expect(sanitizeImage(Buffer.from(content))).rejects.toMatchObject({
      code: "unsupported_image",
    })
  })

  it.each([20, 600])("rejects a JPEG that ends after %i bytes as corrupt", async (length) => {
    const image = await createImage().jpeg().toBuffer()
    await expect(sanitizeImage(image.subarray(0, length))).rejects.toMatchObject({
      code: "corrupt_image",
    })
  })

  it("rejects a truncated HEIC as corrupt", async () => {
    await expect(
      sanitizeImage(HEIC_TABLE.subarray(0, HEIC_TABLE.length / 2)),
    ).rejects.toMatchObject({ code: "corrupt_image" })
  })

  it("rejects a file above the byte limit", async () => {
    await expect(sanitizeImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
      code: "image_too_large",
    })
  })

  it("rejects an image above the pixel limit", async () => {
    const image = await createImage(8000, 8000).jpeg().toBuffer()
    await expect(sanitizeImage(image)).rejects.toMatchObject({ code: "image_too_large" })
  })
})
