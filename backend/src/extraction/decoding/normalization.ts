/** Lower case without diacritics, except that ñ stays distinct from n. */
export function foldLetters(text: string): string {
  return text.toLowerCase().normalize("NFD").replaceAll("n\u0303", "ñ").replace(/\p{M}/gu, "")
}

/** The folded words of `text`, in the alphabet of the language models. */
export function getWords(text: string): string[] {
  return foldLetters(text).match(/[a-zñ]+/g) ?? []
}

/** Equal for readings that differ only in case, accents or punctuation. */
export function getComparisonKey(text: string): string {
  return (foldLetters(text).match(/\p{L}+|\p{N}+/gu) ?? []).join(" ")
}
