import type { Language } from "../domain/languages.ts"

export interface SignInCodeMessage {
  email: string
  code: string
  language: Language
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendSignInCode(message: SignInCodeMessage): Promise<void>
}
