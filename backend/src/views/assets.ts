import { readFileSync } from "node:fs"
import { once } from "es-toolkit"
import sharp from "sharp"

const PREVIEW_SIZE = 400
const PREVIEW_MARGIN = 40
const PREVIEW_BACKGROUND = "#f9e1b9"

function readAsset(fileName: string): string {
  return readFileSync(new URL(`./assets/${fileName}`, import.meta.url), "utf8")
}

/** Inlined into each page, which therefore loads in one request. */
export const inlineAssets = {
  styles: readAsset("base.css") + readAsset("fields.css"),
  wordmark: readAsset("wordmark.svg"),
}

/** Returns the square PNG that chat apps show beside a form's link. */
export const getPreviewImage = once(() => {
  const innerSize = PREVIEW_SIZE - 2 * PREVIEW_MARGIN
  const background = PREVIEW_BACKGROUND
  const [top, right, bottom, left] = Array(4).fill(PREVIEW_MARGIN)
  return sharp(Buffer.from(inlineAssets.wordmark))
    .flatten({ background })
    .resize(innerSize, innerSize, { fit: "contain", background })
    .extend({ top, right, bottom, left, background })
    .png()
    .toBuffer()
})
