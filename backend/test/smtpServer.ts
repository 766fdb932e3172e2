import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { text } from "node:stream/consumers"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"

export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>

/** A loopback mail server that records each message's recipients and raw source. */
export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; source: string }[] = []
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      })
      acknowledge()
    },
    ...options,
  })
  const listener = server.listen(0, "127.0.0.1")
  await once(listener, "listening")
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode: () => messages.at(-1)?.source.match(/Subject: (\d{6})/)?.[1],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  }
}
