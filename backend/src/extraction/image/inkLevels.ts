import { getLevelQuantiles } from "./bitmap.ts"

/** Fainter marks than this are paper grain or noise. */
const MIN_CONTRAST = 48

/** The background level of the gray pixels of a line, and the signed distance from it to the ink. */
export function measureInkLevels(levels: Uint8Array): { paper: number; contrast: number } {
  const [darkest, dark, median, light, lightest] = getLevelQuantiles(
    levels,
    [0.01, 0.2, 0.5, 0.8, 0.99],
  )
  const isLightText = lightest - median > median - darkest
  return isLightText
    ? { paper: dark, contrast: Math.max(MIN_CONTRAST, lightest - dark) }
    : { paper: light, contrast: -Math.max(MIN_CONTRAST, light - darkest) }
}
