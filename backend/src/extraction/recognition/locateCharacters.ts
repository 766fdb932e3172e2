import { decodeGreedily, type Emission } from "../decoding/ctc.ts"
import { sliceFrames } from "../decoding/lattice.ts"
import type { TextRegion } from "../detection/textRegion.ts"
import { getHeight } from "../geometry.ts"
import { replaceCharacters } from "../textLine.ts"
import type { LineCharacter, LineFrames, TextLine } from "../types.ts"

/** Where the frames [frameStart, frameEnd) of a line lie on the page. */
interface FrameLayout {
  frameStart: number
  frameEnd: number
  /** The ink's horizontal extent and height. */
  left: number
  right: number
  height: number
}

/** In line heights: how far a glyph may reach on either side of the frames that emit it. */
const MAX_GLYPH_REACH = 0.3

/** Divides the frames and the width of a line among `emissions`, counted from its first frame. */
export function locateCharacters(
  allEmissions: readonly Emission[],
  { originX, frameWidth }: LineFrames,
  layout: FrameLayout,
): LineCharacter[] {
  const emissions = allEmissions.filter(
    ({ text }, index) => text !== " " || (index > 0 && index < allEmissions.length - 1),
  )
  const reach = MAX_GLYPH_REACH * layout.height
  const getX = (frame: number) => originX + (layout.frameStart + frame) * frameWidth
  const getBoundary = (index: number) => {
    if (index === 0) return 0
    if (index === emissions.length) return layout.frameEnd - layout.frameStart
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
      left: Math.min(coreLeft, Math.max(getX(start), coreLeft - reach, layout.left)),
      right: Math.max(coreRight, Math.min(getX(end), coreRight + reach, layout.right)),
      frameStart: layout.frameStart + Math.round(start),
      frameEnd: layout.frameStart + Math.round(end),
      probability,
    }
  })
}

/** The greedy reading of the `frames` of `region`. */
export function createLineFromOutput(region: TextRegion, frames: LineFrames): TextLine {
  const { box } = region
  const layout = { ...box, height: getHeight(box), frameStart: 0, frameEnd: frames.frameCount }
  const characters = locateCharacters(decodeGreedily(sliceFrames(frames)), frames, layout)
  return replaceCharacters({ ...region, text: "", characters: [], frames }, characters)
}
