import { searchComunas } from "@domain/comunas"
import type { Column, Row } from "@domain/tables"
import { getCellText } from "./columnRoles"

const MAX_SUGGESTION_COUNT = 5

/**
 * Returns the values to offer in place of `text`: the cell's alternatives and, for a district, the
 * comunas that complete it, which come first once the seller types.
 */
export function listCellSuggestions(row: Row, column: Column, text: string): string[] {
  const alternatives = row.details?.[column.id]?.alternatives ?? []
  const readings = alternatives.length > 0 ? [getCellText(row, column), ...alternatives] : []
  const comunas = column.kind === "district" ? searchComunas(text, MAX_SUGGESTION_COUNT) : []
  const values = readings.includes(text) ? [...readings, ...comunas] : [...comunas, ...readings]
  return [...new Set(values)]
    .filter((value) => value !== "" && value !== text.trim())
    .slice(0, MAX_SUGGESTION_COUNT)
}

/** Splits `value` into the start that it shares with `reference`, the rest, and the shared end. */
export function splitAtDifference(value: string, reference: string): [string, string, string] {
  const [characters, referenceCharacters] = [[...value], [...reference]]
  const maxLength = Math.min(characters.length, referenceCharacters.length)
  let start = 0
  while (start < maxLength && characters[start] === referenceCharacters[start]) start++
  const shift = referenceCharacters.length - characters.length
  let end = characters.length
  while (
    Math.min(end, end + shift) > start &&
    characters[end - 1] === referenceCharacters[end + shift - 1]
  )
    end--
  const joinRange = (from: number, to?: number) => characters.slice(from, to).join("")
  return [joinRange(0, start), joinRange(start, end), joinRange(end)]
}
