export const FIELD_TYPES = ["text", "phone", "longtext", "number", "choice"] as const
export const FORM_STATUSES = ["active", "paused"] as const

export type FieldType = (typeof FIELD_TYPES)[number]
export type FormStatus = (typeof FORM_STATUSES)[number]

/** A choice field with more options is a drop-down list. */
export const MAX_RADIO_OPTIONS = 6
export const MAX_SUBMISSION_PAGE_SIZE = 2_000

export interface FormField {
  id: string
  label: string
  type: FieldType
  required: boolean
  /** Empty unless `type` is "choice". */
  options: string[]
}

/** A field that left its form while submissions still held answers to it. */
export type RemovedField = Pick<FormField, "id" | "label" | "type">

/** The part of a form that the seller writes. */
export interface FormContent {
  title: string
  intro: string
  /** Names the recipient of the answers on the public page. May be empty. */
  shopName: string
  fields: FormField[]
}

/** Answer text by field id. A missing key is an unanswered field. */
export type Answers = Record<string, string>

export function normalizeLine(text: string): string {
  return text.replace(/\s+/g, " ").trim()
}

export function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim()
}

/** Drops blank and repeated options. */
export function normalizeOptions(options: string[]): string[] {
  return Array.from(new Set(options.map(normalizeLine).filter(Boolean)))
}

export function normalizeFormContent({ title, intro, shopName, fields }: FormContent): FormContent {
  return {
    title: normalizeLine(title),
    intro: normalizeParagraphs(intro),
    shopName: normalizeLine(shopName),
    fields: fields.map(({ id, label, type, required, options }) => ({
      id,
      label: normalizeLine(label),
      type,
      required,
      options: type === "choice" ? normalizeOptions(options) : [],
    })),
  }
}
