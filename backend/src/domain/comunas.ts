import { COMUNA_ALIASES } from "./comunaAliases.ts"
import { COMUNA_NAMES } from "./comunaNames.ts"
import { foldText } from "./text.ts"

export { COMUNA_NAMES }

export const ABBREVIATIONS = new Map([
  ["bdo", "bernardo"],
  ["est", "estacion"],
  ["fco", "francisco"],
  ["fdo", "fernando"],
  ["nva", "nueva"],
  ["pta", "punta"],
  ["pte", "puente"],
  ["pto", "puerto"],
  ["qta", "quinta"],
  ["sn", "san"],
  ["sta", "santa"],
  ["stgo", "santiago"],
  ["sto", "santo"],
])
const QUALIFIERS = /^comuna (?:de )?| (?:centro|norte|sur|oriente|poniente)$/g

function getWords(text: string): string[] {
  return foldText(text).match(/[a-z\d]+/g) ?? []
}

/** Returns a lookup key that ignores case, accents, punctuation, spacing and abbreviations. */
export function getComunaKey(text: string): string {
  const words = getWords(text).map((word) => ABBREVIATIONS.get(word) ?? word)
  return words.join(" ").replace(QUALIFIERS, "").replace(/ /g, "")
}

/** Every official name, alias and locality with its official name, most populous comuna first. */
export const COMUNA_SPELLINGS = COMUNA_NAMES.flatMap((name) =>
  [name, ...(COMUNA_ALIASES[name] ?? [])].map((spelling) => ({ spelling, name })),
)

const NAMES_BY_KEY = new Map(
  COMUNA_SPELLINGS.map(({ spelling, name }) => [getComunaKey(spelling), name]),
)
const SEARCH_ENTRIES = COMUNA_SPELLINGS.map(({ spelling, name }) => ({
  name,
  text: getWords(spelling).join(" "),
  isOfficial: spelling === name,
}))

/** Returns the official name of the comuna, alias or locality that the whole of `text` names. */
export function findComuna(text: string): string | undefined {
  return NAMES_BY_KEY.get(getComunaKey(text))
}

/**
 * Returns up to `limit` official names for autocomplete: the exact match, then names that start
 * with `query`, then names and aliases with a word that does. Each group is ordered by population.
 */
export function searchComunas(query: string, limit: number): string[] {
  const prefix = getWords(query).join(" ")
  const exactName = findComuna(query)
  const names = [
    ...SEARCH_ENTRIES.filter(({ name }) => name === exactName),
    ...SEARCH_ENTRIES.filter(({ text, isOfficial }) => isOfficial && text.startsWith(prefix)),
    ...SEARCH_ENTRIES.filter(({ text }) => ` ${text}`.includes(` ${prefix}`)),
  ].map(({ name }) => name)
  return Array.from(new Set(names)).slice(0, limit)
}
