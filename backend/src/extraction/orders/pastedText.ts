import { sumBy } from "es-toolkit"
import { foldText } from "../../domain/text.ts"
import { createLineFromText } from "../textLine.ts"
import { decodeOrders } from "./assembly/entries.ts"
import { splitOrders } from "./assembly/splitOrders.ts"
import { removeBankDetails } from "./chat/bankDetails.ts"
import { hasOrderDetails, readMessages } from "./chat/conversation.ts"
import { parseTranscript, type Message } from "./chat/transcript.ts"
import { findSegments } from "./tagging/segments.ts"
import type { Order, TextRun } from "./types.ts"

/** Direction marks and zero-width characters, which WhatsApp puts around names and numbers. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu
const SELLER_PHRASES =
  /\b(?:[ts]us? (?:datos|direccion|nombre|pedido|compra|comuna|telefono|numero)|datos (?:de|para) (?:la )?transf|cuenta (?:rut|vista|corriente)|(?:el )?total (?:es|seria|son)|serian \$|(?:nos|me) quedan?|tenemos|despachamos|enviamos|hacemos|anotad[oa]|agendad[oa]|(?:a|para|en|de) que (?:nombre|direccion|comuna)|cuant[oa]s (?:quieres?|necesitas?))/g
const CUSTOMER_PHRASES =
  /\b(?:quiero|quisiera|necesito|encargar|me gustaria|vivo en|mi (?:direccion|nombre)|tienen|cuanto (?:sale|vale|cuesta|es)|transferi\b)/g

function getTextRuns(text: string): TextRun[] {
  const lines = text.split("\n")
  const isBlank = (line = "") => !/[\p{L}\d]/u.test(line)
  const runs = lines.flatMap((line, index): TextRun[] =>
    isBlank(line)
      ? []
      : [
          {
            line: createLineFromText(line),
            boundary: isBlank(lines[index - 1]) ? "block" : "line",
          },
        ],
  )
  return removeBankDetails(runs)
}

function isSeller(texts: readonly string[]): boolean {
  const countMatches = (pattern: RegExp) =>
    sumBy(texts, (text) => foldText(text).match(pattern)?.length ?? 0)
  return countMatches(SELLER_PHRASES) > countMatches(CUSTOMER_PHRASES)
}

/** Copied messages do not say which side sent them, so the seller is recognized by their wording. */
function readTranscript(messages: readonly Message[]): Order[] {
  const textsBySender = new Map(messages.map(({ sender }) => [sender, [] as string[]]))
  for (const { sender, text } of messages) textsBySender.get(sender)?.push(text)
  const participants = [...textsBySender].map(([sender, texts]) => ({
    isSeller: isSeller(texts),
    orders: readMessages(
      getTextRuns(texts.join("\n\n")),
      sender ? createLineFromText(sender) : undefined,
      null,
    ),
  }))
  const customers = participants.filter((participant) => !participant.isSeller)
  const orders = (customers.length > 0 ? customers : participants).flatMap(
    (participant) => participant.orders,
  )
  return orders.some(hasOrderDetails) ? orders.filter(hasOrderDetails) : orders
}

export function readPastedText(pastedText: string): Order[] {
  const text = pastedText
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/\p{Zs}+/gu, " ")
    .replace(/[\u2010\u2011]/g, "-")
  const messages = parseTranscript(text)
  if (messages) return readTranscript(messages)
  return decodeOrders(splitOrders(findSegments(getTextRuns(text), "text"), "text"), null)
}
