import { isAtLeast, splitAtBoundary } from "../boundaries.ts"
import type { TextSource } from "../types.ts"
import type { AnnotatedToken } from "./annotations.ts"
import type { PatternMatch } from "./patterns.ts"
import { isNumeric } from "./tokens.ts"

// The model stores its weights under these feature names: retrain it after any change here.

type Tokens = readonly AnnotatedToken[]

const MAX_COUNT = 5
/** How many words on either side, within the clause, describe a token's topic. */
const TOPIC_WINDOW = 5
const NAME_TYPES = new Set(["givenName", "surname", "rareGivenName", "rareSurname"])
const STREET_NUMBER_TYPES = new Set(["digits3", "digits4", "digits5"])

function capCount(count: number): number {
  return Math.min(count, MAX_COUNT)
}

function describeMatch(match: PatternMatch | undefined, index: number): string {
  if (!match) return ""
  return `${index === match.start ? "[" : ""}${match.kind}${index === match.end - 1 ? "]" : ""}`
}

function getSpellingFeatures(token: AnnotatedToken): string[] {
  const { folded } = token
  if (isNumeric(token)) return [`firstDigit=${folded[0]} ${token.keyword}`]
  const features = [
    `suffix=${folded.slice(-2)}`,
    `length=${capCount(folded.length)} ${token.isExact}`,
  ]
  if (token.isExact && token.keyword === folded) return features
  const padded = `^${folded}$`
  const trigrams = new Set(
    Array.from(
      folded.slice(0, 2 * MAX_COUNT),
      (_, index) => `trigram=${padded.slice(index, index + 3)}`,
    ),
  )
  return [...features, ...trigrams]
}

function getComunaFeatures({ comuna, index }: AnnotatedToken, tokens: Tokens): string[] {
  if (!comuna) return []
  const before = tokens[comuna.start - 1]
  const boundaries = `${tokens[comuna.start].boundary} ${tokens[comuna.end - 1].nextBoundary}`
  return [
    `comuna=${describeMatch(comuna, index)} ${tokens[index].isExact}`,
    `comunaBoundaries=${comuna.kind} ${boundaries}`,
    `beforeComuna=${before?.type} ${tokens[comuna.start].boundary}`,
    `afterComuna=${tokens[comuna.end]?.type} ${tokens[comuna.end - 1].nextBoundary}`,
  ]
}

function getLocalFeatures(token: AnnotatedToken, tokens: Tokens, source: TextSource): string[] {
  const { index, keyword, type, boundary, nextBoundary, punctuation, nextPunctuation } = token
  const previous: AnnotatedToken | undefined = tokens[index - 1]
  const next: AnnotatedToken | undefined = tokens[index + 1]
  const left = isAtLeast(boundary, "line") ? undefined : previous
  const right = isAtLeast(nextBoundary, "line") ? undefined : next
  return [
    `source=${source}`,
    `source=${source} ${type}`,
    `word=${keyword}`,
    `word=${keyword} ${isAtLeast(boundary, "punctuation")} ${isAtLeast(nextBoundary, "punctuation")}`,
    `word-1=${left?.keyword}`,
    `word+1=${right?.keyword}`,
    `word-2=${left && tokens[index - 2]?.keyword}`,
    `words-1=${left?.keyword} ${keyword}`,
    `words+1=${keyword} ${right?.keyword}`,
    `words-2=${left && tokens[index - 2]?.keyword} ${left?.keyword}`,
    `wordType+1=${keyword} ${right?.type}`,
    `classes=${token.classes.join()} ${token.isExact}`,
    `type-1=${previous?.type} ${boundary} ${type}`,
    `type+1=${type} ${nextBoundary} ${next?.type}`,
    `types-2=${left && tokens[index - 2]?.type} ${left?.type}`,
    `types+2=${right?.type} ${right && tokens[index + 2]?.type}`,
    `case=${left?.letterCase} ${token.letterCase} ${right?.letterCase}`,
    `before=${punctuation} ${isNumeric(token)}`,
    `after=${nextPunctuation} ${isNumeric(token)} ${isAtLeast(boundary, "gap")}`,
    `boundaries=${boundary} ${type} ${nextBoundary}`,
    `pattern=${describeMatch(token.pattern, index)}`,
    `patterns=${describeMatch(previous?.pattern, index - 1)} ${describeMatch(next?.pattern, index + 1)}`,
    `label=${describeMatch(token.label, index)} ${nextPunctuation}`,
    `label-1=${describeMatch(previous?.label, index - 1)} ${boundary}`,
    ...token.classes.map((wordClass) => `class=${wordClass}`),
    ...getSpellingFeatures(token),
    ...getComunaFeatures(token, tokens),
  ]
}

function addClauseFeatures(clause: Tokens, features: string[][]): void {
  const [first, last] = [clause[0], clause[clause.length - 1]]
  clause.forEach((token, offset) => {
    const before = clause.slice(Math.max(0, offset - TOPIC_WINDOW), offset)
    const after = clause.slice(offset + 1, offset + 1 + TOPIC_WINDOW)
    features[token.index].push(
      `clauseWord=${first.keyword}`,
      `clauseEdges=${first.boundary} ${last.nextPunctuation[0]}`,
      `clauseTypes=${first.type} ${last.type} ${offset === 0}`,
      `clauseOffset=${capCount(offset)} ${after.length} ${last.nextPunctuation[0]}`,
      `numbers=${before.findLast(isNumeric)?.type} ${isNumeric(token)} ${after.find(isNumeric)?.type}`,
      ...new Set([...before, ...after].map(({ keyword }) => `near=${keyword}`)),
      ...new Set(before.map(({ type }) => `typeBefore=${type}`)),
      ...new Set(after.map(({ type }) => `typeAfter=${type}`)),
    )
  })
}

/** A rough guess at what a row holds, as context for its neighbours. */
function summarizeRow(row: Tokens): string {
  if (row.some(({ type }) => STREET_NUMBER_TYPES.has(type))) {
    return row[row.length - 1].type === "comuna" ? "addressAndComuna" : "address"
  }
  if (row.some(({ type }) => type === "mobile" || type === "phone")) return "phone"
  if (row[row.length - 1].type === "comuna") return "comuna"
  if (row.some(isNumeric)) return "count"
  return row.some(({ type }) => NAME_TYPES.has(type)) ? "name" : "words"
}

function addRowFeatures(rows: readonly Tokens[], features: string[][], source: TextSource): void {
  const summaries = rows.map(summarizeRow)
  let blockStart = 0
  let label = ""
  rows.forEach((row, rowIndex) => {
    const [{ boundary }, { nextBoundary }] = [row[0], row[row.length - 1]]
    if (boundary === "block") blockStart = rowIndex
    const earlier = summaries.slice(
      Math.max(source === "chat" ? 0 : blockStart, rowIndex - MAX_COUNT),
      rowIndex,
    )
    const summary = summaries[rowIndex]
    const rowFeatures = [
      `rowIndex=${source} ${capCount(rowIndex - blockStart)} ${summary} ${nextBoundary === "block"}`,
      `firstRow=${source} ${rowIndex === 0} ${summary} ${nextBoundary}`,
      `row-1=${summaries[rowIndex - 1]} ${boundary} ${summary}`,
      `row+1=${summary} ${nextBoundary} ${summaries[rowIndex + 1]}`,
      `rowLabels=${label} ${boundary} ${row[0].label?.kind}`,
      ...new Set(earlier.map((earlierSummary) => `earlierRow=${earlierSummary} ${summary}`)),
    ]
    const neighbourLabelCount = [rows[rowIndex - 1], rows[rowIndex + 1]].filter(
      (other) => other?.[0].label,
    ).length
    label = ""
    row.forEach((token, offset) => {
      features[token.index].push(
        ...rowFeatures,
        `activeLabel=${label}`,
        `labelledRows=${neighbourLabelCount} ${capCount(offset)} ${boundary}`,
      )
      if (token.label?.end === token.index + 1)
        label = token.label.kind + (token.nextPunctuation[0] === ":" ? ":" : "")
    })
  })
}

/** Describes each token by its content, the labels around it and its position. */
export function getFeatures(tokens: Tokens, source: TextSource): string[][] {
  const features = tokens.map((token) => getLocalFeatures(token, tokens, source))
  for (const clause of splitAtBoundary(tokens, "punctuation")) addClauseFeatures(clause, features)
  addRowFeatures(splitAtBoundary(tokens, "gap"), features, source)
  return features
}
