import { randomInt } from "node:crypto"
import type { ApiConfig } from "../../config.ts"

/** Omits look-alike characters, and "-" and "_", which chat apps cut from the end of a link. */
const SLUG_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz"
const SLUG_LENGTH = 10

export const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`)

export function createSlug(): string {
  const pickCharacter = () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)]
  return Array.from({ length: SLUG_LENGTH }, pickCharacter).join("")
}

export function getFormUrl(config: ApiConfig, slug: string): string {
  return `${config.PUBLIC_URL}/f/${slug}`
}
