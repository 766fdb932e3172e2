export interface Message {
  sender: string
  text: string
}

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`
const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`
const STAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`
/** "[12/03, 10:15] Ana: " as copied from a chat, or "12/03/26, 10:15 - Ana: " as exported. */
const MESSAGE_PREFIX = new RegExp(
  String.raw`^(?:\[${STAMP}\] ?|${DATE},? ${TIME} - )(?:([^:]{1,60}):(?: |$))?`,
  "i",
)
const SYSTEM_TEXT =
  /<[^<>@]{1,60}>|^(?:imagen|audio|video|sticker|gif|documento|image|document) omit\w+$/gi

/**
 * Splits text copied or exported from WhatsApp into messages. Text before the first prefix has the
 * sender "". Returns undefined when `text` names no sender.
 */
export function parseTranscript(text: string): Message[] | undefined {
  const messages = [{ sender: "", lines: [] as string[] }]
  for (const line of text.split("\n")) {
    const prefix = MESSAGE_PREFIX.exec(line.trimStart())
    if (!prefix) messages[messages.length - 1].lines.push(line)
    else
      messages.push({
        sender: prefix[1]?.trim() ?? "",
        lines: [line.trimStart().slice(prefix[0].length)],
      })
  }
  if (messages.every(({ sender }) => sender === "")) return undefined
  return messages
    .map(({ sender, lines }) => ({
      sender,
      text: lines.join("\n").replace(SYSTEM_TEXT, "").trim(),
    }))
    .filter((message) => message.text !== "")
}
