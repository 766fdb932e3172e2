import { beforeEach, describe, expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import { createExtractedTable } from "../../test/factories.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import {
  getScansUsed,
  requestExtraction,
  uploadAndExtract,
  uploadScan,
} from "../../test/scanRequests.ts"
import { countExtractionJobs } from "../../test/storageInspection.ts"
import { setUpTestServer, type Seller } from "../../test/testServer.ts"
import { setUpTestWorker } from "../../test/testWorker.ts"
import { ExtractionError } from "../extraction/index.ts"
import type { Scan } from "../schemas/scans.schemas.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)
const { extractImage } = worker
const id = "0b0c6a52-5d4c-4f0e-9d3b-0d6f1f6f7a11"
const noTextError = new ExtractionError("no_text_found", "Image yields no row")
let seller: Seller

beforeEach(async () => {
  seller = await server.createSeller()
  worker.start()
})

/** Returns the pending response once the first image is being extracted. */
async function startPausedScan(imageCount: number) {
  worker.pauseEngine()
  const response = uploadAndExtract(seller, { id, imageCount })
  await expect.poll(() => extractImage).toHaveBeenCalled()
  return { response }
}

describe("POST /scans/:id/extract", () => {
  it("returns the table with the details of each cell", async () => {
    const table = createExtractedTable([["Ana Rojas"]], ["Name"])
    const source = { imageIndex: 0, x: 0.1, y: 0.2, width: 0.3, height: 0.05, rotation: 90 }
    const detail = {
      confidence: 0.4,
      isFlagged: true,
      flagReason: "unclearText",
      alternatives: ["Ana Rosas"],
      source,
    }
    extractImage.mockResolvedValue({ ...table, rows: [[{ text: "Ana Rojas", ...detail }]] })

    expect((await uploadAndExtract(seller)).body).toEqual({
      columns: ["Name"],
      rows: [["Ana Rojas"]],
      columnDetails: [{ confidence: 0.99, isFlagged: false, alternatives: [] }],
      cellDetails: [[detail]],
      failedImages: [],
    })
  })

  it("charges one scan for each image", async () => {
    await uploadAndExtract(seller, { imageCount: 3 })
    expect(await getScansUsed(seller)).toBe(3)
  })

  it("pads short rows with empty cells", async () => {
    extractImage.mockResolvedValue(createExtractedTable([["Ana"]], ["Name", "Phone", "District"]))
    expect((await uploadAndExtract(seller)).body.rows).toEqual([["Ana", "", ""]])
  })

  it("extracts and charges once for parallel requests", async () => {
    await uploadScan(seller, { id })
    const responses = await runInParallel(5, () => requestExtraction(seller, id))
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200))
    expect(extractImage).toHaveBeenCalledOnce()
    expect(await getScansUsed(seller)).toBe(1)
  })

  it("returns the paid result to a retry after the last scan was used", async () => {
    seller = await server.createSeller({ scansUsed: 29 })
    const { body } = await uploadAndExtract(seller, { id })
    expect((await uploadAndExtract(seller, { id })).body).toEqual(body)
    expect(await getScansUsed(seller)).toBe(30)
  })

  it("retries an invalid reply once", async () => {
    extractImage.mockResolvedValueOnce({ columns: "Name" })
    expect((await uploadAndExtract(seller)).status).toBe(200)
  })

  it("fails without charge after a second invalid reply", async () => {
    extractImage.mockResolvedValue("not a table")
    expectError(await uploadAndExtract(seller), 502, "extraction_failed")
    expect(extractImage).toHaveBeenCalledTimes(2)
    expect(await getScansUsed(seller)).toBe(0)
  })

  it("fails without charge when the images cannot be merged", async () => {
    worker.mergeExtractions.mockImplementation(() => {
      throw new Error("Merge failed")
    })
    expectError(await uploadAndExtract(seller), 502, "extraction_failed")
    expect(await getScansUsed(seller)).toBe(0)
  })

  it("refuses an image without text, without retry or charge", async () => {
    extractImage.mockRejectedValue(noTextError)
    expectError(await uploadAndExtract(seller), 422, "no_text_found")
    expect(extractImage).toHaveBeenCalledOnce()
    expect(await getScansUsed(seller)).toBe(0)
  })

  it("runs a failed scan again and charges it once", async () => {
    extractImage.mockRejectedValue(new Error("Out of memory"))
    expectError(await uploadAndExtract(seller, { id }), 502, "extraction_failed")
    extractImage.mockReset()
    expect((await requestExtraction(seller, id)).body.failedImages).toEqual([])
    expect(await getScansUsed(seller)).toBe(1)
  })

  it("names the failed images of a batch, and delivers and charges the rest", async () => {
    extractImage.mockImplementation(async (_image, _mode, imageIndex) => {
      if (imageIndex === 1) throw noTextError
      return createExtractedTable([[`Customer ${imageIndex}`]], ["Name"])
    })
    expect((await uploadAndExtract(seller, { imageCount: 3 })).body).toMatchObject({
      rows: [["Customer 0"], ["Customer 2"]],
      failedImages: [{ index: 1, code: "no_text_found" }],
    })
    expect(await getScansUsed(seller)).toBe(2)
  })
})

describe("GET /scans/:id", () => {
  const getScan = async (): Promise<Scan> => (await seller.api.get(`/scans/${id}`)).body

  it("reports each image's progress and withholds the unpaid result", async () => {
    extractImage.mockResolvedValueOnce(createExtractedTable())
    const { response } = await startPausedScan(3)
    await expect.poll(() => extractImage).toHaveBeenCalledTimes(2)

    const { images, result } = await getScan()
    worker.resumeEngine()
    await response

    expect(images.map(({ status }) => status)).toEqual(["done", "extracting", "pending"])
    expect(result).toBeUndefined()
  })

  it("holds the result of a scan whose connection dropped", async () => {
    worker.pauseEngine()
    await uploadScan(seller, { id })
    const request = seller.api.post(`/scans/${id}/extract`)
    const response = request.catch(() => undefined)
    await expect.poll(() => extractImage).toHaveBeenCalled()
    void request.abort()
    await response
    worker.resumeEngine()

    await expect.poll(getScan).toMatchObject({ result: { rows: [["Ana Rojas", "+56912345678"]] } })
  })
})

describe("POST /scans/:id/cancel", () => {
  const cancelScan = () => seller.api.post(`/scans/${id}/cancel`).expect(200)

  it("ends the wait and charges nothing for the image in progress", async () => {
    const { response } = await startPausedScan(1)
    await cancelScan()
    expectError(await response, 409, "scan_cancelled")
    await worker.stop()
    expect(await getScansUsed(seller)).toBe(0)
  })

  it("removes the jobs that have not started", async () => {
    const { response } = await startPausedScan(5)
    await cancelScan()
    await response
    expect(await countExtractionJobs(server)).toBe(1)
  })

  it("holds against an extraction request that arrives after it", async () => {
    await uploadScan(seller, { id })
    await cancelScan()
    expectError(await requestExtraction(seller, id), 409, "scan_cancelled")
  })

  it("is undone by uploading the batch again", async () => {
    await uploadScan(seller, { id })
    await cancelScan()
    expect((await uploadAndExtract(seller, { id })).status).toBe(200)
  })

  it("keeps a result that is already paid for", async () => {
    const { body: result } = await uploadAndExtract(seller, { id })
    expect((await cancelScan()).body).toMatchObject({ status: "done", result })
  })
})
