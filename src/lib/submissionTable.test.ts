import type { FieldType } from "@domain/forms"
import { getCellText } from "./columnRoles"
import {
  createAnswerColumns,
  createSubmissionGrid,
  createSubmissionTable,
  truncateToTableLimits,
} from "./submissionTable"

const NOW = new Date(2027, 2, 12, 15, 30)

function createField(label: string, type: FieldType = "text") {
  return { id: label, label, type }
}

function createForm(fields = [createField("Nombre")], removedFields: typeof fields = []) {
  return { title: "Pedidos", fields, removedFields }
}

function createSubmission(values: Record<string, string>, id = "s1", date = NOW) {
  return { id, values, submittedAt: date.toISOString() }
}

it.each<[string, FieldType, string | undefined, string]>([
  ["Nombre y apellido", "text", "name", "text"],
  ["¿Dónde te llamamos?", "phone", "phone", "phone"],
  ["Dirección de entrega", "longtext", "address", "address"],
  ["Comuna", "choice", "district", "district"],
  ["Cantidad", "number", "quantity", "number"],
  ["Número de calle", "number", undefined, "number"],
  ["¿Avisamos por WhatsApp?", "choice", undefined, "text"],
])("gives %j of type %s the role %s and the kind %s", (label, type, role, kind) => {
  expect(createAnswerColumns(createForm([createField(label, type)]))).toMatchObject([
    { role, kind },
  ])
})

it("gives the phone role to the first phone field only", () => {
  const fields = [
    createField("Modelo de celular"),
    createField("Contacto", "phone"),
    createField("Otro contacto", "phone"),
  ]
  expect(createAnswerColumns(createForm(fields)).map(({ role }) => role)).toEqual([
    undefined,
    "phone",
    undefined,
  ])
})

it("exports the answers to a removed field after the current ones", () => {
  const form = createForm([createField("Nombre")], [createField("Talla")])
  const { columns, rows } = createSubmissionTable(form, [
    createSubmission({ Talla: "M", Nombre: "Ana" }),
  ])
  expect(columns.map((column) => [column.name, getCellText(rows[0], column)])).toEqual([
    ["Nombre", "Ana"],
    ["Talla (removed)", "M"],
    ["Sent", "12/03/2027 15:30"],
  ])
})

it.each([
  ["Now", new Date(2027, 2, 12, 15, 29, 30)],
  ["9:41", new Date(2027, 2, 12, 9, 41)],
  ["Thu", new Date(2027, 2, 11, 23, 0)],
  ["5 Mar", new Date(2027, 2, 5, 18, 0)],
])("shows the time %s in the grid's first column", (expectedText, date) => {
  const { columns, rows } = createSubmissionGrid(
    createForm(),
    [createSubmission({}, "s1", date)],
    NOW.getTime(),
  )
  expect(getCellText(rows[0], columns[0])).toBe(expectedText)
})

describe("truncateToTableLimits", () => {
  function createContent(rowCount: number) {
    return createSubmissionTable(
      createForm(),
      Array.from({ length: rowCount }, (_, index) => createSubmission({}, `s${index}`)),
    )
  }

  it("returns a table at the row limit unchanged", () => {
    const content = createContent(10_000)
    expect(truncateToTableLimits(content)).toBe(content)
  })

  it("keeps the newest rows", () => {
    const { rows } = truncateToTableLimits(createContent(10_001))
    expect([rows.length, rows[0].id]).toEqual([10_000, "s1"])
  })

  it("keeps all 50 fields of a form and drops the time", () => {
    const fields = Array.from({ length: 50 }, (_, index) => createField(`Field ${index}`))
    const { columns } = truncateToTableLimits(createSubmissionTable(createForm(fields), []))
    expect(columns.map(({ name }) => name)).toEqual(fields.map(({ label }) => label))
  })
})
