import type { SMTPServerOptions } from "smtp-server"
import { describe, expect, it, onTestFinished } from "vitest"
import { startSmtpServer } from "../../test/smtpServer.ts"
import { renderSignInCodeEmail } from "./signInCodeEmail.ts"
import { createSmtpMailer } from "./smtpMailer.ts"

const message = { email: "ana@tienda.cl", code: "042917", language: "en" } as const

async function setUpMailer(options?: SMTPServerOptions) {
  const smtp = await startSmtpServer(options)
  onTestFinished(smtp.close)
  return {
    smtp,
    mailer: createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: "Anotao <codes@anotao.test>" }),
  }
}

describe("createSmtpMailer", () => {
  it("delivers the code to the address", async () => {
    const { smtp, mailer } = await setUpMailer()
    await mailer.sendSignInCode(message)
    const [{ recipients, source }] = smtp.messages
    expect(recipients).toEqual(["ana@tienda.cl"])
    expect(source).toContain("From: Anotao <codes@anotao.test>")
    expect(source).toContain("Subject: 042917 is your Anotao code")
  })

  it("reports a refusal without quoting the recipient", async () => {
    const { mailer } = await setUpMailer({
      onRcptTo: ({ address }, _session, reply) => reply(new Error(`Unknown mailbox ${address}`)),
    })
    await expect(mailer.sendSignInCode(message)).rejects.toThrow(/^SMTP delivery failed[^@]+550}$/)
  })

  it("times out on a server that never greets", async () => {
    const { mailer } = await setUpMailer({ onConnect: () => {}, closeTimeout: 1 })
    await expect(mailer.sendSignInCode(message)).rejects.toThrow("ETIMEDOUT")
  })
})

describe("renderSignInCodeEmail", () => {
  it.each([
    ["en", "10 minutes"],
    ["es", "10 minutos"],
  ] as const)("states the code and its lifetime in %s, as text and HTML", (language, lifetime) => {
    const { text, html } = renderSignInCodeEmail({ ...message, language })
    for (const body of [text, html]) {
      expect(body).toContain("042917")
      expect(body).toContain(lifetime)
    }
  })
})
