import type { Part } from "../../bench/cases/orders/parts.ts"
import { createPhrase, type OrderContext } from "../../bench/cases/orders/wording.ts"
import type { Random } from "../../bench/cases/random.ts"

/** Characters that the recognizer confuses with each other. */
const CONFUSION_GROUPS = [
  "1lIi|(/",
  "0OoD",
  "5Ss",
  "2Zz",
  "9gqy",
  "6Gb",
  "8B",
  "4Ay",
  "7T1",
  "+t4",
  "aoe",
  "unrv",
  "mn",
  "ce",
  "hbk",
  "tfl",
  "NMH",
  "RPK",
  "UV",
  "EF",
  "JT",
  ",.",
  ":.;i",
  "-.",
]
/** What the language model turns an illegible number into. */
const SHORT_WORDS = [
  "",
  "",
  "a",
  "s",
  "y",
  "el",
  "la",
  "le",
  "te",
  "no",
  "los",
  "son",
  "sur",
  "rio",
]
const LETTERS = [..."aaeeiioouulnrstcdmpbgvfhjyz"]
/** The share of words that are swapped for arbitrary ones, to stand for wording the lists lack. */
const UNSEEN_WORD_RATES: Partial<Record<Part["role"], number>> = {
  filler: 0.06,
  notes: 0.08,
  products: 0.03,
}
const UNSEEN_CUE_RATE = 0.05
const UNSEEN_NAME_RATE = 0.04

function misreadCharacter(character: string, random: Random): string {
  const error = random.float(0, 1)
  if (character === " ") return random.pick(["", "", "", " ", " ", ".", ",", ". "])
  if (error < 0.2) return ""
  if (error < 0.28) return `${character} `
  if (error < 0.34) return character + random.pick([...LETTERS, ".", "."])
  if (error < 0.46)
    return character === character.toLowerCase() ? character.toUpperCase() : character.toLowerCase()
  if (/\d/.test(character) && error < 0.75) return random.digits(1)
  const groups = CONFUSION_GROUPS.filter((group) => group.includes(character))
  return groups.length > 0 && error < 0.9
    ? random.pick([...random.pick(groups)])
    : random.pick(LETTERS)
}

/** Imitates recognition errors in about `errorRate` of the characters, and more in punctuation. */
export function misreadText(text: string, errorRate: number, random: Random): string {
  if (errorRate === 0) return text
  const readAsWord = (digits: string) =>
    random.boolean(errorRate) ? random.pick(SHORT_WORDS) : digits
  return text
    .replace(/(?<![\d -]{3})\b\d{1,4}\b(?![ -]?\d)/g, readAsWord)
    .replace(/[^\t]/g, (character) => {
      if (/[,.:#]/.test(character) && random.boolean(2 * errorRate))
        return random.pick(["", ".", " "])
      return random.boolean(errorRate) ? misreadCharacter(character, random) : character
    })
}

export function substituteUnseenWords({ text, role }: Part, context: OrderContext): string {
  const { random } = context
  const isProperNoun = role === "name" || role === "address"
  const rate = isProperNoun
    ? UNSEEN_NAME_RATE
    : role.startsWith("cue")
      ? UNSEEN_CUE_RATE
      : UNSEEN_WORD_RATES[role]
  if (!rate) return text
  return text.replace(/\p{L}{4,}/gu, (word) => {
    if (!random.boolean(rate)) return word
    const other = random.boolean(0.5)
      ? createPhrase("anyWord", context)
      : context.data.words[random.int(30, 3000)].value
    if (isProperNoun || role === "products" || random.boolean(0.2))
      return word.slice(0, 3) + other.slice(-4)
    return /^\p{Lu}/u.test(word) ? other[0].toUpperCase() + other.slice(1) : other
  })
}
