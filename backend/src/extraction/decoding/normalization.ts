/** Lower case without diacritics, except that ñ stays distinct from n. */
export function foldLetters(text: string): string {
  return text.toLowerCase().normalize("NFD").replaceAll("n\u0303", "ñ").replace(/\p{M}/gu, "")
}

/** The folded words and numbers of `text`. */
export function getTokens(text: string): string[] {
  return foldLetters(text).match(/\p{L}+|\p{N}+/gu) ?? []
}

/** Equal for readings that differ only in case, accents or punctuation. */
export function getComparisonKey(text: string): string {
  return getTokens(text).join(" ")
}
