import { cleanPhone } from "@domain/phone"

const NATIONAL_NUMBER = /^\d{9}$/

/** Returns the digits of `phone` with the country code, which a cleaned landline can lack. */
export function getInternationalDigits(phone: string): string | undefined {
  const { value, isValid } = cleanPhone(phone)
  if (!isValid) return undefined
  return NATIONAL_NUMBER.test(value) ? `56${value}` : value.replace("+", "")
}
