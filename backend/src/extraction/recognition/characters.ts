import type { FrameProbabilities, LineCharacter, LineFrames } from "../types.ts"

/** A character and the run of frames [frameStart, frameEnd) that emits it. */
export type Emission = Omit<LineCharacter, "left" | "right">

/** Where the frames [frameStart, frameEnd) of a line lie on the page. */
export interface FrameLayout {
  frameStart: number
  frameEnd: number
  /** The ink's horizontal extent and height. */
  left: number
  right: number
  height: number
}

/** In line heights: how far a glyph may reach on either side of the frames that emit it. */
const MAX_GLYPH_REACH = 0.3

/** Best-path CTC decoding: the most probable class of each frame, without repeats and blanks. */
export function decodeGreedily({ probabilities, frameCount, alphabet }: FrameProbabilities) {
  const emissions: Emission[] = []
  let previousClass = 0
  for (let frame = 0; frame < frameCount; frame++) {
    const row = probabilities.subarray(frame * alphabet.length, (frame + 1) * alphabet.length)
    let bestClass = 0
    for (let index = 1; index < row.length; index++) {
      if (row[index] > row[bestClass]) bestClass = index
    }
    const [text, probability, last] = [alphabet[bestClass], row[bestClass], emissions.at(-1)]
    if (last?.text === text && (bestClass === previousClass || text === " ")) {
      last.frameEnd = frame + 1
      last.probability = Math.max(last.probability, probability)
    } else if (bestClass !== 0) {
      emissions.push({ text, frameStart: frame, frameEnd: frame + 1, probability })
    }
    previousClass = bestClass
  }
  return emissions
}

/** Divides the frames and the width of a line among its emissions. */
export function locateCharacters(
  emissions: readonly Emission[],
  { originX, frameWidth }: LineFrames,
  layout: FrameLayout,
): LineCharacter[] {
  const reach = MAX_GLYPH_REACH * layout.height
  const getX = (frame: number) => originX + frame * frameWidth
  const getBoundary = (index: number) => {
    if (index === 0) return layout.frameStart
    if (index === emissions.length) return layout.frameEnd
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
      frameStart: Math.round(start),
      frameEnd: Math.round(end),
      probability,
    }
  })
}
