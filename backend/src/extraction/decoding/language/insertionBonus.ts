const CHARACTER_BONUS = 3
const TOKEN_BONUS = 1.5
const SPACE_BONUS = 1
const PUNCTUATION_BONUS = 2
/** Widely spaced handwritten digits are more often one number than two. */
const SPLIT_NUMBER_BONUS = -3

const TOKEN_END = /[a-zñ\d]$/
const SPLIT_NUMBER_END = /\d \d$/

/**
 * The bonus for the last symbol of the folded `text`. It offsets the language model's cost of an
 * average symbol, so that short readings have no advantage.
 */
export function getInsertionBonus(text: string): number {
  if (text.endsWith(" ")) return SPACE_BONUS
  if (!TOKEN_END.test(text)) return PUNCTUATION_BONUS
  if (TOKEN_END.test(text.slice(0, -1))) return CHARACTER_BONUS
  return CHARACTER_BONUS + (SPLIT_NUMBER_END.test(text) ? SPLIT_NUMBER_BONUS : TOKEN_BONUS)
}
