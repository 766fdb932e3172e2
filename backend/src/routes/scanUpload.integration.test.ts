import sharp from "sharp"
import { describe, expect, it, vi } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { createBlankImage } from "../../test/factories.ts"
import { HEIC_TABLE } from "../../test/fixtures/index.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { BLANK_IMAGE, getScansUsed, requestUpload, uploadScan } from "../../test/scanRequests.ts"
import { listMediaPaths } from "../../test/storageInspection.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { scans } from "../db/schema/scans.ts"
import { MAX_IMAGE_BYTES } from "../domain/limits.ts"

// Fails any HEIC upload that is decoded in this process, where it would block the event loop.
vi.mock("heic-decode", () => ({}))

const server = setUpTestServer()
const id = "0b0c6a52-5d4c-4f0e-9d3b-0d6f1f6f7a11"
const largeImage = await createBlankImage(800, 600)

describe("POST /scans", () => {
  it("stores five images without using a scan", async () => {
    const seller = await server.createSeller()
    const { body } = await requestUpload(seller, { id, mode: "free", imageCount: 5 }).expect(201)
    expect(body).toMatchObject({ id, mode: "free", status: "uploading" })
    expect(body.images.at(-1)).toEqual({ index: 4, width: 64, height: 48, status: "pending" })
    expect(await getScansUsed(seller)).toBe(0)
  })

  it("generates an id when the client sends none", async () => {
    const { api } = await server.createSeller()
    const { body } = await api
      .post("/scans")
      .field("mode", "orders")
      .attach("images", BLANK_IMAGE, "photo.jpg")
    expect((await api.get(`/scans/${body.id}`)).body).toEqual(body)
  })

  it("stores a repeated upload once", async () => {
    const seller = await server.createSeller()
    await runInParallel(4, () => uploadScan(seller, { id }))
    const userId = seller.user.id
    expect(listMediaPaths(server)).toEqual([userId, `${userId}/${id}`, `${userId}/${id}/0`])
  })

  it.each([
    ["other images", { images: [largeImage] }],
    ["another mode", { mode: "free" }],
  ])("refuses to reuse an id for %s", async (_description, options) => {
    const seller = await server.createSeller()
    await uploadScan(seller, { id })
    expectError(await requestUpload(seller, { id, ...options }), 409, "scan_id_conflict")
  })

  it("refuses the id of another account's scan", async () => {
    await uploadScan(await server.createSeller(), { id })
    expectError(await requestUpload(await server.createSeller(), { id }), 409, "scan_id_conflict")
  })

  it.each([
    ["no image", { imageCount: 0 }, 400, "invalid_request"],
    ["an unknown mode", { mode: "receipts" }, 400, "invalid_request"],
    ["six images", { imageCount: 6 }, 400, "too_many_images"],
  ] as const)("refuses %s", async (_description, options, status, code) => {
    expectError(await requestUpload(await server.createSeller(), options), status, code)
  })

  it.each([
    ["over 20 MB", async () => Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, "image_too_large"],
    ["over 60 megapixels", () => createBlankImage(8_000, 7_501), 413, "image_too_large"],
    ["that is empty", async () => Buffer.alloc(0), 415, "unsupported_image"],
    ["that is not an image", async () => Buffer.from("%PDF-1.7"), 415, "unsupported_image"],
    ["that is truncated", async () => largeImage.subarray(0, 1_000), 422, "corrupt_image"],
  ] as const)(
    "refuses a file %s and stores nothing",
    async (_description, createFile, status, code) => {
      const images = [BLANK_IMAGE, await createFile()]
      expectError(await requestUpload(await server.createSeller(), { images }), status, code)
      expect(listMediaPaths(server)).toEqual([])
      expect(await server.database.$count(scans)).toBe(0)
    },
  )

  it("names the image that it refuses", async () => {
    const images = [BLANK_IMAGE, Buffer.from("not an image")]
    const { body } = await requestUpload(await server.createSeller(), { images })
    expect(body.error.details).toEqual({ imageIndex: 1 })
  })

  it("refuses more images than scans left, and says how many are left", async () => {
    const response = await requestUpload(await server.createSeller({ scansUsed: 28 }), {
      imageCount: 3,
    })
    expectError(response, 403, "scan_limit_reached")
    expect(response.body.error.details).toEqual({ limit: 30, remaining: 2 })
  })
})

describe("GET /scans/:id/images/:index", () => {
  it("serves the image upright and without its location", async () => {
    const seller = await server.createSeller()
    const photo = await sharp(BLANK_IMAGE)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "33/1 27/1 0/1" } })
      .toBuffer()
    await uploadScan(seller, { id, images: [photo] })

    const { body } = await seller.api
      .get(`/scans/${id}/images/0`)
      .expect("Content-Type", "image/jpeg")

    const { width, height, exif } = await sharp(body).metadata()
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined })
  })

  it("serves a HEIC upload as JPEG", async () => {
    const seller = await server.createSeller()
    await uploadScan(seller, { id, images: [HEIC_TABLE] })
    const { body } = await seller.api.get(`/scans/${id}/images/0`)
    expect(await sharp(body).metadata()).toMatchObject({ format: "jpeg", width: 920, height: 690 })
  })

  it("answers 404 for an index beyond the batch", async () => {
    const seller = await server.createSeller()
    await uploadScan(seller, { id })
    expectError(await seller.api.get(`/scans/${id}/images/1`), 404, "not_found")
  })
})
