import { ABBREVIATIONS, COMUNA_NAMES, COMUNA_SPELLINGS } from "../../domain/comunas.ts"
import { getWords } from "./normalization.ts"

/** A comuna's share of the population is close to SHARE_FACTOR / (rank + RANK_OFFSET). */
const SHARE_FACTOR = 0.28
const RANK_OFFSET = 10
const ALIAS_PRIOR_RATIO = 0.15

const ABBREVIATIONS_BY_WORD = new Map([...ABBREVIATIONS].map(([short, word]) => [word, short]))

/** Every folded way to write a comuna, with its official name and prior probability. */
export const DISTRICT_SPELLINGS = COMUNA_SPELLINGS.flatMap(({ spelling, name }) => {
  const share = SHARE_FACTOR / (COMUNA_NAMES.indexOf(name) + RANK_OFFSET)
  const prior = spelling === name ? share : share * ALIAS_PRIOR_RATIO
  const words = getWords(spelling)
  const full = { spelling: words.join(" "), name, prior }
  const abbreviated = words.map((word) => ABBREVIATIONS_BY_WORD.get(word) ?? word).join(" ")
  if (abbreviated === full.spelling) return [full]
  return [full, { spelling: abbreviated, name, prior: prior * ALIAS_PRIOR_RATIO }]
})
