import { foldText } from "../../../domain/text.ts"
import { getHeight, getTextHeight } from "../../geometry.ts"
import type { Page, TextLine } from "../../types.ts"

/** The bottom of a phone's status bar and of its title bar, in screen widths. */
const STATUS_BAR_BOTTOM = 0.125
export const TITLE_BAR_BOTTOM = 0.3

const STATUS_TEXT =
  /^\d{1,2}[:.]\d\d\b(?!.*[a-z]{3})|^.{0,12}\d ?%.{0,8}$|\b(?:[345]g|lte|volte|wi-?fi|entel|movistar|wom)\b/
const BUTTON_TEXT =
  /^\W{0,3}(?:notas?|notes|listo|done|ok|carpetas|folders|atras|back|editar|edit|guardar|save|compartir|share|buscar|search|(?:todo|all) icloud)\W{0,3}$/

/** An accent or a smudge that was detected as a line is this small, in text heights and characters. */
const MAX_SPECK_HEIGHT = 0.35
const MAX_SPECK_LENGTH = 2

function findStatusBarLines({ lines, width }: Page): TextLine[] {
  const topRow = lines.filter(
    ({ box }) => box.top < lines[0].box.bottom && box.bottom < STATUS_BAR_BOTTOM * width,
  )
  const isStatusText = ({ text }: TextLine) => STATUS_TEXT.test(foldText(text))
  // Short texts beside the clock are misread icons.
  return topRow.some(isStatusText)
    ? topRow.filter((line) => isStatusText(line) || !/\w{4}/.test(line.text))
    : []
}

export function hasStatusBar(page: Page): boolean {
  return findStatusBarLines(page).length > 0
}

/** Returns the lines of `page` without specks, a screenshot's status bar and its title-bar buttons. */
export function getContentLines(page: Page): TextLine[] {
  const statusLines = findStatusBarLines(page)
  const maxSpeckHeight = MAX_SPECK_HEIGHT * getTextHeight(page.lines)
  const isSpeck = ({ box, text }: TextLine) =>
    text.length <= MAX_SPECK_LENGTH && getHeight(box) < maxSpeckHeight
  const isButton = ({ box, text }: TextLine) =>
    statusLines.length > 0 &&
    box.bottom < TITLE_BAR_BOTTOM * page.width &&
    BUTTON_TEXT.test(foldText(text))
  return page.lines.filter(
    (line) => !statusLines.includes(line) && !isButton(line) && !isSpeck(line),
  )
}
