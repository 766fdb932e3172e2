import { cleanPhone } from "../../domain/phone.ts"
import { cleanRut } from "../../domain/rut.ts"
import { findComuna } from "../../domain/comunas.ts"
import type { FieldKind } from "../types.ts"
import { searchBeam } from "./beamSearch.ts"
import {
  alignText,
  type Emission,
  getEmittedText,
  getGreedyLogLikelihood,
  getLogLikelihood,
} from "./ctc.ts"
import { DISTRICT_SPELLINGS } from "./districtSpellings.ts"
import { PHONE_GRAMMAR, RUT_GRAMMAR } from "./language/digitGrammars.ts"
import { createTextState } from "./language/textModel.ts"
import { type Lattice, mergeSymbols } from "./lattice.ts"
import { getComparisonKey } from "./normalization.ts"
import { restoreCharacters } from "./restoreCharacters.ts"
import {
  mapAlphanumericSymbols,
  mapDigitSymbols,
  mapRutSymbols,
  mapTextSymbols,
} from "./symbolMaps.ts"
import { getValueScore } from "./valueScore.ts"

/** Of the language model, relative to the recognizer. */
const LANGUAGE_WEIGHT = 0.65
/** The log-probability that a district is one particular place outside DISTRICT_SPELLINGS. */
const UNLISTED_DISTRICT_SCORE = -8
const UNLISTED_LETTER_SCORE = -2

export interface DecodeOptions {
  /** Readings of other cells that this one may repeat. */
  expectedTexts?: readonly string[]
  /** A log-prior for a folded reading, such as its likeness to the rest of its column. */
  getColumnScore?: (foldedText: string) => number
  /** Favours a valid phone, RUT or district, but neither rewrites it nor flags an invalid one. */
  keepsWrittenForm?: boolean
}

/** A candidate value of a cell. */
export interface Reading {
  /** Equal for readings of the same value. */
  key: string
  /** The logarithm of the unnormalized posterior probability. */
  score: number
  /** The recognizer's part of `score`. */
  logLikelihood: number
  /** How much less likely the recognizer finds it than its own best reading, as a logarithm. */
  correction: number
  getText(): string
}

export interface TextReading extends Reading {
  frameCount: number
  getEmissions(): Emission[]
}

function compareScores(first: Reading, second: Reading): number {
  return second.score - first.score
}

function getEvidence(logLikelihood: number, greedyLogLikelihood: number) {
  return { logLikelihood, correction: Math.max(0, greedyLogLikelihood - logLikelihood) }
}

/** The readings of `frames` as written, best first. */
export function readText(
  frames: Lattice,
  kind: FieldKind,
  options: DecodeOptions = {},
): TextReading[] {
  const lattice = mergeSymbols(frames, mapTextSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(lattice)
  return searchBeam(lattice, createTextState(kind, LANGUAGE_WEIGHT, options.expectedTexts))
    .map((hypothesis) => {
      const text = hypothesis.text.trim()
      const getEmissions = () => restoreCharacters(frames, alignText(lattice, hypothesis.text))
      return {
        key: getComparisonKey(text),
        score: hypothesis.score + getValueScore(text, kind) + (options.getColumnScore?.(text) ?? 0),
        ...getEvidence(hypothesis.logLikelihood, greedyLogLikelihood),
        frameCount: frames.rows.length,
        getEmissions,
        getText: () => getEmittedText(getEmissions()).trim(),
      }
    })
    .sort(compareScores)
}

const DIGIT_FIELDS = {
  phone: { mapSymbols: mapDigitSymbols, grammar: PHONE_GRAMMAR, clean: cleanPhone },
  rut: { mapSymbols: mapRutSymbols, grammar: RUT_GRAMMAR, clean: cleanRut },
}

/** Digits that the grammar does not favour are given as written, with their punctuation. */
function readDigits(frames: Lattice, kind: "phone" | "rut", options: DecodeOptions): Reading[] {
  const { mapSymbols, grammar, clean } = DIGIT_FIELDS[kind]
  const lattice = mergeSymbols(frames, mapSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(mergeSymbols(frames, mapAlphanumericSymbols))
  return searchBeam(lattice, grammar).map((hypothesis) => ({
    key: clean(hypothesis.text).value,
    score: hypothesis.score,
    ...getEvidence(hypothesis.logLikelihood, greedyLogLikelihood),
    getText: () =>
      hypothesis.score > hypothesis.logLikelihood && clean(hypothesis.text).isValid
        ? hypothesis.text
        : readText(frames, kind, options)[0].getText(),
  }))
}

/** Scores every comuna, since one illegible letter can hide the right one from a beam search. */
function readDistrict(frames: Lattice, options: DecodeOptions): Reading[] {
  const lattice = mergeSymbols(frames, mapAlphanumericSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(lattice)
  const listed = DISTRICT_SPELLINGS.map(({ spelling, name, prior }) => {
    const logLikelihood = getLogLikelihood(lattice, spelling.replaceAll(" ", ""))
    const evidence = getEvidence(logLikelihood, greedyLogLikelihood)
    return { key: name, score: logLikelihood + Math.log(prior), ...evidence, getText: () => name }
  })
  const [written] = readText(frames, "district", options)
  const name = findComuna(written.key)
  const spellingScore = name ? 0 : UNLISTED_LETTER_SCORE * written.key.length
  const score = written.logLikelihood + UNLISTED_DISTRICT_SCORE + spellingScore
  return [...listed, { ...written, key: name ?? written.key, score }].sort(compareScores)
}

/** The candidate values of `kind` that `frames` may show. There is at least one; the best is first. */
export function findReadings(frames: Lattice, kind: FieldKind, options: DecodeOptions): Reading[] {
  if (options.keepsWrittenForm) return readText(frames, kind, options)
  if (kind === "phone" || kind === "rut") return readDigits(frames, kind, options)
  return kind === "district" ? readDistrict(frames, options) : readText(frames, kind, options)
}
