const CHILE_PREFIX = "+56"
/** Nine digits starting with 9, after an optional country code or the former trunk prefix 0. */
const MOBILE_PATTERN = /^(?:\+56|0056|56|0)?(9\d{8})$/
const LANDLINE_PATTERN = /^(?:\+?56)?(?:2[23]|3[2-5]|4[1-5]|5[123578]|6[13457]|7[1235])\d{7}$/
const FOREIGN_PATTERN = /^\+(?!56)[1-9]\d{9,14}$/
/** A RUT such as 22.345.678-9 has the digits of a landline. */
const RUT_PATTERN = /^\d{1,2}\.?\d{3}\.?\d{3}-\d$/

/**
 * Strips everything but digits and a leading "+", and gives a Chilean mobile its +56 prefix.
 * When `text` is not exactly one valid number, `value` is `text` as written, trimmed.
 */
export function cleanPhone(text: string): { value: string; isValid: boolean } {
  const written = text.trim()
  const number = (/^[^\d+]*\+/.test(written) ? "+" : "") + written.replace(/\D/g, "")
  const mobile = MOBILE_PATTERN.exec(number)
  if (mobile) return { value: CHILE_PREFIX + mobile[1], isValid: true }
  const isLandline = LANDLINE_PATTERN.test(number) && !RUT_PATTERN.test(written)
  const isValid = isLandline || FOREIGN_PATTERN.test(number)
  return { value: isValid ? number : written, isValid }
}
