import { expect, it } from "vitest"
import { findFormIssues } from "./formIssues.ts"
import type { FormContent, FormField } from "./forms.ts"

function createField(label: string, options?: string[]): FormField {
  return {
    id: label,
    label,
    type: options ? "choice" : "text",
    required: false,
    options: options ?? [],
  }
}

function createNames(length: number): string[] {
  return Array.from({ length }, (_, index) => `Name ${index}`)
}

function findIssues(overrides: Partial<FormContent>) {
  return findFormIssues({
    title: "Order",
    intro: "",
    shopName: "",
    fields: [createField("Name")],
    ...overrides,
  })
}

it("accepts a form at the field and option limits", () => {
  const fields = [
    ...createNames(49).map((name) => createField(name)),
    createField("Product", createNames(400)),
  ]
  expect(findIssues({ fields })).toEqual([])
})

it.each<[string, string, Partial<FormContent>]>([
  ["missingTitle", "title", { title: " \n" }],
  ["tooLong", "intro", { intro: "a".repeat(1001) }],
  ["missingFields", "fields", { fields: [] }],
  ["tooManyFields", "fields", { fields: createNames(51).map((name) => createField(name)) }],
  ["missingLabel", "fields.0.label", { fields: [createField(" ")] }],
  [
    "duplicateLabel",
    "fields.1.label",
    { fields: [createField("Dirección"), createField("direccion ")] },
  ],
  ["missingOptions", "fields.0.options", { fields: [createField("Size", ["", " "])] }],
  ["optionTooLong", "fields.0.options", { fields: [createField("Size", ["a".repeat(81)])] }],
  [
    "tooManyOptions",
    "fields.1.options",
    { fields: [createField("Product", createNames(400)), createField("Size", ["S"])] },
  ],
])("reports %s at %s", (code, path, overrides) => {
  expect(findIssues(overrides)).toMatchObject([{ code, path }])
})
