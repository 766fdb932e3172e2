const COMBINING_MARKS = /[\u0300-\u036f]/g

/** Returns `text` in lower case, without diacritics (ñ becomes n), trimmed and single-spaced. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(/\s+/g, " ")
    .trim()
}

/** Returns the Levenshtein distance between `left` and `right`, in UTF-16 code units. */
export function getEditDistance(left: string, right: string): number {
  const distances: number[] = []
  for (let index = 0; index <= right.length; index++) distances.push(index)
  for (let leftIndex = 0; leftIndex < left.length; leftIndex++) {
    let diagonal = distances[0]
    distances[0] = leftIndex + 1
    for (let rightIndex = 0; rightIndex < right.length; rightIndex++) {
      const substitution = diagonal + (left[leftIndex] === right[rightIndex] ? 0 : 1)
      diagonal = distances[rightIndex + 1]
      distances[rightIndex + 1] = Math.min(substitution, diagonal + 1, distances[rightIndex] + 1)
    }
  }
  return distances[right.length]
}
