import type { FieldKind } from "../../types.ts"
import type { PhraseSource } from "./modelFiles.ts"

/** The share of a field's tokens that are numbers, unlisted words, or words of each source. */
export type FieldProfile = { numbers: number; unlisted: number } & {
  [Source in PhraseSource]?: number
}

const NUMERIC: FieldProfile = { numbers: 0.96, unlisted: 0.02, tableTerms: 0.01, products: 0.01 }

export const FIELD_PROFILES: Record<FieldKind, FieldProfile> = {
  name: { numbers: 0.001, unlisted: 0.05, givenNames: 0.44, surnames: 0.5, spanish: 0.01 },
  address: {
    numbers: 0.35,
    unlisted: 0.02,
    streets: 0.28,
    addressTerms: 0.25,
    districts: 0.03,
    givenNames: 0.02,
    surnames: 0.02,
    spanish: 0.03,
  },
  district: { numbers: 0.001, unlisted: 0.03, districts: 0.94, streets: 0.02, addressTerms: 0.01 },
  products: { numbers: 0.1, unlisted: 0.03, products: 0.72, spanish: 0.13, english: 0.02 },
  notes: {
    numbers: 0.06,
    unlisted: 0.02,
    remarks: 0.56,
    spanish: 0.28,
    products: 0.05,
    givenNames: 0.01,
    english: 0.02,
  },
  email: {
    numbers: 0.1,
    unlisted: 0.15,
    emailDomains: 0.3,
    givenNames: 0.2,
    surnames: 0.2,
    spanish: 0.03,
    english: 0.02,
  },
  text: {
    numbers: 0.25,
    unlisted: 0.06,
    tableTerms: 0.13,
    products: 0.14,
    spanish: 0.11,
    english: 0.06,
    givenNames: 0.06,
    surnames: 0.05,
    remarks: 0.05,
    streets: 0.03,
    addressTerms: 0.03,
    districts: 0.03,
  },
  quantity: { numbers: 0.9, unlisted: 0.005, products: 0.095 },
  number: NUMERIC,
  phone: NUMERIC,
  rut: NUMERIC,
}
