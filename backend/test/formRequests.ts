import supertest from "supertest"
import type { CreateFormBody, Form } from "../src/schemas/forms.schemas.ts"
import type { SubmissionPage } from "../src/schemas/submissions.schemas.ts"
import type { Seller, TestServer } from "./testServer.ts"

export const VALID_ANSWERS = { Name: "Ana Rojas", Phone: "+56912345678" }

export const FORM_BODY: CreateFormBody = {
  title: "Delivery details",
  fields: [
    { label: "Name", type: "text" },
    { label: "Phone", type: "phone", required: true },
  ],
}

export async function publishForm(
  { api }: Pick<Seller, "api">,
  overrides?: Partial<CreateFormBody>,
): Promise<Form> {
  return (
    await api
      .post("/forms")
      .send({ ...FORM_BODY, ...overrides })
      .expect(201)
  ).body
}

/** Re-keys `answersByLabel` by field id. */
export function toValues({ fields }: Form, answersByLabel: Record<string, string>) {
  const answeredFields = fields.filter(({ label }) => label in answersByLabel)
  return Object.fromEntries(answeredFields.map(({ id, label }) => [id, answersByLabel[label]]))
}

/** A client that keeps cookies. */
export function createBrowser(server: Pick<TestServer, "getUrl">) {
  return supertest.agent(server.getUrl())
}

/** Loads the public page, and returns the function that submits it. */
export async function openFormPage(browser: supertest.Agent, form: Form) {
  const path = `/f/${form.slug}`
  const { text } = await browser.get(path)
  const pageToken = /name="pageToken" value="(.+?)"/.exec(text)?.[1]
  return (answersByLabel: Record<string, string> = VALID_ANSWERS) =>
    browser
      .post(path)
      .type("form")
      .send({ pageToken, ...toValues(form, answersByLabel) })
}

/** Submits the form as a new customer. */
export async function submitAnswers(
  server: TestServer,
  form: Form,
  answersByLabel?: Record<string, string>,
) {
  const submitPage = await openFormPage(createBrowser(server), form)
  return submitPage(answersByLabel)
}

export async function getSubmissionPage(
  { api }: Pick<Seller, "api">,
  form: Form,
  query = {},
): Promise<SubmissionPage> {
  return (await api.get(`/forms/${form.id}/submissions`).query(query).expect(200)).body
}

export async function getStoredValues(seller: Seller, form: Form) {
  return (await getSubmissionPage(seller, form)).submissions.map(({ values }) => values)
}
