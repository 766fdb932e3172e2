/** A space marks both ends of a word. */
export const SPELLING_SYMBOLS = " abcdefghijklmnopqrstuvwxyzñ"
export const CONTEXT_LENGTH = 3
/** Model files store a probability as the integer cost -ln(probability) * COST_SCALE. */
export const COST_SCALE = 10

const CONTEXT_COUNT = SPELLING_SYMBOLS.length ** CONTEXT_LENGTH

function getNgramIndex(context: number, symbol: string): number {
  return context * SPELLING_SYMBOLS.length + SPELLING_SYMBOLS.indexOf(symbol)
}

/** A context encodes the last CONTEXT_LENGTH letters. It is 0 at the start of a word. */
export function appendToContext(context: number, symbol: string): number {
  return getNgramIndex(context, symbol) % CONTEXT_COUNT
}

/** The probability of `symbol` after `context` in a word that no phrase model lists. */
export function getSpellingProbability(costs: Uint8Array, context: number, symbol: string): number {
  return Math.exp(-costs[getNgramIndex(context, symbol)] / COST_SCALE)
}
