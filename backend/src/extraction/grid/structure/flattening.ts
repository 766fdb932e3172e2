import { minBy, windowed } from "es-toolkit"
import { getCenterX, getCenterY, getHorizontalOverlap, padBox } from "../../geometry.ts"
import type { Box, Point } from "../../types.ts"
import type { ByDirection, Ruling } from "../types.ts"
import { fitDisplacement, type Displacement, type LevelPair } from "./displacement.ts"

// Lengths are in text heights.
const MAX_ROW_OFFSET = 0.6
const MAX_COLUMN_OFFSET = 0.5
const MAX_COLUMN_PAIR_DISTANCE = 5
const TOLERANCE = 0.15

/** Each fit brings more distant neighbours within `MAX_ROW_OFFSET`. */
const ROW_FIT_COUNT = 3
const POINTS_PER_RULING = 8

function transposePoint({ x, y }: Point): Point {
  return { x: y, y: x }
}

function getRulingPairs(rulings: Ruling[], bounds: Box): LevelPair[] {
  const isInside = ({ x, y }: Point) =>
    x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom
  return rulings.flatMap((ruling) => {
    const points = ruling.filter(isInside)
    const step = Math.max(POINTS_PER_RULING, Math.floor(points.length / POINTS_PER_RULING))
    const samples = points.filter((_, index) => index % step === 0)
    return windowed(samples, 2).map(([start, end]): LevelPair => [start, end])
  })
}

/** Pairs each box with the nearest box on its right that is level with it under `displacement`. */
function getRowPairs(boxes: Box[], displacement: Displacement, textHeight: number): LevelPair[] {
  const items = boxes
    .map((box) => {
      const center = { x: getCenterX(box), y: getCenterY(box) }
      return { box, center, level: center.y - displacement(center) }
    })
    .sort((first, second) => first.level - second.level)
  const maxOffset = MAX_ROW_OFFSET * textHeight
  let [start, end] = [0, 0]
  return items.flatMap(({ box, center, level }): LevelPair[] => {
    while (items[start].level < level - maxOffset) start++
    while (end < items.length && items[end].level < level + maxOffset) end++
    const candidates = items.slice(start, end).filter((item) => item.center.x > box.right)
    const neighbour = minBy(candidates, (item) => item.box.left + Math.abs(item.level - level))
    return neighbour ? [[center, neighbour.center]] : []
  })
}

/** Pairs the best aligned of the left edges, centres and right edges of stacked boxes. */
function getColumnPairs(boxes: Box[], textHeight: number): LevelPair[] {
  const sorted = boxes.toSorted((first, second) => first.top - second.top)
  const getAnchors = (box: Box) =>
    [box.left, getCenterX(box), box.right].map((x) => ({ x, y: getCenterY(box) }))
  const getOffset = ([start, end]: LevelPair) => Math.abs(end.x - start.x)
  let end = 0
  return sorted.flatMap((upper, index) => {
    while (
      end < sorted.length &&
      sorted[end].top < upper.top + MAX_COLUMN_PAIR_DISTANCE * textHeight
    )
      end++
    const lower = sorted
      .slice(index + 1, end)
      .findLast((box) => getHorizontalOverlap(upper, box) > 0)
    if (!lower) return []
    const lowerAnchors = getAnchors(lower)
    const pairs = getAnchors(upper).map((anchor, side): LevelPair => [anchor, lowerAnchors[side]])
    const best = minBy(pairs, getOffset)
    return best && getOffset(best) < MAX_COLUMN_OFFSET * textHeight ? [best] : []
  })
}

/**
 * Returns the map from page coordinates to flattened ones, in which rows are level and columns are
 * upright. It undoes what deskewing leaves: residual perspective, curl and creases.
 */
export function fitFlattening(
  boxes: Box[],
  textRegion: Box,
  rulings: ByDirection<Ruling[]>,
  textHeight: number,
): (point: Point) => Point {
  const bounds = padBox(textRegion, textHeight)
  const tolerance = TOLERANCE * textHeight

  const rulingPairs = getRulingPairs(rulings.horizontal, bounds)
  const rowOptions = { bounds, tolerance, xDegree: 4, yDegree: 2 }
  let getDrop = fitDisplacement(rulingPairs, rowOptions)
  for (let fitIndex = 0; fitIndex < ROW_FIT_COUNT; fitIndex++) {
    getDrop = fitDisplacement(
      [...rulingPairs, ...getRowPairs(boxes, getDrop, textHeight)],
      rowOptions,
    )
  }

  const columnPairs = [
    ...getRulingPairs(rulings.vertical, bounds),
    ...getColumnPairs(boxes, textHeight),
  ]
  const transposedBounds = {
    left: bounds.top,
    top: bounds.left,
    right: bounds.bottom,
    bottom: bounds.right,
  }
  const getShift = fitDisplacement(
    columnPairs.map(([start, end]) => [transposePoint(start), transposePoint(end)]),
    { bounds: transposedBounds, tolerance, xDegree: 2, yDegree: 1 },
  )
  return (point) => ({ x: point.x - getShift(transposePoint(point)), y: point.y - getDrop(point) })
}
