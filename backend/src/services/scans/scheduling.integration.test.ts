import { expect, it } from "vitest"
import { getScanStatus, requestExtraction, uploadScan } from "../../../test/scanRequests.ts"
import { setUpTestServer, type Seller } from "../../../test/testServer.ts"
import { setUpTestWorker } from "../../../test/testWorker.ts"
import { startExtraction } from "./extractionRequests.ts"
import { ScanWatcher } from "./scanWatcher.ts"

const server = setUpTestServer()
const worker = setUpTestWorker(server)

async function enqueueScan(seller: Seller, mode: string, imageCount: number): Promise<string> {
  const scanId = await uploadScan(seller, { mode, imageCount })
  await startExtraction(server.database, { userId: seller.user.id, scanId })
  return scanId
}

it("alternates between a seller with a backlog and one who arrives later", async () => {
  const [busySeller, lateSeller] = [await server.createSeller(), await server.createSeller()]
  await enqueueScan(busySeller, "orders", 5)
  await enqueueScan(busySeller, "orders", 5)
  const lateScanId = await enqueueScan(lateSeller, "free", 2)

  worker.start()
  await requestExtraction(lateSeller, lateScanId)

  const modes = worker.extractImage.mock.calls.map(([, mode]) => mode)
  expect(modes.slice(0, 4)).toEqual(["orders", "free", "orders", "free"])
})

it("spreads the images of one batch over the workers", async () => {
  worker.pauseEngine()
  await enqueueScan(await server.createSeller(), "orders", 5)
  worker.start()
  worker.start()
  await expect.poll(() => worker.extractImage).toHaveBeenCalledTimes(2)
})

it("times out the wait, but keeps the scan queued, while no worker runs", async () => {
  const seller = await server.createSeller()
  const scanId = await enqueueScan(seller, "orders", 1)
  await expect(new ScanWatcher(server.database, 1).waitUntilSettled(scanId)).rejects.toMatchObject({
    code: "extraction_timeout",
  })
  expect(await getScanStatus(seller, scanId)).toBe("extracting")
})
