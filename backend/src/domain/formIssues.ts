import { normalizeFormContent, type FormContent, type FormField } from "./forms.ts"
import { MAX_FORM_FIELDS, MAX_FORM_OPTIONS } from "./limits.ts"
import { foldText } from "./text.ts"

const MAX_TITLE_LENGTH = 100
const MAX_INTRO_LENGTH = 1_000
const MAX_SHOP_NAME_LENGTH = 60
const MAX_LABEL_LENGTH = 120
const MAX_OPTION_LENGTH = 80

interface Violation {
  code:
    | "missingTitle"
    | "missingFields"
    | "missingLabel"
    | "missingOptions"
    | "duplicateLabel"
    | "tooLong"
    | "optionTooLong"
    | "tooManyFields"
    | "tooManyOptions"
  limit?: number
}

export interface FormIssue extends Violation {
  path: keyof FormContent | `fields.${number}.${"label" | "options"}`
}

function checkLength(text: string, limit: number): Violation | undefined {
  return text.length > limit ? { code: "tooLong", limit } : undefined
}

function checkFieldCount({ length }: FormField[]): Violation | undefined {
  if (length === 0) return { code: "missingFields" }
  return length > MAX_FORM_FIELDS ? { code: "tooManyFields", limit: MAX_FORM_FIELDS } : undefined
}

function checkLabel({ label }: FormField, precedingFields: FormField[]): Violation | undefined {
  if (!label) return { code: "missingLabel" }
  const foldedLabel = foldText(label)
  const isDuplicate = precedingFields.some((field) => foldText(field.label) === foldedLabel)
  return isDuplicate ? { code: "duplicateLabel" } : checkLength(label, MAX_LABEL_LENGTH)
}

function checkOptions(
  { type, options }: FormField,
  precedingFields: FormField[],
): Violation | undefined {
  if (type !== "choice") return undefined
  if (options.length === 0) return { code: "missingOptions" }
  if (options.some((option) => option.length > MAX_OPTION_LENGTH)) {
    return { code: "optionTooLong", limit: MAX_OPTION_LENGTH }
  }
  const optionCount = precedingFields.reduce(
    (sum, field) => sum + field.options.length,
    options.length,
  )
  return optionCount > MAX_FORM_OPTIONS
    ? { code: "tooManyOptions", limit: MAX_FORM_OPTIONS }
    : undefined
}

/** Returns what keeps `content` from being published: at most one issue per path, in page order. */
export function findFormIssues(content: FormContent): FormIssue[] {
  const { title, intro, shopName, fields } = normalizeFormContent(content)
  const issues: FormIssue[] = []
  const addIssue = (path: FormIssue["path"], violation?: Violation) => {
    if (violation) issues.push({ path, ...violation })
  }
  addIssue("title", title ? checkLength(title, MAX_TITLE_LENGTH) : { code: "missingTitle" })
  addIssue("intro", checkLength(intro, MAX_INTRO_LENGTH))
  addIssue("shopName", checkLength(shopName, MAX_SHOP_NAME_LENGTH))
  addIssue("fields", checkFieldCount(fields))
  fields.slice(0, MAX_FORM_FIELDS).forEach((field, index) => {
    const precedingFields = fields.slice(0, index)
    addIssue(`fields.${index}.label`, checkLabel(field, precedingFields))
    addIssue(`fields.${index}.options`, checkOptions(field, precedingFields))
  })
  return issues
}
