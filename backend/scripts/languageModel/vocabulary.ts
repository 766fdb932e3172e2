import { readFileSync } from "node:fs"

export interface WeightedPhrase {
  value: string
  weight: number
}

const PLURAL_WEIGHT_RATIO = 0.5
const MIN_INFLECTED_LENGTH = 3

function pluralize(word: string): string {
  if (word.endsWith("z")) return `${word.slice(0, -1)}ces`
  return /[dljnr]$/.test(word) ? `${word}es` : `${word}s`
}

function inflect(entry: string, weight: number): WeightedPhrase[] {
  const forms = entry.endsWith("o/a") ? [entry.slice(0, -2), `${entry.slice(0, -3)}a`] : [entry]
  const plurals = forms
    .filter((form) => form.length >= MIN_INFLECTED_LENGTH && !/ |s$/.test(form))
    .map((form) => ({ value: pluralize(form), weight: weight * PLURAL_WEIGHT_RATIO }))
  return [...forms.map((value) => ({ value, weight })), ...plurals]
}

/**
 * Reads vocabulary/NAME.txt: comma-separated entries under "# WEIGHT title" headings. "rojo/a" gives
 * both genders. Plurals are added where `isPlausible` accepts them.
 */
export function readVocabulary(
  name: string,
  isPlausible: (plural: string) => boolean = () => true,
): WeightedPhrase[] {
  const text = readFileSync(new URL(`vocabulary/${name}.txt`, import.meta.url), "utf8")
  return text
    .split(/^# /m)
    .filter(Boolean)
    .flatMap((section) => {
      const [heading, ...lines] = section.trim().split("\n")
      const weight = Number.parseFloat(heading)
      return lines
        .flatMap((line) => line.split(", "))
        .flatMap((entry) => inflect(entry, weight))
        .filter((phrase) => phrase.weight === weight || isPlausible(phrase.value))
    })
}
