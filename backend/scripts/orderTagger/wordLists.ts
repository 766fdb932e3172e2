import { foldText } from "../../src/domain/text.ts"
import {
  CUE_LIST,
  FUNCTION_WORD_LIST,
  KEYWORD_LIST,
  REMARK_LIST,
  SMALL_TALK_LIST,
  type WordLists,
} from "../../src/extraction/orders/tagging/lexicon.ts"
import { getSectionWords, type Wording } from "../../bench/cases/orders/wording.ts"
import type { ReferenceData } from "../../bench/cases/referenceData.ts"

const COMMON_NAME_COUNT = 1000
const COMMON_STREET_COUNT = 800
const COMMON_WORD_COUNT = 2000
const KEYWORD_COUNT = 300
const DATA_SECTIONS = new Set(["anyWord", "streetName"])

function getWords(entries: readonly { value: string }[], start: number, end?: number): string[] {
  const text = entries
    .slice(start, end)
    .map(({ value }) => value)
    .join(" ")
  return [...new Set(foldText(text).match(/[a-z]+/g))]
}

/** The tagger's word classes, most telling first. */
export function createWordLists(wording: Wording, data: ReferenceData): WordLists {
  const functionWords = getSectionWords(wording, ["function"])
  const getContentWords = (...sections: string[]) =>
    getSectionWords(wording, sections).filter((word) => !functionWords.includes(word))
  const sections = [...wording.keys()].filter((section) => !DATA_SECTIONS.has(section))
  const productSections = ["productNoun", "material", "modifier", "brand", "nickname"]
  return {
    [KEYWORD_LIST]: [
      ...new Set([
        ...getSectionWords(
          wording,
          sections.filter((section) => !productSections.includes(section)),
        ),
        ...getWords(data.words, 0, KEYWORD_COUNT),
      ]),
    ],
    [FUNCTION_WORD_LIST]: functionWords,
    count: getContentWords("countWord"),
    streetType: getContentWords("streetType"),
    unit: getContentWords("unit"),
    givenName: [...getWords(data.givenNames, 0, COMMON_NAME_COUNT), ...getContentWords("nickname")],
    product: getContentWords("productNoun", "container"),
    surname: getWords(data.surnames, 0, COMMON_NAME_COUNT),
    modifier: getContentWords("modifier", "material", "size", "brand"),
    [REMARK_LIST]: getContentWords(
      "paymentRemark",
      "deliveryRemark",
      "accessRemark",
      "itemRemark",
      "chatRemark",
      "day",
      "hour",
    ),
    [SMALL_TALK_LIST]: getContentWords("greeting", "closing", "please", "apology"),
    [CUE_LIST]: getContentWords(...sections.filter((section) => section.startsWith("say."))),
    street: getWords(data.streets, 0, COMMON_STREET_COUNT),
    word: getWords(data.words, 0, COMMON_WORD_COUNT),
    rareGivenName: getWords(data.givenNames, COMMON_NAME_COUNT),
    rareSurname: getWords(data.surnames, COMMON_NAME_COUNT),
    rareStreet: getWords(data.streets, COMMON_STREET_COUNT),
    rareWord: getWords(data.words, COMMON_WORD_COUNT),
  }
}
