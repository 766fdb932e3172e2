import { once } from "node:events"
import { request, type IncomingMessage } from "node:http"
import { BLANK_IMAGE } from "./scanRequests.ts"

const WITHHELD_BYTES = 100

/** Sends all but the end of a scan upload, once the server has begun to handle the request. */
export async function startPartialUpload(baseUrl: string, token: string, scanId: string) {
  const form = new FormData()
  form.set("id", scanId)
  form.set("mode", "orders")
  form.set("images", new Blob([new Uint8Array(BLANK_IMAGE)]), "photo.jpg")
  const encodedForm = new Response(form)
  const body = Buffer.from(await encodedForm.arrayBuffer())

  const upload = request(`${baseUrl}/scans`, {
    method: "POST",
    headers: {
      ...Object.fromEntries(encodedForm.headers),
      Authorization: `Bearer ${token}`,
      "Content-Length": body.length,
      Expect: "100-continue",
    },
  })
  await once(upload, "continue")
  await new Promise((resolve) => upload.write(body.subarray(0, -WITHHELD_BYTES), resolve))

  return {
    /** Resolves to the response's status. */
    async finish() {
      const [response] = (await once(upload.end(body.subarray(-WITHHELD_BYTES)), "response")) as [
        IncomingMessage,
      ]
      return response.resume().statusCode
    },
    abort: () => once(upload.destroy(), "error"),
  }
}
