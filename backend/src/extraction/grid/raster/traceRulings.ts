import type { ByDirection, Ruling } from "../types.ts"
import type { GrayRaster } from "./grayRaster.ts"

// Lengths are in text heights.
const STRIP_LENGTH = 0.4
const RIDGE_RADIUS = 0.14
const MAX_INTERRUPTION = 1.6
/** Longer than any stroke of a character. */
const MIN_UNBROKEN_LENGTH = 1.9
const MIN_LENGTH = 3

const MIN_LEVEL_DIFFERENCE = 6
/** The largest sideways step from one strip to the next, in pixels. */
const MAX_STEP = 2

/** A dark line within one strip. `position` is measured across the ruling's direction. */
interface Ridge {
  stripIndex: number
  position: number
  contrast: number
}

/**
 * Cuts the raster into short strips and keeps the brightest pixel along each. Only a line that
 * runs the whole length of a strip stays dark, so most text disappears.
 */
function computeStripProfiles({ data, width, height }: GrayRaster, stripLength: number) {
  const createProfiles = (length: number, breadth: number) =>
    Array.from({ length: Math.ceil(length / stripLength) }, () => new Uint8Array(breadth))
  const horizontal = createProfiles(width, height)
  const vertical = createProfiles(height, width)
  for (let y = 0; y < height; y++) {
    const verticalProfile = vertical[Math.floor(y / stripLength)]
    for (let stripIndex = 0, x = 0; x < width; stripIndex++) {
      let brightest = 0
      for (const end = Math.min(width, x + stripLength); x < end; x++) {
        const level = data[y * width + x]
        if (level > brightest) brightest = level
        if (level > verticalProfile[x]) verticalProfile[x] = level
      }
      horizontal[stripIndex][y] = brightest
    }
  }
  return { horizontal, vertical }
}

function findRidges(profile: Uint8Array, stripIndex: number, radius: number): Ridge[] {
  const ridges: Ridge[] = []
  for (let position = radius; position < profile.length - radius; position++) {
    const level = profile[position]
    const paper = Math.min(profile[position - radius], profile[position + radius])
    if (paper - level < MIN_LEVEL_DIFFERENCE) continue
    if (level < profile[position - 1] && level <= profile[position + 1]) {
      // A thin line falls on one pixel or between two, so the darker neighbour counts as well.
      const spill = Math.max(0, paper - Math.min(profile[position - 1], profile[position + 1]))
      ridges.push({ stripIndex, position, contrast: (paper - level + spill) / paper })
    }
  }
  return ridges
}

/** Appends each ridge to the longest chain that ends beside it in a recent strip. */
function linkRidges(ridges: Ridge[], maxSkippedStrips: number): Ridge[][] {
  const chains: Ridge[][] = []
  const chainByPosition = new Map<number, Ridge[]>()
  for (const ridge of ridges) {
    let chain: Ridge[] = []
    for (let step = -MAX_STEP; step <= MAX_STEP; step++) {
      const candidate = chainByPosition.get(ridge.position + step)
      if (!candidate || candidate.length <= chain.length) continue
      const skippedCount = ridge.stripIndex - candidate[candidate.length - 1].stripIndex - 1
      if (skippedCount >= 0 && skippedCount <= maxSkippedStrips) chain = candidate
    }
    if (chain.length === 0) chains.push(chain)
    else chainByPosition.delete(chain[chain.length - 1].position)
    chain.push(ridge)
    chainByPosition.set(ridge.position, chain)
  }
  return chains
}

/** Drops the ridges before the first and after the last run of `runLength` consecutive strips. */
function trimChain(chain: Ridge[], runLength: number): Ridge[] {
  const startsRun = (ridge: Ridge, index: number) =>
    chain.at(index + runLength - 1)?.stripIndex === ridge.stripIndex + runLength - 1
  const start = chain.findIndex(startsRun)
  return start === -1 ? [] : chain.slice(start, chain.findLastIndex(startsRun) + runLength)
}

/** Finds thin, roughly horizontal and vertical lines, straight or not, paper pattern included. */
export function traceRulings(raster: GrayRaster): ByDirection<Ruling[]> {
  const { textHeight, scale } = raster
  const stripLength = Math.max(2, Math.round(STRIP_LENGTH * textHeight))
  const radius = Math.max(2, Math.round(RIDGE_RADIUS * textHeight))
  const countStrips = (length: number) => Math.ceil((length * textHeight) / stripLength)
  const profiles = computeStripProfiles(raster, stripLength)

  function traceDirection(direction: keyof typeof profiles): Ruling[] {
    const ridges = profiles[direction].flatMap((profile, index) =>
      findRidges(profile, index, radius),
    )
    const getPoint = ({ stripIndex, position, contrast }: Ridge) => {
      const along = ((stripIndex + 0.5) * stripLength) / scale
      const across = (position + 0.5) / scale
      return direction === "horizontal"
        ? { x: along, y: across, contrast }
        : { x: across, y: along, contrast }
    }
    return linkRidges(ridges, countStrips(MAX_INTERRUPTION))
      .map((chain) => trimChain(chain, countStrips(MIN_UNBROKEN_LENGTH)))
      .filter((chain) => chain.length >= countStrips(MIN_LENGTH))
      .map((chain) => chain.map(getPoint))
  }
  return { horizontal: traceDirection("horizontal"), vertical: traceDirection("vertical") }
}
