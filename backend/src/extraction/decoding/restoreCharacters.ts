import { maxBy, sumBy } from "es-toolkit"
import type { Emission } from "./ctc.ts"
import type { Lattice } from "./lattice.ts"
import { mapTextSymbols } from "./symbolMaps.ts"

/** "WhatsApp" keeps its mixed case only when no regular casing is within this log-likelihood. */
const MAX_CASING_LOSS = 6
/** An unclear diacritic is more likely one that Spanish uses often. */
const RARE_LETTER_SCORE = -4

interface Variant {
  text: string
  logProbability: number
}

/** The characters of the recognizer that fold to the symbol of `emission`, best first. */
function getVariants({ symbols: alphabet, rows }: Lattice, emission: Emission): Variant[] {
  const { symbols, symbolIndexes } = mapTextSymbols(alphabet)
  const frames = rows.slice(emission.frameStart, emission.frameEnd)
  const variants: Variant[] = []
  alphabet.forEach((text, index) => {
    if (symbols[symbolIndexes[index]] !== emission.text) return
    const prior = /[a-záéíóúñ]/i.test(text) ? 0 : RARE_LETTER_SCORE
    variants.push({ text, logProbability: prior + Math.log(sumBy(frames, (row) => row[index])) })
  })
  return variants.sort((first, second) => second.logProbability - first.logProbability)
}

function getLogProbability(word: readonly Variant[]): number {
  return sumBy(word, (variant) => variant.logProbability)
}

function chooseCasing(letters: readonly Variant[][]): Variant[] {
  const applyCasing = (isUpperCase: (index: number) => boolean) =>
    letters.map(
      (variants, index) =>
        variants.find(({ text }) => (text !== text.toLowerCase()) === isUpperCase(index)) ??
        variants[0],
    )
  const asRead = letters.map(([best]) => best)
  const casings = [() => false, () => true, (index: number) => index === 0].map(applyCasing)
  const regular = maxBy(casings, getLogProbability) ?? asRead
  return getLogProbability(asRead) - getLogProbability(regular) < MAX_CASING_LOSS ? regular : asRead
}

/** Gives folded `emissions` the case and accents that the recognizer's `lattice` shows. */
export function restoreCharacters(lattice: Lattice, emissions: readonly Emission[]): Emission[] {
  const text = emissions.map((emission) => emission.text).join("")
  return [...text.matchAll(/\p{L}+|\P{L}/gu)].flatMap((match) => {
    const token = emissions.slice(match.index, match.index + match[0].length)
    const variants = chooseCasing(token.map((emission) => getVariants(lattice, emission)))
    return token.map((emission, index) => ({ ...emission, text: variants[index].text }))
  })
}
