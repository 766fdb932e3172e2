import { foldText, getEditDistance } from "@domain/text"

const CHARACTERS_PER_TYPO = 7
const MAX_TYPO_COUNT = 2
const STREET_TYPE = /^(?:av|avda|avenida|calle|pasaje|psje|pje) /
const NUMBER_SIGN = / (?:n|no|nro|num|numero) (?=\d)/

/** Returns the form of a name or an address that `areNearlyEqual` compares. */
export function getComparisonKey(text: string): string {
  return foldText(text.replace(/[.,#°º]/g, " "))
    .replace(STREET_TYPE, "")
    .replace(NUMBER_SIGN, " ")
}

function getDigits(text: string): string {
  return text.replace(/\D/g, "")
}

/**
 * Accepts a typo or two in the letters, or extra trailing words such as a second surname or a flat
 * number. A differing digit is never a typo.
 */
export function areNearlyEqual(leftKey: string, rightKey: string): boolean {
  if (leftKey === rightKey) return true
  const [shorter, longer] =
    leftKey.length <= rightKey.length ? [leftKey, rightKey] : [rightKey, leftKey]
  if (shorter.includes(" ") && longer.startsWith(`${shorter} `)) return true
  const maxDistance = Math.min(MAX_TYPO_COUNT, Math.floor(longer.length / CHARACTERS_PER_TYPO))
  return (
    longer.length - shorter.length <= maxDistance &&
    getDigits(shorter) === getDigits(longer) &&
    getEditDistance(shorter, longer) <= maxDistance
  )
}
