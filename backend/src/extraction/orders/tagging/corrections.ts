import { splitAtBoundary } from "../boundaries.ts"
import type { TextSource } from "../types.ts"
import type { TaggedToken } from "./tagTokens.ts"

const APOLOGIES = String.raw`perdon\w*|disculp\w+|equivo\w+|confundi|error|mal|ups|oops|uy|olvida\w*|(?:ah|ay) no|ojo|espera|sorry|wrong`
const RESTATEMENTS = String.raw`corri[jg]\w+|correc\w+|no (?:es|era)|quise decir|digo|en (?:realidad|verdad)|actually`
const CHANGES = String.raw`mejor|prefiero|cambi\w+|en (?:vez|lugar)|al final|que sean?|(?:nuev|otr)[ao] (?:direccion|numero)|ahora (?:es|vivo)|instead|make (?:it|that)`
const CORRECTION_CUE = new RegExp(String.raw`\b(?:${APOLOGIES}|${RESTATEMENTS}|${CHANGES})\b`)

/** "*Maipú" corrects an earlier message; "*Maipú*" is bold text. */
function hasAsterisk(message: readonly TaggedToken[]): boolean {
  const [first, ...rest] = message
  return (
    first.separator.endsWith("*") &&
    !rest.some(({ separator }) => separator.includes("*")) &&
    !message.at(-1)?.nextPunctuation.startsWith("*")
  )
}

/**
 * The tokens of each message that announces a correction, or follows a bare announcement. In pasted
 * text without senders, each line counts as a message.
 */
export function findCorrectionTokens(
  tokens: readonly TaggedToken[],
  source: TextSource,
): Set<TaggedToken> {
  if (source === "page") return new Set()
  let isPending = false
  const messages = splitAtBoundary(tokens, source === "chat" ? "block" : "line").filter(
    (message) => {
      const words = message.filter(({ field }) => !field).map(({ folded }) => folded)
      const hasCue = CORRECTION_CUE.test(words.join(" "))
      const isCorrection = isPending || hasCue || (source === "chat" && hasAsterisk(message))
      isPending = hasCue && words.length === message.length
      return isCorrection
    },
  )
  return new Set(messages.flat())
}
