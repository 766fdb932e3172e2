import { cleanPhone } from "../../domain/phone.ts"
import { cleanRut } from "../../domain/rut.ts"
import { findComuna } from "../../domain/comunas.ts"
import type { FieldKind } from "../types.ts"
import { type Hypothesis, searchBeam } from "./beamSearch.ts"
import { alignText, getEmittedText, getGreedyLogLikelihood, getLogLikelihood } from "./ctc.ts"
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

/** The log-probability that a district is one particular place outside DISTRICT_SPELLINGS. */
const UNLISTED_DISTRICT_SCORE = -8
const UNLISTED_LETTER_SCORE = -2

/** A candidate value of a cell. */
export interface Reading {
  /** Equal for readings of the same value. */
  key: string
  /** The logarithm of the unnormalized posterior probability. */
  score: number
  /** How much less likely the recognizer finds it than its own best reading, as a logarithm. */
  correction: number
  getText(): string
}

function getCorrection(greedyLogLikelihood: number, { score, languageScore }: Hypothesis): number {
  return Math.max(0, greedyLogLikelihood - (score - languageScore))
}

function readText(frames: Lattice, kind: FieldKind, expectedTexts?: readonly string[]): Reading[] {
  const lattice = mergeSymbols(frames, mapTextSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(lattice)
  return searchBeam(lattice, createTextState(kind, expectedTexts)).map((hypothesis) => ({
    key: getComparisonKey(hypothesis.text),
    score: hypothesis.score,
    correction: getCorrection(greedyLogLikelihood, hypothesis),
    getText: () =>
      getEmittedText(restoreCharacters(frames, alignText(lattice, hypothesis.text))).trim(),
  }))
}

const DIGIT_FIELDS = {
  phone: { mapSymbols: mapDigitSymbols, grammar: PHONE_GRAMMAR, clean: cleanPhone },
  rut: { mapSymbols: mapRutSymbols, grammar: RUT_GRAMMAR, clean: cleanRut },
}

/** Digits that the grammar does not favour are given as written, with their punctuation. */
function readDigits(frames: Lattice, kind: "phone" | "rut"): Reading[] {
  const { mapSymbols, grammar, clean } = DIGIT_FIELDS[kind]
  const lattice = mergeSymbols(frames, mapSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(mergeSymbols(frames, mapAlphanumericSymbols))
  return searchBeam(lattice, grammar).map((hypothesis) => ({
    key: clean(hypothesis.text).value,
    score: hypothesis.score,
    correction: getCorrection(greedyLogLikelihood, hypothesis),
    getText: () =>
      hypothesis.languageScore > 0 && clean(hypothesis.text).isValid
        ? hypothesis.text
        : readText(frames, kind)[0].getText(),
  }))
}

/** Scores every comuna, since one illegible letter can hide the right one from a beam search. */
function readDistrict(frames: Lattice): Reading[] {
  const lattice = mergeSymbols(frames, mapAlphanumericSymbols)
  const greedyLogLikelihood = getGreedyLogLikelihood(lattice)
  const listed = DISTRICT_SPELLINGS.map(({ spelling, name, prior }) => {
    const loss = greedyLogLikelihood - getLogLikelihood(lattice, spelling.replaceAll(" ", ""))
    const correction = Math.max(0, loss)
    return { key: name, score: Math.log(prior) - loss, correction, getText: () => name }
  })
  const [written] = readText(frames, "district")
  const name = findComuna(written.key)
  const spellingScore = name ? 0 : UNLISTED_LETTER_SCORE * written.key.length
  const score = UNLISTED_DISTRICT_SCORE + spellingScore - written.correction
  return [...listed, { ...written, key: name ?? written.key, score }].sort(
    (first, second) => second.score - first.score,
  )
}

/** The candidate values of `kind` that `frames` may show. There is at least one; the best is first. */
export function findReadings(
  frames: Lattice,
  kind: FieldKind,
  expectedTexts?: readonly string[],
): Reading[] {
  if (kind === "phone" || kind === "rut") return readDigits(frames, kind)
  return kind === "district" ? readDistrict(frames) : readText(frames, kind, expectedTexts)
}
