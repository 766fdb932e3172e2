import { getTextHeight } from "../../geometry.ts"
import { foldText } from "../../../domain/text.ts"
import type { Page, TextLine } from "../../types.ts"
import { getContentLines, hasStatusBar, TITLE_BAR_BOTTOM } from "../layout/interfaceText.ts"
import { hasColoredBackground } from "./colors.ts"

const PRESENCE_TEXT =
  /^(?:en ?linea|online|ult\W{0,2}(?:ima )?vez|last seen|escribiendo|typing|activ[oae]\b|toca (?:aqui|para)|tap (?:here|for)|cuenta de empresa|business (?:account|chat)|chat (?:comercial|de negocios))/
/** In text heights: how far a handle may be from the left edge and the bottom of the title. */
const MAX_SUBTITLE_OFFSET = 0.6

/** On a cropped screenshot, the title is indented by the avatar and is not in an outgoing bubble. */
function looksLikeTitle({ box }: TextLine, lines: readonly TextLine[], page: Page): boolean {
  const margin = Math.min(...lines.map((line) => line.box.left))
  return box.left > margin + getTextHeight(lines) && !hasColoredBackground(page.raster, box)
}

function findSubtitle(title: TextLine, lines: readonly TextLine[]): TextLine | undefined {
  const maxOffset = MAX_SUBTITLE_OFFSET * getTextHeight(lines)
  return lines.find(
    ({ box }) =>
      Math.abs(box.left - title.box.left) < maxOffset &&
      Math.abs(box.top - title.box.bottom) < maxOffset,
  )
}

/** Separates the contact's name or phone, and the line below it, from the `body` of a chat. */
export function splitTitleBar(page: Page) {
  const lines = getContentLines(page)
  const topLines = lines.filter(
    ({ box, text }) => box.bottom < TITLE_BAR_BOTTOM * page.width && text.length > 2,
  )
  const presence = topLines.find(({ text }) => PRESENCE_TEXT.test(foldText(text)))
  const hasTitleBar = presence !== undefined || hasStatusBar(page)
  const title = topLines
    .slice(0, 1)
    .find((line) => line !== presence && (hasTitleBar || looksLikeTitle(line, lines, page)))
  const lastLine = presence ?? (title && (findSubtitle(title, lines) ?? title))
  return {
    title,
    hasPresence: presence !== undefined,
    body: lines.filter(({ box }) => !lastLine || box.top > lastLine.box.bottom),
  }
}
