import { foldText } from "./text.ts"

export interface ProductItem {
  quantity: number
  description: string
}

interface QuantityMatch {
  quantity: number
  wordCount: number
}

const DOZEN = 12
const NUMBER_WORDS = new Map<string, number>([
  ...`uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis
    diecisiete dieciocho diecinueve veinte`
    .split(/\s+/)
    .map((word, index) => [word, index + 1] as const),
  ..."one two three four five six seven eight nine ten eleven twelve"
    .split(" ")
    .map((word, index) => [word, index + 1] as const),
  ...Object.entries({ un: 1, una: 1, veinticuatro: 24, veinticinco: 25, treinta: 30 }),
  ...Object.entries({ cuarenta: 40, cincuenta: 50, cien: 100 }),
])
const NUMERAL = /^\(?[x×*]?(\d{1,3})(?:[x×]|u|un|uds?)?\.?\)?$/
const MARKED_NUMERAL = /^(?:\(?[x×*]\d{1,3}\)?|\(\d{1,3}\)|\d{1,3}(?:[x×]|u|un|uds?)\.?)$/
const MULTIPLIER = /^(?:[x×*=:–-]|cant\.?:?|cantidad:?)$/
const UNIT_WORD = /^(?:u|un|uds?|und|unds|unid|unids|unidad|unidades|units?|pcs)\.?\)?$/
const DOZEN_WORD = /^(?:docenas?|doc\.?|dozen)$/
/** A number before one of these is a size ("500 gr de té"), not a count. */
const MEASURE_WORD = /^(?:g|grs?|gramos|ml|cc|cms?|mm|oz|personas|anos|meses|plazas?|pulgadas)\.?$/
/** A comma separates items unless it is a decimal comma. */
const ITEM_SEPARATOR = /[;\n]|,(?!\d)|(?<!\d),|\s[+/]\s/
const CONJUNCTIONS = new Set(["y", "e", "mas", "and"])
const BULLET = /^[-–•*·]+\s*/

function parseNumber(word = ""): number | undefined {
  const numeral = NUMERAL.exec(word)
  return numeral ? Number(numeral[1]) || undefined : NUMBER_WORDS.get(word)
}

function matchCount([first, second = ""]: string[]): QuantityMatch | undefined {
  if (DOZEN_WORD.test(first)) return { quantity: DOZEN, wordCount: 1 }
  const count = parseNumber(first)
  if (DOZEN_WORD.test(second)) {
    const dozenCount = /^(?:media|1\/2|½|half)$/.test(first) ? 0.5 : count
    return dozenCount ? { quantity: dozenCount * DOZEN, wordCount: 2 } : undefined
  }
  return count && !MEASURE_WORD.test(second) ? { quantity: count, wordCount: 1 } : undefined
}

/** Matches "2", "2x", "2 x", "dos", "2 unidades de" or "media docena de" at the start of the folded `words`. */
export function matchLeadingQuantity(words: string[]): QuantityMatch | undefined {
  const match = matchCount(words)
  if (!match) return undefined
  let { wordCount } = match
  const nextWord = words[wordCount] ?? ""
  if (MULTIPLIER.test(nextWord) || UNIT_WORD.test(nextWord)) wordCount++
  const hasUnit = wordCount > 1 || DOZEN_WORD.test(words[0])
  if (hasUnit && words[wordCount] === "de") wordCount++
  return { quantity: match.quantity, wordCount }
}

/** Matches "x2", "x 2", "(2)" or "2 unidades" at the end of the folded `words`. A bare number is a size. */
export function matchTrailingQuantity(words: string[]): QuantityMatch | undefined {
  const [last = "", previous = "", beforePrevious = ""] = words.slice(-3).reverse()
  const hasUnit = UNIT_WORD.test(last)
  const quantity = parseNumber(hasUnit ? previous : last)
  if (!quantity) return undefined
  if (hasUnit) return { quantity, wordCount: MULTIPLIER.test(beforePrevious) ? 3 : 2 }
  if (MULTIPLIER.test(previous) && !/^\d+$/.test(beforePrevious)) return { quantity, wordCount: 2 }
  return MARKED_NUMERAL.test(last) ? { quantity, wordCount: 1 } : undefined
}

function parseItem(words: string[]): ProductItem {
  const folded = words.map(foldText)
  const leading = matchLeadingQuantity(folded)
  if (leading && leading.wordCount < words.length) {
    return { quantity: leading.quantity, description: words.slice(leading.wordCount).join(" ") }
  }
  const trailing = matchTrailingQuantity(folded)
  if (trailing && trailing.wordCount < words.length) {
    return {
      quantity: trailing.quantity,
      description: words.slice(0, -trailing.wordCount).join(" "),
    }
  }
  return { quantity: 1, description: words.join(" ") }
}

/** Splits at "y" only beside a quantity, so that "jamón y queso" stays one description. */
function splitAtConjunctions(words: string[]): string[][] {
  const folded = words.map(foldText)
  const groups: string[][] = [[]]
  words.forEach((word, index) => {
    const isSeparator =
      CONJUNCTIONS.has(folded[index]) &&
      (matchLeadingQuantity(folded.slice(index + 1, index + 3)) ??
        matchTrailingQuantity(folded.slice(Math.max(0, index - 3), index)))
    if (isSeparator) groups.push([])
    else groups[groups.length - 1].push(word)
  })
  return groups
}

/** Parses a product list such as "2 poleras, gorro x3". An item without a quantity counts as 1. */
export function parseProductItems(text: string): ProductItem[] {
  return text
    .split(ITEM_SEPARATOR)
    .flatMap((part) => splitAtConjunctions(part.trim().replace(BULLET, "").match(/\S+/g) ?? []))
    .filter((words) => words.length > 0)
    .map(parseItem)
}
