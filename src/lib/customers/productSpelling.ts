import { parseProductItems } from "@domain/products"
import { getEditDistance } from "@domain/text"
import { getProductKey } from "../orderItems"
import type { Order } from "./orders"

const CHARACTERS_PER_TYPO = 5
const MAX_TYPO_COUNT = 3

/** By product key, the spelling of each product that `orders` name in an unflagged cell. */
export function listKnownProducts(orders: Order[]): Map<string, string> {
  const confirmedOrders = orders.filter(({ flaggedRoles }) => !flaggedRoles.includes("products"))
  const cellTexts = new Set(confirmedOrders.map(({ values }) => values.products))
  const descriptions = new Set(
    [...cellTexts].flatMap(parseProductItems).map(({ description }) => description),
  )
  return new Map(
    Array.from(descriptions, (description) => [getProductKey(description), description]),
  )
}

function findCloseSpelling(description: string, knownProducts: Map<string, string>) {
  const key = getProductKey(description)
  if (knownProducts.has(key)) return undefined
  let maxDistance = Math.min(MAX_TYPO_COUNT, Math.floor(key.length / CHARACTERS_PER_TYPO))
  let closestSpelling: string | undefined
  for (const [knownKey, spelling] of knownProducts) {
    if (Math.abs(knownKey.length - key.length) > maxDistance) continue
    const distance = getEditDistance(key, knownKey)
    if (distance > maxDistance) continue
    closestSpelling = spelling
    maxDistance = distance - 1
  }
  return closestSpelling
}

/** Returns `text` with each unknown product that nearly matches a known one spelled as that one. */
export function respellProducts(text: string, knownProducts: Map<string, string>): string {
  return parseProductItems(text).reduce((result, { description }) => {
    const spelling = findCloseSpelling(description, knownProducts)
    return spelling ? result.replace(description, () => spelling) : result
  }, text)
}
