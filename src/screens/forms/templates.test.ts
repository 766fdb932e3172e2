import { getAnswerFormat } from "@domain/formAnswers"
import { findFormIssues } from "@domain/formIssues"
import { LANGUAGES } from "@domain/languages"
import { changeLanguage } from "i18next"
import { createAnswerColumns } from "@/lib/submissionTable"
import { createFormDraft, createTemplateContent, listComunaOptions } from "./templates"

describe.each(LANGUAGES)("in %s", (language) => {
  beforeAll(() => changeLanguage(language))

  it.each(["delivery", "courier"] as const)(
    "the %s template can be published unchanged",
    (name) => {
      expect(findFormIssues(createFormDraft(createTemplateContent(name)).content)).toEqual([])
    },
  )

  it("every courier field becomes a column with its role", () => {
    const columns = createAnswerColumns({ ...createTemplateContent("courier"), removedFields: [] })
    expect(columns.map(({ role }) => role)).toEqual([
      "name",
      "rut",
      "phone",
      "email",
      "address",
      "district",
      "notes",
    ])
  })

  it("the courier template checks the RUT and the e-mail address", () => {
    expect(createTemplateContent("courier").fields.map(getAnswerFormat)).toEqual(
      expect.arrayContaining(["rut", "email"]),
    )
  })
})

it("lists the comunas in Spanish alphabetical order", () => {
  const expectedOrder = [
    "Algarrobo",
    "Los Álamos",
    "Los Andes",
    "Nueva Imperial",
    "Ñuñoa",
    "Olivar",
  ]
  expect(listComunaOptions().filter((name) => expectedOrder.includes(name))).toEqual(expectedOrder)
})
