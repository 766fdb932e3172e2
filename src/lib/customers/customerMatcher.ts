import { getEditDistance } from "@domain/text"
import { areNearlyEqual } from "../similarity"
import type { Customer } from "./customerIndex"
import type { Order } from "./orders"

/** The same phone scores this alone; otherwise it takes two of phone, name and address. */
const MATCH_SCORE = 2

function getNationalDigits({ phoneKey, values }: Order): string {
  return (phoneKey || values.phone.replace(/\D/g, "")).replace(/^56/, "")
}

/** True when one digit is wrong, missing or extra. */
export function differByOneDigit(left: Order, right: Order): boolean {
  return getEditDistance(getNationalDigits(left), getNationalDigits(right)) === 1
}

/** Two orders that reach `MATCH_SCORE` share half of the phone, or the house number. */
function listContactKeys(order: Order): string[] {
  const digits = getNationalDigits(order)
  const houseNumber = /\d+/.exec(order.addressKey)?.[0] ?? order.addressKey
  return [digits.slice(0, 4), digits.slice(-4), houseNumber].filter(Boolean)
}

/** One misread letter leaves the given name or the surname intact. */
function listAllKeys(order: Order): string[] {
  return listContactKeys(order).concat(order.nameKey.split(" ", 2))
}

/** Many customers share a name word, so those keys serve only a match by name alone. */
function listLookupKeys(scanned: Order): string[] {
  return scanned.phoneKey ? listContactKeys(scanned) : listAllKeys(scanned)
}

function haveSimilarKey(left: Order, right: Order, key: "nameKey" | "addressKey"): boolean {
  return left[key] !== "" && areNearlyEqual(left[key], right[key])
}

function scoreMatch(scanned: Order, saved: Order): number {
  const hasSamePhone = scanned.phoneKey !== "" && scanned.phoneKey === saved.phoneKey
  const textScore =
    Number(haveSimilarKey(scanned, saved, "nameKey")) +
    Number(haveSimilarKey(scanned, saved, "addressKey"))
  if (hasSamePhone) return textScore + MATCH_SCORE
  return textScore > 0 && differByOneDigit(scanned, saved) ? textScore + 1 : textScore
}

interface Candidate {
  customer: Customer
  order: Order
}

function selectCustomer(scanned: Order, candidates: Candidate[]): Customer | undefined {
  const [best] = candidates
    .map(({ customer, order }) => ({ customer, score: scoreMatch(scanned, order) }))
    .filter(({ score }) => score >= MATCH_SCORE)
    .sort((left, right) => right.score - left.score)
  if (best || scanned.phoneKey) return best?.customer
  // Without a phone to contradict it, a name that only one customer has is enough.
  const namesakes = candidates.filter(({ order }) => haveSimilarKey(scanned, order, "nameKey"))
  const customer = namesakes[0]?.customer
  return namesakes.every((namesake) => namesake.customer === customer) ? customer : undefined
}

/** Returns, for each of `scannedOrders`, the saved customer who probably placed it. */
export function matchCustomers(
  scannedOrders: Order[],
  customers: Customer[],
): (Customer | undefined)[] {
  const candidatesByKey = new Map(
    scannedOrders.flatMap(listLookupKeys).map((key): [string, Candidate[]] => [key, []]),
  )
  for (const customer of customers) {
    for (const order of customer.orders) {
      for (const key of listAllKeys(order)) candidatesByKey.get(key)?.push({ customer, order })
    }
  }
  return scannedOrders.map((order) =>
    selectCustomer(
      order,
      listLookupKeys(order).flatMap((key) => candidatesByKey.get(key) ?? []),
    ),
  )
}
