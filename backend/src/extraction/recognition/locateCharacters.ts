import type { Emission } from "../decoding/ctc.ts"
import { getHeight, getWidth } from "../geometry.ts"
import type { Box, LineCharacter } from "../types.ts"

/** In line heights: how far a glyph may reach on either side of the frames that emit it. */
const MAX_GLYPH_REACH = 0.3

interface FrameLayout {
  frameCount: number
  /** The area that the frames divide evenly. */
  cropBox: Box
  inkBox: Box
}

/** Divides the frames and the width of a line among its characters. */
export function locateCharacters(
  allEmissions: readonly Emission[],
  { frameCount, cropBox, inkBox }: FrameLayout,
): LineCharacter[] {
  const emissions = allEmissions.filter(
    ({ text }, index) => text !== " " || (index > 0 && index < allEmissions.length - 1),
  )
  const reach = MAX_GLYPH_REACH * getHeight(inkBox)
  const getX = (frame: number) => cropBox.left + (frame / frameCount) * getWidth(cropBox)
  const getBoundary = (index: number) => {
    if (index === 0) return 0
    if (index === emissions.length) return frameCount
    const [previous, next] = [emissions[index - 1], emissions[index]]
    // A word keeps all the frames up to a space, where a faint character may hide.
    if (previous.text === " ") return previous.frameEnd
    if (next.text === " ") return next.frameStart
    return (previous.frameEnd + next.frameStart) / 2
  }
  return emissions.map(({ text, probability, frameStart, frameEnd }, index) => {
    const [start, end] = [getBoundary(index), getBoundary(index + 1)]
    const [coreLeft, coreRight] = [getX(frameStart), getX(frameEnd)]
    return {
      text,
      left: Math.min(coreLeft, Math.max(getX(start), coreLeft - reach, inkBox.left)),
      right: Math.max(coreRight, Math.min(getX(end), coreRight + reach, inkBox.right)),
      frameStart: Math.round(start),
      frameEnd: Math.round(end),
      probability,
    }
  })
}
