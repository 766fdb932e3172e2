import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { expectError } from "../../test/expectError.ts"
import {
  FORM_BODY,
  getStoredValues,
  getSubmissionPage,
  publishForm,
  submitAnswers,
  toValues,
  VALID_ANSWERS,
} from "../../test/formRequests.ts"
import { runInParallel } from "../../test/runInParallel.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { submissions } from "../db/schema/forms.ts"
import type { Form, UpdateFormBody } from "../schemas/forms.schemas.ts"

const server = setUpTestServer()

async function setUpForm(submissionCount = 0) {
  const seller = await server.createSeller({ plan: "pro" })
  const form = await publishForm(seller)
  await runInParallel(submissionCount, () => submitAnswers(server, form))
  const updateForm = async (changes: UpdateFormBody): Promise<Form> =>
    (await seller.api.patch(`/forms/${form.id}`).send(changes).expect(200)).body
  return { seller, form, updateForm }
}

describe("publishing", () => {
  it("creates an active form with a link of ten URL-safe characters", async () => {
    const { form } = await setUpForm()
    expect(form).toMatchObject({
      status: "active",
      url: expect.stringMatching(/^https:\/\/anotao\.test\/f\/[A-Za-z\d]{10}$/),
    })
  })

  it("lists the seller's own forms, newest first, with their submission counts", async () => {
    await setUpForm()
    const { seller } = await setUpForm(2)
    await publishForm(seller, { title: "Courier", status: "paused" })
    expect((await seller.api.get("/forms")).body.forms).toMatchObject([
      { title: "Courier", status: "paused", submissionCount: 0 },
      { title: "Delivery details", status: "active", submissionCount: 2 },
    ])
  })

  it("creates one form for a repeated id", async () => {
    const seller = await server.createSeller()
    const id = randomUUID()
    const forms = await runInParallel(3, () => publishForm(seller, { id }))
    expect(new Set(forms.map(({ slug }) => slug)).size).toBe(1)
  })

  it("refuses the id of another seller's form", async () => {
    const { form } = await setUpForm()
    const { api } = await server.createSeller()
    expectError(
      await api.post("/forms").send({ ...FORM_BODY, id: form.id }),
      400,
      "invalid_request",
    )
  })

  it("names the field that breaks a rule", async () => {
    const { api } = await server.createSeller()
    const { body } = await api
      .post("/forms")
      .send({ title: "Order", fields: [{ label: "Size", type: "choice" }] })
      .expect(400)
    expect(body.error.details.issues).toEqual([
      { path: "fields.0.options", message: "missingOptions" },
    ])
  })

  it("refuses two fields with one id", async () => {
    const { api } = await server.createSeller()
    const id = randomUUID()
    const fields = FORM_BODY.fields.map((field) => ({ ...field, id }))
    expectError(await api.post("/forms").send({ ...FORM_BODY, fields }), 400, "invalid_request")
  })

  it("drops NUL, stray spaces and repeated options", async () => {
    const form = await publishForm(await server.createSeller(), {
      title: " Tortas\0  🎂 ",
      fields: [{ label: "Size", type: "choice", options: ["S ", "", "M", "S"] }],
    })
    expect(form).toMatchObject({ title: "Tortas 🎂", fields: [{ options: ["S", "M"] }] })
  })
})

describe("editing", () => {
  it("keeps the link and the answers of a renamed and moved field", async () => {
    const { seller, form, updateForm } = await setUpForm(1)
    const [name, phone] = form.fields
    const editedForm = await updateForm({ fields: [{ ...phone, label: "WhatsApp" }, name] })
    expect(editedForm).toMatchObject({
      url: form.url,
      fields: [
        { id: phone.id, order: 0 },
        { id: name.id, order: 1 },
      ],
    })
    expect(await getStoredValues(seller, form)).toEqual([toValues(form, VALID_ANSWERS)])
  })

  it("lists a removed field that has answers, also after later edits", async () => {
    const { form, updateForm } = await setUpForm(1)
    const [name, phone] = form.fields
    await updateForm({ fields: [phone] })
    await updateForm({ fields: [phone, { label: "Notes", type: "longtext" }] })
    expect((await updateForm({ title: "Orders" })).removedFields).toEqual([
      { id: name.id, label: "Name", type: "text" },
    ])
  })

  it("forgets a removed field that has no answers", async () => {
    const { form, updateForm } = await setUpForm()
    await submitAnswers(server, form, { Phone: VALID_ANSWERS.Phone })
    expect((await updateForm({ fields: form.fields.slice(1) })).removedFields).toEqual([])
  })

  it("deletes the submissions and the link with the form", async () => {
    const { seller, form } = await setUpForm(2)
    await seller.api.delete(`/forms/${form.id}`).expect(204)
    expect(await server.database.$count(submissions)).toBe(0)
    await server.api.get(`/f/${form.slug}`).expect(404)
  })
})

describe("submissions", () => {
  it("pages newest first, unaffected by a submission that arrives between pages", async () => {
    const { seller, form } = await setUpForm()
    const submitName = (Name: string) => submitAnswers(server, form, { ...VALID_ANSWERS, Name })
    for (const name of ["1", "2", "3", "4"]) await submitName(name)
    const firstPage = await getSubmissionPage(seller, form, { limit: 2 })
    await submitName("5")
    const lastPage = await getSubmissionPage(seller, form, {
      limit: 2,
      cursor: firstPage.nextCursor,
    })
    const names = [...firstPage.submissions, ...lastPage.submissions].map(
      ({ values }) => values[form.fields[0].id],
    )
    expect({ names, nextCursor: lastPage.nextCursor }).toEqual({
      names: ["4", "3", "2", "1"],
      nextCursor: null,
    })
  })

  it("counts the submissions after the last read one as unread", async () => {
    const { seller, form, updateForm } = await setUpForm(3)
    const [, middle, oldest] = (await getSubmissionPage(seller, form)).submissions
    await updateForm({ lastReadSequence: middle.sequence })
    expect(await updateForm({ lastReadSequence: oldest.sequence })).toMatchObject({
      submissionCount: 3,
      unreadCount: 1,
    })
  })

  it("deletes one submission", async () => {
    const { seller, form } = await setUpForm(2)
    const [newest, oldest] = (await getSubmissionPage(seller, form)).submissions
    await seller.api.delete(`/forms/${form.id}/submissions/${newest.id}`).expect(204)
    expect(await getSubmissionPage(seller, form)).toMatchObject({
      submissionCount: 1,
      submissions: [oldest],
    })
  })

  it("refuses to delete another seller's submission through an own form", async () => {
    const [owner, other] = [await setUpForm(1), await setUpForm()]
    const [{ id }] = (await getSubmissionPage(owner.seller, owner.form)).submissions
    expectError(
      await other.seller.api.delete(`/forms/${other.form.id}/submissions/${id}`),
      404,
      "not_found",
    )
  })
})
