import type { FrameProbabilities } from "../types.ts"

/** A model that lacks "ñ" reads it as "n", which is then this much evidence for "ñ". */
const BASE_LETTER_WEIGHT = 0.4

function getSources(character: string, sourceAlphabet: readonly string[]) {
  const findSources = (text: string, weight: number) =>
    sourceAlphabet.flatMap((source, index) => (source === text ? { index, weight } : []))
  const exactSources = findSources(character, 1)
  if (exactSources.length > 0 || character.toLowerCase() !== "ñ") return exactSources
  return findSources(character.normalize("NFD")[0], BASE_LETTER_WEIGHT)
}

/** Converts a recognizer's output over `sourceAlphabet` to probabilities over `alphabet`. */
export function createAlphabetProjection(
  sourceAlphabet: readonly string[],
  alphabet: readonly string[],
) {
  // Full-width and typographic forms, such as "（" and "—", count as their ASCII equivalents.
  const plainAlphabet = sourceAlphabet.map((text) => text.normalize("NFKC").replace(/\p{Pd}/u, "-"))
  const links = alphabet.flatMap((character, target) =>
    getSources(character, plainAlphabet).map(({ index, weight }) => ({ index, weight, target })),
  )
  return (output: Float32Array): FrameProbabilities => {
    const frameCount = output.length / sourceAlphabet.length
    const probabilities = new Float32Array(frameCount * alphabet.length)
    for (let frame = 0; frame < frameCount; frame++) {
      const row = probabilities.subarray(frame * alphabet.length, (frame + 1) * alphabet.length)
      let total = 0
      for (const { index, weight, target } of links) {
        const probability = output[frame * sourceAlphabet.length + index]
        row[target] += weight * probability
        if (weight === 1) total += probability
      }
      for (let target = 0; target < row.length; target++) row[target] /= total
    }
    return { probabilities, frameCount, alphabet }
  }
}
