import { cleanRut } from "../../../domain/rut.ts"
import type { LanguageState } from "./languageState.ts"

const MOBILE_PREFIXES = ["569", "9"]
const SUBSCRIBER_LENGTH = 8
/** A digit that the grammar fixes is ten times as likely as an arbitrary one. */
const FIXED_DIGIT_SCORE = Math.log(10)
/** How much likelier a value is to have the right length than one particular wrong length. */
const VALID_LENGTH_SCORE = Math.log(200)

function createDigitState(
  getScore: (digits: string, isComplete: boolean) => number,
  digits = "",
): LanguageState {
  return {
    score: getScore(digits, false),
    advance: (symbol) => createDigitState(getScore, digits + symbol),
    getFinalScore: () => getScore(digits, true),
  }
}

/** Favours the digits of a Chilean mobile number, with or without the country code. */
export const PHONE_GRAMMAR = createDigitState((digits, isComplete) => {
  const prefix = MOBILE_PREFIXES.find((candidate) => digits.startsWith(candidate))
  if (!prefix) return 0
  const prefixScore = prefix.length * FIXED_DIGIT_SCORE
  if (!isComplete) return prefixScore
  return digits.length === prefix.length + SUBSCRIBER_LENGTH
    ? prefixScore + VALID_LENGTH_SCORE
    : prefixScore
})

/** Favours a RUT whose check digit matches. */
export const RUT_GRAMMAR = createDigitState((digits, isComplete) =>
  isComplete && cleanRut(digits).isValid ? FIXED_DIGIT_SCORE + VALID_LENGTH_SCORE : 0,
)
