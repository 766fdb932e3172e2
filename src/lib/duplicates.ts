import type { Column, Row } from "@domain/tables"
import { findColumnByRole, getCellText } from "./columnRoles"
import { groupBy } from "./groupBy"
import { getInternationalDigits } from "./phoneDigits"
import { areNearlyEqual, getComparisonKey } from "./similarity"
import { compareKeys } from "./sortRows"

interface DuplicateGroup {
  reason: "phone" | "nameAndAddress"
  /** Two or more, in table order. */
  rows: Row[]
}

interface CustomerKeys {
  phone: string
  name: string
  address: string
}

/** A node of a disjoint-set forest. */
interface Candidate extends CustomerKeys {
  row: Row
  parent?: Candidate
}

/** Each row is compared with this many neighbours in sorted order, which keeps detection n log n. */
const NEIGHBOR_COUNT = 4

/** After an edit, only the changed row's keys are computed again. */
const keyCaches = new WeakMap<Column[], WeakMap<Row, CustomerKeys>>()

function createCandidates(columns: Column[], rows: Row[]): Candidate[] {
  const phoneColumn = findColumnByRole(columns, "phone")
  const nameColumn = findColumnByRole(columns, "name")
  const addressColumn = findColumnByRole(columns, "address")
  const keyCache = keyCaches.get(columns) ?? new WeakMap<Row, CustomerKeys>()
  keyCaches.set(columns, keyCache)
  return rows.map((row) => {
    const keys = keyCache.get(row) ?? {
      phone: getInternationalDigits(getCellText(row, phoneColumn)) ?? "",
      name: getComparisonKey(getCellText(row, nameColumn)),
      address: getComparisonKey(getCellText(row, addressColumn)),
    }
    keyCache.set(row, keys)
    return { row, ...keys }
  })
}

function findRoot(candidate: Candidate): Candidate {
  let node = candidate
  while (node.parent) {
    node.parent = node.parent.parent ?? node.parent
    node = node.parent
  }
  return node
}

function linkCandidates(left: Candidate, right: Candidate): void {
  const [leftRoot, rightRoot] = [findRoot(left), findRoot(right)]
  if (leftRoot !== rightRoot) rightRoot.parent = leftRoot
}

function linkByPhone(candidates: Candidate[]): void {
  groupBy(candidates, ({ phone }) => phone).forEach((group, phone) => {
    if (phone) group.forEach((candidate) => linkCandidates(group[0], candidate))
  })
}

function linkSimilarNeighbors(block: Candidate[], sortField: "name" | "address"): void {
  block.sort((left, right) => compareKeys(left[sortField], right[sortField]))
  block.forEach((left, index) => {
    for (const right of block.slice(index + 1, index + 1 + NEIGHBOR_COUNT)) {
      if (areNearlyEqual(left.name, right.name) && areNearlyEqual(left.address, right.address)) {
        linkCandidates(left, right)
      }
    }
  })
}

function linkByNameAndAddress(candidates: Candidate[]): void {
  const comparable = candidates.filter(({ name, address }) => name && address)
  const blocksByHouseNumber = groupBy(comparable, ({ address }) => /\d+/.exec(address)?.[0])
  blocksByHouseNumber.forEach((block) => {
    linkSimilarNeighbors(block, "name")
    // A typo in a name's first letters sorts it far from its duplicate.
    if (block.length > NEIGHBOR_COUNT + 1) linkSimilarNeighbors(block, "address")
  })
}

function createGroup(members: Candidate[]): DuplicateGroup {
  const hasSamePhone = members.every(({ phone }) => phone && phone === members[0].phone)
  return { reason: hasSamePhone ? "phone" : "nameAndAddress", rows: members.map(({ row }) => row) }
}

/**
 * Finds rows with the same phone, or nearly the same name and address. A group that the seller kept
 * is left out until another row joins it.
 */
export function findDuplicateGroups(columns: Column[], rows: Row[]): DuplicateGroup[] {
  const candidates = createCandidates(columns, rows)
  linkByPhone(candidates)
  linkByNameAndAddress(candidates)
  return [...groupBy(candidates, findRoot).values()]
    .filter((members) => members.length > 1 && members.some(({ row }) => !row.isKeptDuplicate))
    .map(createGroup)
}

export function keepDuplicates(rows: Row[], rowIds: string[]): Row[] {
  const keptIds = new Set(rowIds)
  return rows.map((row) => (keptIds.has(row.id) ? { ...row, isKeptDuplicate: true } : row))
}
