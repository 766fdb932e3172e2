import { foldText } from "../../../domain/text.ts"
import type { Page, TextLine } from "../../types.ts"

/** The bottom of a phone's status bar and of its title bar, in screen widths. */
const STATUS_BAR_BOTTOM = 0.125
export const TITLE_BAR_BOTTOM = 0.3

const STATUS_TEXT =
  /^\d{1,2}[:.]\d\d\b.{0,12}$|\d ?%|\b(?:[345]g|lte|volte|wi-?fi|entel|movistar|wom)\b/
const BUTTON_TEXT =
  /^\W{0,3}(?:notas?|notes|listo|done|ok|carpetas|folders|atras|back|editar|edit|guardar|save|compartir|share|buscar|search|(?:todo|all) icloud)\W{0,3}$/

export function isStatusBarLine({ box, text }: TextLine, page: Pick<Page, "width">): boolean {
  return box.bottom < STATUS_BAR_BOTTOM * page.width && STATUS_TEXT.test(foldText(text))
}

/** Returns the lines of `page` without a screenshot's status bar and title-bar buttons. */
export function getContentLines(page: Pick<Page, "lines" | "width">): TextLine[] {
  const statusLine = page.lines.find((line) => isStatusBarLine(line, page))
  if (!statusLine || statusLine.box.top > page.lines[0].box.bottom) return page.lines
  return page.lines.filter((line) => {
    const text = foldText(line.text)
    if (line.box.top < statusLine.box.bottom)
      return !isStatusBarLine(line, page) && /\w{4}/.test(text)
    return line.box.bottom > TITLE_BAR_BOTTOM * page.width || !BUTTON_TEXT.test(text)
  })
}
