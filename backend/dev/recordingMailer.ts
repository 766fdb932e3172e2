import type { Mailer } from "../src/email/mailer.ts"

export interface RecordingMailer extends Mailer {
  /** Oldest first. */
  listCodes(email: string): string[]
}

/** Prints and records each code in place of mailing it. */
export function createRecordingMailer(): RecordingMailer {
  const codesByEmail = new Map<string, string[]>()
  const listCodes = (email: string) => codesByEmail.get(email) ?? []
  return {
    listCodes,
    async sendSignInCode({ email, code }) {
      codesByEmail.set(email, [...listCodes(email), code])
      console.log(`Sign-in code for ${email}: ${code}`)
    },
  }
}
