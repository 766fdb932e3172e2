import { subSeconds } from "date-fns"
import { beforeEach, expect, it } from "vitest"
import {
  createBrowser,
  openFormPage,
  publishForm,
  submitAnswers,
  toValues,
  VALID_ANSWERS,
} from "../../../test/formRequests.ts"
import { runInParallel } from "../../../test/runInParallel.ts"
import { spawnServerProcess } from "../../../test/serverProcess.ts"
import { setUpTestServer, type Seller } from "../../../test/testServer.ts"
import { submissions } from "../../db/schema/forms.ts"
import { rateLimits } from "../../db/schema/rateLimits.ts"
import type { Form } from "../../schemas/forms.schemas.ts"

const server = setUpTestServer()
const OTHER_ANSWERS = { ...VALID_ANSWERS, Name: "Luis Soto" }
let seller: Seller
let form: Form

beforeEach(async () => {
  seller = await server.createSeller({ plan: "pro" })
  form = await publishForm(seller)
})

const countSubmissions = () => server.database.$count(submissions)

function setSubmissionAge(seconds: number) {
  return server.database.update(submissions).set({ submittedAt: subSeconds(new Date(), seconds) })
}

it("answers a browser's second submission within 30 s with 429 and what was typed", async () => {
  const submitPage = await openFormPage(createBrowser(server), form)
  await submitPage().expect(303)
  await setSubmissionAge(20)
  const { text, headers } = await submitPage(OTHER_ANSWERS).expect(429)
  expect(Number(headers["retry-after"])).toBeLessThanOrEqual(10)
  expect(text).toContain(`Wait ${headers["retry-after"]} s`)
  expect(text).toContain('value="Luis Soto"')
})

it("accepts a browser's next submission after 30 s", async () => {
  const submitPage = await openFormPage(createBrowser(server), form)
  await submitPage()
  await setSubmissionAge(30)
  await submitPage(OTHER_ANSWERS).expect(303)
  expect(await countSubmissions()).toBe(2)
})

it("stores one of a browser's parallel submissions with different answers", async () => {
  const submitPage = await openFormPage(createBrowser(server), form)
  const responses = await runInParallel(10, (index) =>
    submitPage({ ...VALID_ANSWERS, Name: `${index}` }),
  )
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(9)
  expect(await countSubmissions()).toBe(1)
})

it("applies the interval across API processes", async ({ onTestFinished }) => {
  const secondProcess = spawnServerProcess(["src/index.ts"], server.environment)
  onTestFinished(async () => void (await secondProcess.stop()))
  const { port } = await secondProcess.waitUntilStarted()
  const postAnswers = (getUrl: () => string) =>
    createBrowser({ getUrl })
      .post(`/f/${form.slug}`)
      .type("form")
      .send(toValues(form, VALID_ANSWERS))
  await postAnswers(server.getUrl).expect(303)
  await postAnswers(() => `http://127.0.0.1:${port}`).expect(429)
})

it("applies the interval to each form separately", async () => {
  const browser = createBrowser(server)
  for (const targetForm of [form, await publishForm(seller)]) {
    const submitPage = await openFormPage(browser, targetForm)
    await submitPage().expect(303)
  }
})

it.each([
  ["with cookies", () => createBrowser(server)],
  ["without cookies", () => server.api],
])(
  "thanks each of several taps %s and stores one submission",
  async (_description, createClient) => {
    const submitPage = await openFormPage(createClient(), form)
    await runInParallel(5, () => submitPage().expect(303))
    expect(await countSubmissions()).toBe(1)
  },
)

it("stores a repeat order sent from the same page on another day", async () => {
  const submitPage = await openFormPage(createBrowser(server), form)
  await submitPage()
  await setSubmissionAge(86_400)
  await submitPage()
  expect(await countSubmissions()).toBe(2)
})

it("recognises a browser without cookies that opens the link again", async () => {
  const [submitFirstPage, submitSecondPage] = await runInParallel(2, () =>
    openFormPage(server.api, form),
  )
  await submitFirstPage().expect(303)
  await submitSecondPage().expect(429)
})

it("accepts 30 customers with one address and user agent", async () => {
  await runInParallel(30, () => submitAnswers(server, form))
  expect(await countSubmissions()).toBe(30)
})

it("accepts different phones without cookies behind one address", async () => {
  for (const userAgent of ["Instagram 312 (iPhone14,5)", "Instagram 312 (SM-A546E)"]) {
    const submitPage = await openFormPage(server.api, form)
    await submitPage().set("User-Agent", userAgent).expect(303)
  }
})

it("refuses an address's 301st submission", async () => {
  await submitAnswers(server, form)
  await server.database.update(rateLimits).set({ points: 299 })
  expect((await submitAnswers(server, form)).status).toBe(303)
  expect(await submitAnswers(server, form)).toMatchObject({
    status: 429,
    text: expect.stringContaining("from this network"),
  })
})

it("returns no server error while the form is being deleted", async () => {
  const submitPages = await runInParallel(20, () => openFormPage(createBrowser(server), form))
  const responses = await Promise.all([
    seller.api.delete(`/forms/${form.id}`),
    ...submitPages.map((submitPage) => submitPage()),
  ])
  expect(responses.map(({ status }) => status).filter((status) => status >= 500)).toEqual([])
  expect(await countSubmissions()).toBe(0)
})
