import { describe, expect, it } from "vitest"
import {
  createBrowser,
  getStoredValues,
  openFormPage,
  publishForm,
  submitAnswers,
  toValues,
  VALID_ANSWERS,
} from "../../test/formRequests.ts"
import { setUpTestServer } from "../../test/testServer.ts"
import { COMUNA_NAMES } from "../domain/comunas.ts"
import type { CreateFormBody } from "../schemas/forms.schemas.ts"

const server = setUpTestServer()
const MARKUP = `"></textarea><b onclick='x'><%= 1 %>&amp;`

async function setUpForm(overrides?: Partial<CreateFormBody>) {
  const seller = await server.createSeller()
  const form = await publishForm(seller, overrides)
  return { seller, form, path: `/f/${form.slug}` }
}

describe("the page", () => {
  it("is in the seller's language, whatever the browser's", async () => {
    const { slug } = await publishForm(await server.createSeller({ language: "es" }))
    const { text } = await server.api.get(`/f/${slug}`).set("Accept-Language", "en").expect(200)
    expect(text).toMatch(/<html lang="es">.*>Enviar</s)
  })

  it("names the shop as the recipient and omits the seller's e-mail address", async () => {
    const { seller, path } = await setUpForm({ shopName: "Dulces Anita" })
    const { text } = await server.api.get(path)
    expect(text).toContain("Your answers go only to Dulces Anita.")
    expect(text).not.toContain(seller.user.email)
  })

  it("is under 50 KB with 50 fields and every comuna", async () => {
    const textFields = Array.from({ length: 49 }, (_, index) => ({
      label: `Question ${index}`,
      type: "text" as const,
    }))
    const { path } = await setUpForm({
      fields: [...textFields, { label: "Comuna", type: "choice", options: [...COMUNA_NAMES] }],
    })
    expect(Buffer.byteLength((await server.api.get(path).expect(200)).text)).toBeLessThan(50_000)
  })

  it.each([
    ["Nombre", "text", 'autocomplete="name"'],
    ["Dirección", "text", 'autocomplete="street-address"'],
    ["Correo", "text", 'type="email" autocomplete="email"'],
    ["WhatsApp", "phone", 'type="tel" autocomplete="tel"'],
    ["Kilos", "number", 'inputmode="decimal"'],
  ] as const)("sets the keyboard and autofill of %s", async (label, type, expectedAttributes) => {
    const { path } = await setUpForm({ fields: [{ label, type }] })
    expect((await server.api.get(path)).text).toContain(expectedAttributes)
  })

  it("has link-preview tags with an image that it serves", async () => {
    const { path } = await setUpForm()
    const { text } = await server.api.get(path)
    expect(text).toContain('<meta property="og:title" content="Delivery details">')
    expect(text).toContain('<meta property="og:image" content="https://anotao.test/f/preview.png">')
    await server.api.get("/f/preview.png").expect(200).expect("Content-Type", "image/png")
  })

  it("requires no HTTPS when it is served over HTTP", async () => {
    const { headers } = await server.api.get((await setUpForm()).path)
    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests")
    expect(headers["set-cookie"][0]).not.toContain("Secure")
  })

  it("escapes the seller's and the customer's text", async () => {
    const { form } = await setUpForm({
      title: MARKUP,
      intro: MARKUP,
      shopName: MARKUP,
      fields: [
        { label: MARKUP, type: "phone" },
        { label: "Notes", type: "longtext" },
        { label: "Radios", type: "choice", options: [MARKUP] },
        { label: "Select", type: "choice", options: [MARKUP, ...COMUNA_NAMES] },
      ],
    })
    const { text, status } = await submitAnswers(server, form, { [MARKUP]: MARKUP, Notes: MARKUP })
    const thanksPage = await server.api.get(`/f/${form.slug}/thanks`).expect(200)
    expect(status).toBe(422)
    expect(text + thanksPage.text).not.toContain("<b ")
  })

  it.each(["", "abcdefghjk", "short", "%00", "%E0%A4", "%F0%9F%98%80", "abcdefghjk/other"])(
    "explains the unknown link /f/%s in the browser's language",
    async (slug) => {
      const { text } = await server.api
        .get(`/f/${slug}`)
        .set("Accept-Language", "es-CL")
        .expect(404)
      expect(text).toContain("No encontramos este formulario")
    },
  )
})

describe("a submission", () => {
  it("is stored cleaned and leads to the thank-you page", async () => {
    const { seller, form } = await setUpForm()
    const { headers } = await submitAnswers(server, form, {
      Name: " Ana  Rojas",
      Phone: "9-12345678",
    })
    expect((await server.api.get(headers.location)).text).toContain("Thank you!")
    expect(await getStoredValues(seller, form)).toEqual([toValues(form, VALID_ANSWERS)])
  })

  it("returns with its error and what was typed", async () => {
    const { seller, form } = await setUpForm()
    const { text } = await submitAnswers(server, form, { Name: "Ana", Phone: "1234" })
    expect(text).toMatch(/value="Ana".*aria-invalid="true".*value="1234".*Enter one phone number/s)
    expect(await getStoredValues(seller, form)).toEqual([])
  })

  it("needs one answer when no field is required", async () => {
    const { form } = await setUpForm({ fields: [{ label: "Name", type: "text" }] })
    expect((await submitAnswers(server, form, {})).text).toContain("Fill in at least one field.")
  })

  it.each([
    ["Ana\0 Rojas", "Ana Rojas"],
    ["Ñandú 👩🏽‍🍳", "Ñandú 👩🏽‍🍳"],
    [MARKUP, MARKUP],
    ["=1+1 \\u0000", "=1+1 \\u0000"],
  ])("stores the text %j", async (text, expectedText) => {
    const { seller, form } = await setUpForm()
    await submitAnswers(server, form, { ...VALID_ANSWERS, Name: text })
    expect(await getStoredValues(seller, form)).toMatchObject([
      toValues(form, { Name: expectedText }),
    ])
  })

  it.each([
    ["json", '{"Phone":1}'],
    ["form", "pageToken=%00&pageToken=%E0&__proto__=1"],
  ])("treats an unexpected %s body as unanswered", async (type, body) => {
    await server.api
      .post((await setUpForm()).path)
      .type(type)
      .send(body)
      .expect(422)
  })

  it("gets a page when its body exceeds the size limit", async () => {
    const { form } = await setUpForm()
    expect(await submitAnswers(server, form, { Name: "a".repeat(1_100_000) })).toMatchObject({
      status: 413,
      type: "text/html",
    })
  })

  it("is refused when the form was paused after its page loaded", async () => {
    const { seller, form } = await setUpForm()
    const submitPage = await openFormPage(createBrowser(server), form)
    await seller.api.patch(`/forms/${form.id}`).send({ status: "paused" })
    expect((await submitPage().expect(403)).text).toContain("This form is not accepting responses.")
    expect(await getStoredValues(seller, form)).toEqual([])
  })
})
