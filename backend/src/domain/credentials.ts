const MAX_EMAIL_LENGTH = 254
export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10
export const MIN_PASSWORD_LENGTH = 8
/** bcrypt ignores every byte after the 72nd. */
export const MAX_PASSWORD_BYTES = 72

const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\d][\p{L}\d-]*\.)+[a-z]{2,}$/u
const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`)

type PasswordError = "too_short" | "too_long"

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase().normalize("NFC")
}

export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email)
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail)
}

/** Accepts a code as pasted or typed in groups: "123 456", "123-456". */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, "")
}

export function isValidCode(code: string): boolean {
  return CODE_PATTERN.test(normalizeCode(code))
}

/** Keyboards differ in whether they emit "ñ" as one code point or two. */
export function normalizePassword(password: string): string {
  return password.normalize("NFC")
}

export function findPasswordError(password: string): PasswordError | undefined {
  const normalizedPassword = normalizePassword(password)
  if (normalizedPassword.length < MIN_PASSWORD_LENGTH) return "too_short"
  if (new TextEncoder().encode(normalizedPassword).length > MAX_PASSWORD_BYTES) return "too_long"
  return undefined
}
