import { isValidEmail, normalizeEmail } from "./credentials.ts"
import {
  normalizeLine,
  normalizeParagraphs,
  type Answers,
  type FieldType,
  type FormField,
} from "./forms.ts"
import { MAX_CELL_LENGTH } from "./limits.ts"
import { cleanPhone } from "./phone.ts"
import { cleanRut } from "./rut.ts"
import { foldText } from "./text.ts"

/** Whole labels only: "RUT o pasaporte" and "Sucursal de correo" take any text. */
const RUT_LABEL_PATTERN = /^(tu |your )?rut:?$/
const EMAIL_LABEL_PATTERN = /^(tu |your )?((e-?)?mail( address)?|correo( electronico)?):?$/
/** Either decimal mark, and thousands grouped by dots, commas or spaces. */
const NUMBER_PATTERN = /^[+-]?(\d+|\d*[.,]\d+|\d{1,3}([., ])\d{3}(\2\d{3})*((?!\2)[.,]\d+)?)$/

export type AnswerFormat = FieldType | "rut" | "email"
type CheckedFormat = Exclude<AnswerFormat, "text" | "longtext">
export type AnswerError = "required" | "tooLong" | CheckedFormat

type Cleaner = (text: string, field: FormField) => { value: string; isValid: boolean }

const CLEANERS: Record<CheckedFormat, Cleaner> = {
  phone: cleanPhone,
  rut: cleanRut,
  email: (text) => ({ value: normalizeEmail(text), isValid: isValidEmail(text) }),
  choice: (text, { options }) => ({ value: text, isValid: options.includes(text) }),
  // The separators stay as typed, since "1.500" is a different number in each language.
  number(text) {
    const value = text.replace(/^\$ ?/, "")
    return { value, isValid: NUMBER_PATTERN.test(value) }
  },
}

/** Returns the field's type, refined for a text field that asks for a RUT or an e-mail address. */
export function getAnswerFormat({ type, label }: Pick<FormField, "type" | "label">): AnswerFormat {
  if (type !== "text") return type
  const foldedLabel = foldText(label)
  if (RUT_LABEL_PATTERN.test(foldedLabel)) return "rut"
  return EMAIL_LABEL_PATTERN.test(foldedLabel) ? "email" : "text"
}

function cleanAnswer(field: FormField, input: string): { value?: string; error?: AnswerError } {
  const format = getAnswerFormat(field)
  const text = format === "longtext" ? normalizeParagraphs(input) : normalizeLine(input)
  if (!text) return field.required ? { error: format === "choice" ? "choice" : "required" } : {}
  if (text.length > MAX_CELL_LENGTH) return { error: "tooLong" }
  if (format === "text" || format === "longtext") return { value: text }
  const { value, isValid } = CLEANERS[format](text, field)
  return isValid ? { value } : { error: format }
}

/** Returns the cleaned, non-empty answers and the errors, both by field id. */
export function cleanAnswers(fields: FormField[], input: Answers) {
  const answers: Answers = {}
  const errors: Record<string, AnswerError> = {}
  for (const field of fields) {
    const { value, error } = cleanAnswer(field, input[field.id] ?? "")
    if (value) answers[field.id] = value
    if (error) errors[field.id] = error
  }
  return { answers, errors }
}
