import { sortBy, uniqBy } from "es-toolkit"
import { createCell, flagCell } from "../../cell.ts"
import type { ExtractedCell } from "../../types.ts"
import type { Entry, Order, OrderField } from "../types.ts"
import { combineCells, getValueKey, joinCells } from "./cells.ts"

interface ResolvedValue {
  cell: ExtractedCell
  /** Competing values, which are kept in Notes. */
  surplus: ExtractedCell[]
}

const UNIT_WORD = String.raw`(?:departamento|depto|dpto|depa|dep|dto|apto|casa|block|bloque|torre|piso|oficina|of|local|sitio|parcela|lote)`
const UNIT = new RegExp(String.raw`\b${UNIT_WORD}\b\.? ?#?\w{1,6}`, "i")
const UNIT_START = new RegExp(
  String.raw`^(?:${UNIT_WORD}|villa|poblaci[oó]n|pobl?|condominio|cond|edificio|sector)\b`,
  "i",
)
const BARE_NUMBER = /^#? ?\d{1,5}$/
/** The first number after a word, so that the 5 of "5 Norte 120" is skipped. */
const STREET_NUMBER = /(?<=\p{L}[\s.,#°º]{1,4})\d{1,5}\b(?! (?:de|norte|sur|oriente|poniente)\b)/iu
/** "Ñuñoa, Santiago" names the comuna and then its city. */
const CAPITAL = "Santiago"
const INVALID_REASONS: ExtractedCell["flagReason"][] = [
  "invalidPhone",
  "invalidRut",
  "unknownDistrict",
]

/**
 * The last correction wins. Values that merely compete are flagged: a chat's latest is chosen, and
 * a page's first labelled one.
 */
function selectValue(entries: readonly Entry[], isChat: boolean): ResolvedValue {
  const isValid = ({ cell }: Entry) => !INVALID_REASONS.includes(cell.flagReason)
  const correctionIndex = entries.findLastIndex((entry) => entry.isCorrection && isValid(entry))
  const candidates = entries.slice(Math.max(0, correctionIndex))
  const ranked = sortBy(isChat ? candidates.reverse() : candidates, [
    (entry) => !isValid(entry),
    ({ hasLabel }) => !isChat && !hasLabel,
    ({ cell }) => cell.flagReason === "uncertainLayout",
  ])
  const [cell = createCell(), ...surplus] = uniqBy(
    ranked.map((entry) => entry.cell),
    getValueKey,
  )
  const rivals = entries.filter((entry) => getValueKey(entry.cell) !== getValueKey(cell))
  const selected = {
    ...cell,
    alternatives: [...rivals.slice(-1).map((entry) => entry.cell.text), ...cell.alternatives],
  }
  const isAmbiguous = surplus.length > 0 || rivals.some(({ isCorrection }) => isCorrection)
  return { cell: isAmbiguous ? flagCell(selected, "uncertainLayout") : selected, surplus }
}

function isAddressPart({ text }: ExtractedCell): boolean {
  return UNIT_START.test(text) || BARE_NUMBER.test(text) || !/\d|s\/n/i.test(text)
}

/** Appends a unit to `address`, or applies a correction of its number or unit alone. */
function amendAddress(address: ExtractedCell, { cell, isCorrection }: Entry): ExtractedCell {
  const target = BARE_NUMBER.test(cell.text) ? STREET_NUMBER : UNIT
  const isReplacement =
    isCorrection && target.test(address.text) && (target === STREET_NUMBER || UNIT.test(cell.text))
  if (!isReplacement) {
    const joined = joinCells([address, cell], " ")
    return UNIT_START.test(cell.text) || isAddressPart(address)
      ? joined
      : flagCell(joined, "uncertainLayout")
  }
  const amended = combineCells([address, cell], ([text, part]) =>
    text.replace(target, () => part.replace(/^# ?/, "")),
  )
  return flagCell({ ...amended, alternatives: [address.text] }, "corrected")
}

/** An address that still lacks its street or its number afterwards is flagged. */
function joinAddressParts(entries: readonly Entry[]): Entry[] {
  const addresses: Entry[] = []
  for (const entry of entries) {
    const previous = addresses.at(-1)
    const isPart =
      previous &&
      (isAddressPart(entry.cell) || (isAddressPart(previous.cell) && !entry.isCorrection))
    if (isPart) previous.cell = amendAddress(previous.cell, entry)
    else addresses.push({ ...entry })
  }
  return addresses.map((entry) =>
    isAddressPart(entry.cell) ? { ...entry, cell: flagCell(entry.cell, "uncertainLayout") } : entry,
  )
}

function removeCapital(entries: readonly Entry[]): readonly Entry[] {
  const others = entries.filter(
    ({ cell, isCorrection }, index) =>
      cell.text !== CAPITAL || (isCorrection && !entries[index - 1]?.isCorrection),
  )
  return others.length > 0 ? others : entries
}

/** Returns the one value of `field` in `order`, falling back on the chat's contact. */
export function resolveValue(order: Order, field: OrderField): ResolvedValue {
  const entries = order.entries.filter((entry) => entry.field === field)
  if (entries.length === 0 && order.contact?.field === field)
    return { cell: order.contact.cell, surplus: [] }
  if (field === "address") return selectValue(joinAddressParts(entries), order.isChat)
  return selectValue(field === "district" ? removeCapital(entries) : entries, order.isChat)
}
