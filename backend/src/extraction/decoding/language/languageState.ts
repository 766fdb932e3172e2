/**
 * A language model or grammar after a prefix of folded text. Scores are natural logarithms, added
 * to the recognizer's log-likelihood; 0 means that the text is as expected as an arbitrary one.
 */
export interface LanguageState {
  score: number
  advance(symbol: string): LanguageState
  /** The score of the prefix as a complete value. */
  getFinalScore(): number
}
