import { createFuzzyLookup, getEditTolerance } from "./fuzzyIndex.ts"

/** Folded words by class, such as "givenName", "product" or "remark". */
export type WordLists = Record<string, string[]>

export interface WordInfo {
  /** The word itself, or its corrected spelling, when the tagger has weights for it; else "?". */
  keyword: string
  /** The names of the lists that hold the word, in the order of `WordLists`. */
  classes: string[]
  isExact: boolean
}

export type Lexicon = (foldedWord: string) => WordInfo

/** The list of words that have weights of their own. It is not a class. */
export const KEYWORD_LIST = "keyword"
/** Words of delivery and payment remarks. */
export const REMARK_LIST = "remark"
/** Words of greetings, thanks and apologies. */
export const SMALL_TALK_LIST = "smallTalk"
/** Words of phrases that announce a value, such as "vivo en". */
export const CUE_LIST = "cue"
export const FUNCTION_WORD_LIST = "function"
/** Lists with this prefix are too long and too rare to correct a misread word towards. */
const RARE_LIST_PREFIX = "rare"

const MAX_EDIT_COUNT = 2
const UNKNOWN_WORD: WordInfo = { keyword: "?", classes: ["unknown"], isExact: false }

export function createLexicon(wordLists: WordLists): Lexicon {
  const infos = new Map<string, WordInfo>()
  const lists = Object.entries(wordLists)
  for (const [listName, words] of lists) {
    for (const word of words) {
      const info = infos.get(word) ?? { keyword: UNKNOWN_WORD.keyword, classes: [], isExact: true }
      if (listName === KEYWORD_LIST) info.keyword = word
      else info.classes.push(listName)
      infos.set(word, info)
    }
  }
  const findWord = createFuzzyLookup(
    lists.flatMap(([name, words]) => (name.startsWith(RARE_LIST_PREFIX) ? [] : words)),
  )
  return (word) => {
    const exactInfo = infos.get(word)
    if (exactInfo) return exactInfo
    const match = findWord(word, Math.min(MAX_EDIT_COUNT, getEditTolerance(word)))
    return { ...UNKNOWN_WORD, ...(match && infos.get(match.key)), isExact: false }
  }
}
