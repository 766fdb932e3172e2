import { range, sumBy } from "es-toolkit"
import { getCenterX } from "../../geometry.ts"
import { clamp } from "../../statistics.ts"
import { containsPosition, getGaps, getLength, mergeIntervals } from "../intervals.ts"
import type { Fragment, Interval, Layout, Separator } from "../types.ts"
import { getRowWords } from "./fragments.ts"
import { findRuledSeparators } from "./ruledSeparators.ts"

// Lengths are in text heights.
const BIN_WIDTH = 0.1
const WORD_GAP = 0.5
const COLUMN_GAP = 1.1

// A gap of at least `COLUMN_GAP` gives one vote for a separator within it.
const WORD_GAP_VOTE = -0.02
const CROSSING_VOTE = -1.5
/** A row without a column gap may be a title or a note, which says little about the columns. */
const PROSE_CROSSING_VOTE = -0.4
const MIN_WIDE_GAP_VOTE = 0.5
const MIN_VOTES = 0.8

/** Beside ruled separators, an unruled one needs votes from this share of the rows. */
const MIN_UNRULED_VOTE_SHARE = 0.7

interface Vote extends Interval {
  weight: number
}

export function hasColumnGap(row: Fragment[], textHeight: number): boolean {
  return getGaps(getRowWords(row)).some((gap) => getLength(gap) >= COLUMN_GAP * textHeight)
}

function getRowVotes(row: Fragment[], textHeight: number): Vote[] {
  const words = getRowWords(row)
  const crossingWeight = hasColumnGap(row, textHeight) ? CROSSING_VOTE : PROSE_CROSSING_VOTE
  const getGapWeight = (gap: Interval) =>
    clamp((getLength(gap) / textHeight - WORD_GAP) / (COLUMN_GAP - WORD_GAP), WORD_GAP_VOTE, 1)
  return [
    ...words.map((word) => ({ ...word, weight: crossingWeight })),
    ...getGaps(words).map((gap) => ({ ...gap, weight: getGapWeight(gap) })),
  ]
}

/** The middle of the first run of positions that has the largest sum of votes. */
function findBestPosition(votes: Vote[], binWidth: number): number {
  const [bounds] = mergeIntervals(votes, Infinity)
  const getBin = (x: number) => Math.round((x - bounds.left) / binWidth)
  const totals = range(getBin(bounds.right) + 1).fill(0)
  for (const { left, right, weight } of votes) {
    for (let bin = getBin(left), end = getBin(right); bin < end; bin++) totals[bin] += weight
  }
  const start = totals.reduce((best, total, bin) => (total > totals[best] ? bin : best), 0)
  let end = start
  while (totals[end] === totals[start]) end++
  return bounds.left + getCenterX({ left: start, right: end }) * binWidth
}

/** Greedily adds the positions with most votes. Each gap supports one separator only. */
function addVotedSeparators(
  separators: Separator[],
  allVotes: Vote[],
  minVotes: number,
  textHeight: number,
): Separator[] {
  const votes = allVotes.filter(
    (vote) => vote.weight < 0 || !separators.some(({ x }) => containsPosition(vote, x)),
  )
  const x = findBestPosition(votes, BIN_WIDTH * textHeight)
  if (sumBy(votes, (vote) => (containsPosition(vote, x) ? vote.weight : 0)) < minVotes)
    return separators
  return addVotedSeparators([...separators, { x, rulings: [] }], votes, minVotes, textHeight)
}

/** Finds the column separators: first vertical rulings, then wide gaps, then narrow ones. */
export function findSeparators(rows: Fragment[][], layout: Layout): Separator[] {
  const { textHeight } = layout
  const ruled = findRuledSeparators(rows, layout)
  const minVotes = ruled.length > 1 ? MIN_UNRULED_VOTE_SHARE * rows.length : MIN_VOTES
  const votes = rows.flatMap((row) => getRowVotes(row, textHeight))
  const wideGapVotes = votes.map((vote) =>
    vote.weight < MIN_WIDE_GAP_VOTE
      ? { ...vote, weight: Math.min(vote.weight, WORD_GAP_VOTE) }
      : vote,
  )
  const wide = addVotedSeparators(ruled, wideGapVotes, minVotes, textHeight)
  return addVotedSeparators(wide, votes, minVotes, textHeight).sort(
    (first, second) => first.x - second.x,
  )
}
