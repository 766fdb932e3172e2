export interface DecodingWeights {
  /** Of the language model, relative to a recognizer. */
  language: number
  /** Of the stock recognizer, relative to the first. */
  otherView: number
}

export const HANDWRITING_WEIGHTS: DecodingWeights = { language: 0.9, otherView: 0.85 }
/** Print is legible enough for its codes and foreign words to outweigh the vocabulary. */
export const PRINT_WEIGHTS: DecodingWeights = { language: 0.4, otherView: 4 }
/** For the first reading of a line, before its page is known to be either. */
export const LINE_WEIGHTS: DecodingWeights = { language: 0.8, otherView: 0.9 }
