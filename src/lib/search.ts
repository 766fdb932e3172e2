import type { Row } from "@domain/tables"
import { foldText } from "@domain/text"

/** The spacing and punctuation inside a phone number, a RUT or an amount. */
const DIGIT_SEPARATORS = /(\d)[ ().-]+(?=\d)/g
const PHONE_PREFIX = /^\(?(?:\+56|\+)?(?=\d)/

function normalizeText(text: string): string {
  return foldText(text).replace(DIGIT_SEPARATORS, "$1")
}

/** Returns the text that a query matcher tests. Build it once for each record. */
export function createSearchText(values: string[]): string {
  return normalizeText(values.join("|"))
}

/** Matches a search text that holds every word of `query`, ignoring case, accents and phone spacing. */
export function createQueryMatcher(query: string): (searchText: string) => boolean {
  const terms = normalizeText(query)
    .split(" ")
    .map((term) => term.replace(PHONE_PREFIX, ""))
  return (searchText) => terms.every((term) => searchText.includes(term))
}

const searchTextsByRow = new WeakMap<Row, string>()

function getRowSearchText(row: Row): string {
  let searchText = searchTextsByRow.get(row)
  if (searchText === undefined) {
    searchText = createSearchText(Object.values(row.cells))
    searchTextsByRow.set(row, searchText)
  }
  return searchText
}

/** Builds the search texts ahead of the first query. */
export function indexRows(rows: Row[]): void {
  rows.forEach(getRowSearchText)
}

/** Returns the rows that match `query`, or `rows` itself when `query` is blank. */
export function searchRows(rows: Row[], query: string): Row[] {
  if (query.trim() === "") return rows
  const isMatch = createQueryMatcher(query)
  return rows.filter((row) => isMatch(getRowSearchText(row)))
}
