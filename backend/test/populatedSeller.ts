import { createPurchase } from "./factories.ts"
import { getSubmissionPage, publishForm, submitAnswers } from "./formRequests.ts"
import { uploadScan } from "./scanRequests.ts"
import { createSavedTable } from "./tableRequests.ts"
import type { TestServer } from "./testServer.ts"

export type PopulatedSeller = Awaited<ReturnType<typeof createPopulatedSeller>>

/** Creates a seller who owns one of every resource. */
export async function createPopulatedSeller(server: TestServer) {
  const seller = await server.createSeller()
  server.dependencies.receiptVerifier.verifyReceipt.mockResolvedValue(createPurchase())
  await seller.api.post("/purchases").send({ receipt: "store-receipt" }).expect(200)

  const scanId = await uploadScan(seller)
  const { tableId, versionId } = await createSavedTable(seller, { sourceJobId: scanId })
  const form = await publishForm(seller)
  await submitAnswers(server, form)
  const { submissions } = await getSubmissionPage(seller, form)

  const resourceIds = {
    scans: scanId,
    tables: tableId,
    tableVersions: versionId,
    forms: form.id,
    submissions: submissions[0].id,
  }
  return { ...seller, resourceIds }
}
