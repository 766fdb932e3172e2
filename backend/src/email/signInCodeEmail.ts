import { CODE_LIFETIME_MINUTES } from "../domain/credentials.ts"
import type { SignInCodeMessage } from "./mailer.ts"

const TEXTS = {
  en: {
    subject: "is your Anotao code",
    heading: "Your sign-in code",
    instruction: `Type it in the Anotao app. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
    warning: "Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.",
  },
  es: {
    subject: "es tu código de Anotao",
    heading: "Tu código para ingresar",
    instruction: `Escríbelo en la app de Anotao. Sirve una sola vez y vence en ${CODE_LIFETIME_MINUTES} minutos.`,
    warning: "No lo compartas con nadie. Si no lo pediste, puedes ignorar este correo.",
  },
}

// Tables and inline styles are the only layout that every mail client renders.
function renderHtml({ code, language }: SignInCodeMessage): string {
  const { heading, instruction, warning } = TEXTS[language]
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#fcf8f3">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:440px;text-align:center;color:#1f1a14;font:16px/1.5 Inter,Roboto,Helvetica,Arial,sans-serif">
    <tr>
      <td style="padding:18px;border-radius:16px 16px 0 0;background:#f9e1b9;color:#27408b;font-size:26px;font-weight:700;font-style:italic">Anotao</td>
    </tr>
    <tr>
      <td style="padding:28px 24px;border-radius:0 0 16px 16px;background:#ffffff">
        <h1 style="margin:0;font-size:22px">${heading}</h1>
        <p style="margin:20px 0;padding:12px 0 12px 8px;border-radius:12px;background:#fbeed9;color:#9c5215;font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
        <p style="margin:0">${instruction}</p>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;color:#6b6257;font-size:13px">${warning}</td>
    </tr>
  </table>
</body>
</html>`
}

export function renderSignInCodeEmail(message: SignInCodeMessage) {
  const { subject, heading, instruction, warning } = TEXTS[message.language]
  return {
    subject: `${message.code} ${subject}`,
    text: `${heading}: ${message.code}\n\n${instruction}\n\n${warning}\n`,
    html: renderHtml(message),
  }
}
