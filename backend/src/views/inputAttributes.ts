import { getAnswerFormat, type AnswerFormat } from "../domain/formAnswers.ts"
import type { FormField } from "../domain/forms.ts"
import { inferColumnRole } from "../domain/headerRoles.ts"
import type { ColumnRole } from "../domain/tables.ts"

type Attributes = Record<string, string>

const ATTRIBUTES_BY_FORMAT: Partial<Record<AnswerFormat, Attributes>> = {
  phone: { type: "tel", autocomplete: "tel" },
  email: { type: "email", autocomplete: "email" },
  // type="number" discards "1,5" in a browser whose locale has a decimal point.
  number: { inputmode: "decimal" },
  // A numeric keypad has no K.
  rut: { autocapitalize: "characters", spellcheck: "false" },
}

const ATTRIBUTES_BY_ROLE: Partial<Record<ColumnRole, Attributes>> = {
  name: { autocomplete: "name", autocapitalize: "words" },
  address: { autocomplete: "street-address", autocapitalize: "words" },
  district: { autocomplete: "address-level2" },
}

/** Returns the HTML attributes that choose a field's keyboard and autofill. */
export function getInputAttributes(field: FormField): Attributes {
  const role = inferColumnRole(field.label)
  return ATTRIBUTES_BY_FORMAT[getAnswerFormat(field)] ?? (role && ATTRIBUTES_BY_ROLE[role]) ?? {}
}
