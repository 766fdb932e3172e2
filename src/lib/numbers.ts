const CURRENCY_AND_SPACING = /[$\s]|clp|\.-$/gi
/** Chilean notation: a point groups thousands and a comma starts the decimals. */
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/
const PLAIN_NUMBER = /^-?\d+([.,]\d+)?$/

/** Parses "12", "1,5", "2.5" or "$12.990". Returns undefined when `text` is not one number. */
export function parseNumber(text: string): number | undefined {
  const compact = text.replace(CURRENCY_AND_SPACING, "")
  const ungrouped = GROUPED_NUMBER.test(compact) ? compact.replace(/\./g, "") : compact
  return PLAIN_NUMBER.test(ungrouped) ? Number(ungrouped.replace(",", ".")) : undefined
}

export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000).replace(".", ",")
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum)
}
