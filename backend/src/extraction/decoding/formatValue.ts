import { findComuna } from "../../domain/comunas.ts"
import { cleanPhone } from "../../domain/phone.ts"
import { cleanRut } from "../../domain/rut.ts"
import type { FieldKind, FlagReason } from "../types.ts"

const EMAIL_PATTERN = /^[\w.+-]+@[\w-]+(\.[\w-]+)+$/

interface FormattedValue {
  text: string
  /** Set when the text is not a valid value, and is therefore kept as written. */
  flagReason?: FlagReason
}

/** The canonical form of `text` as a value of `kind`. */
export function formatValue(text: string, kind: FieldKind): FormattedValue {
  const validate = (result: { value: string; isValid: boolean }, flagReason: FlagReason) =>
    result.isValid ? { text: result.value } : { text, flagReason }
  switch (kind) {
    case "phone":
      return validate(cleanPhone(text), "invalidPhone")
    case "rut":
      return validate(cleanRut(text), "invalidRut")
    case "district": {
      const name = findComuna(text)
      return name ? { text: name } : { text, flagReason: "unknownDistrict" }
    }
    case "email": {
      const value = text.replaceAll(" ", "")
      return validate({ value, isValid: EMAIL_PATTERN.test(value) }, "unclearText")
    }
    default:
      return { text }
  }
}
