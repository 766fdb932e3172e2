import { createTransport } from "nodemailer"
import type { ApiConfig } from "../config.ts"
import type { Mailer } from "./mailer.ts"
import { renderSignInCodeEmail } from "./signInCodeEmail.ts"

/** Short enough that a silent mail server is reported within the app's 15 s request timeout. */
const SMTP_TIMEOUT_MS = 6_000

interface SmtpError {
  code?: string
  command?: string
  responseCode?: number
}

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<ApiConfig, "SMTP_URL" | "MAIL_FROM">): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async sendSignInCode(message) {
      const mail = { from: MAIL_FROM, to: message.email, ...renderSignInCodeEmail(message) }
      await transport.sendMail(mail).catch(({ code, command, responseCode }: SmtpError) => {
        // The original message is dropped, because a mail server's reply can quote the recipient.
        throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`)
      })
    },
  }
}
