const RUT_SEPARATORS = /[\s.,\u2010-\u2015-]/g
const RUT_PATTERN = /^0?([1-9]\d{6,7})([\dK])$/
const CHECK_DIGITS = "0K987654321"

/** Returns the modulo-11 check digit ("0" to "9" or "K") of the digits in `body`. */
export function getRutCheckDigit(body: string): string {
  const weightedSum = body
    .split("")
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (2 + (index % 6)), 0)
  return CHECK_DIGITS[weightedSum % CHECK_DIGITS.length]
}

/**
 * Formats a RUT as `12345678-5`. When `text` is malformed or its check digit is wrong, `value` is
 * `text` as written, trimmed.
 */
export function cleanRut(text: string): { value: string; isValid: boolean } {
  const match = RUT_PATTERN.exec(text.replace(RUT_SEPARATORS, "").toUpperCase())
  if (!match || getRutCheckDigit(match[1]) !== match[2])
    return { value: text.trim(), isValid: false }
  return { value: `${match[1]}-${match[2]}`, isValid: true }
}
