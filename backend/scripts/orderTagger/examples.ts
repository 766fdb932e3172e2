import { createChatContent } from "../../bench/cases/orders/chats.ts"
import { createPageContent } from "../../bench/cases/orders/pages.ts"
import type { Block, Line, Part } from "../../bench/cases/orders/parts.ts"
import type { OrderContext } from "../../bench/cases/orders/wording.ts"
import { createRow, getRuns } from "../../src/extraction/orders/layout/rows.ts"
import { TAG_INDEXES, type Tag } from "../../src/extraction/orders/tagging/tags.ts"
import { tokenizeRuns, type Token } from "../../src/extraction/orders/tagging/tokens.ts"
import type { TextSource } from "../../src/extraction/orders/types.ts"
import { createLineFromText } from "../../src/extraction/textLine.ts"
import type { TextLine } from "../../src/extraction/types.ts"
import { misreadText, substituteUnseenWords } from "./noise.ts"

export interface Example {
  source: TextSource
  tokens: Token[]
  tagIndexes: number[]
}

/** Text with the part that each character came from. */
interface TracedText {
  text: string
  parts: Part[]
}

const PAGE_ERROR_RATES = [0, 0, 0.01, 0.03, 0.06, 0.12]
const CHAT_ERROR_RATES = [0, 0, 0, 0.005, 0.02]
const CHARACTER_WIDTH = 10
const ROW_PITCH = 30
const GAP_WIDTH = 40
/** The detector sometimes splits a line at an ordinary space. */
const SPURIOUS_GAP_RATES = [0, 0, 0, 0, 0, 0, 0.05, 0.3]

function traceLine(
  line: Line,
  errorRate: number,
  hasLabelGaps: boolean,
  context: OrderContext,
): TracedText {
  const { random } = context
  const gapRate = errorRate > 0 ? random.pick(SPURIOUS_GAP_RATES) : 0
  const texts = line.map((part) => {
    const text = misreadText(substituteUnseenWords(part, context), errorRate, random)
    const gap = hasLabelGaps && part.role.startsWith("cue") ? "\t" : ""
    return text.replace(/ /g, () => (random.boolean(gapRate) ? "\t" : " ")) + gap
  })
  return {
    text: texts.join(""),
    parts: line.flatMap((part, index) => Array<Part>(texts[index].length).fill(part)),
  }
}

function splitTracedText({ text, parts }: TracedText, pattern: RegExp): TracedText[] {
  return [...text.matchAll(pattern)].map((match) => ({
    text: match[0],
    parts: parts.slice(match.index, match.index + match[0].length),
  }))
}

/** Wraps the blocks at `columnCount` characters and places them as a page's lines would be. */
function layOutBlocks(blocks: readonly TracedText[][], columnCount: number) {
  const partsByLine = new Map<TextLine, Part[]>()
  const wrapPattern = new RegExp(String.raw`\S.{0,${columnCount}}(?=\s|$)|\S+`, "g")
  let top = 0
  const rows = blocks.flatMap((block) => {
    top += ROW_PITCH
    return block
      .flatMap((line) => splitTracedText(line, wrapPattern))
      .map((row) => {
        top += ROW_PITCH
        let left = 0
        return createRow(
          splitTracedText(row, /\S[^\t]*/g).map(({ text, parts }) => {
            const line = createLineFromText(text, { left, top })
            partsByLine.set(line, parts)
            left = line.box.right + GAP_WIDTH
            return line
          }),
        )
      })
  })
  return { rows, partsByLine }
}

function createBlocks(isChat: boolean, context: OrderContext): Block[] {
  if (isChat)
    return createChatContent(context)
      .messages.filter(({ isIncoming }) => isIncoming)
      .map(({ block }) => block)
  const layout = context.random.pick([
    "labelled",
    "labelled",
    "unlabelled",
    "unlabelled",
    "unlabelled",
    "unlabelled",
    "one-line",
    "slip",
  ] as const)
  const { title, blocks, hasBlankLines } = createPageContent(layout, context)
  const allBlocks = title ? [[title], ...blocks] : blocks
  return hasBlankLines ? allBlocks : [allBlocks.flat()]
}

function getTagIndex(part: Part, previousPart: Part | undefined): number {
  const tag =
    part.role in TAG_INDEXES
      ? part.role
      : `${part === previousPart ? "inside" : "start"}:${part.role}`
  return TAG_INDEXES[tag as Tag]
}

/** Generates one page or chat with recognition errors, and the true tag of each of its tokens. */
export function createExample(context: OrderContext): Example {
  const { random } = context
  const isChat = random.boolean(0.55)
  const isPasted = random.boolean(0.2)
  const errorRate = isPasted ? 0 : random.pick(isChat ? CHAT_ERROR_RATES : PAGE_ERROR_RATES)
  const hasLabelGaps = !isChat && random.boolean(0.2)
  const blocks = createBlocks(isChat, context).map((block) =>
    block.map((line) => traceLine(line, errorRate, hasLabelGaps, context)),
  )
  const columnCount = isPasted ? 1000 : isChat || random.boolean(0.35) ? random.int(22, 48) : 120
  const { rows, partsByLine } = layOutBlocks(
    isChat && random.boolean(isPasted ? 0.5 : 0.05) ? [blocks.flat()] : blocks,
    columnCount,
  )
  const tokens = tokenizeRuns(
    getRuns(rows, {
      blockPitch: ROW_PITCH,
      rightLimit: isChat || isPasted ? columnCount * CHARACTER_WIDTH : undefined,
    }),
  )
  const parts = tokens.flatMap(
    ({ run, start, end }) => partsByLine.get(run.line)?.[Math.floor((start + end) / 2)] ?? [],
  )
  const imageSource = isChat && random.boolean(0.9) ? "chat" : "page"
  return {
    source: isPasted && (!isChat || random.boolean(0.6)) ? "text" : imageSource,
    tokens,
    tagIndexes: parts.map((part, index) => getTagIndex(part, parts[index - 1])),
  }
}
