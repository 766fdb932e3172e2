import sharp from "sharp"
import { type Bitmap, renderBitmap, type Size } from "../../src/extraction/image/bitmap.ts"

const FONT_SIZE = 40
export const LINE_PITCH = 100

/** Rasterizes SVG `elements` over a transparent background. */
function drawImage({ width, height }: Size, elements: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`,
    ),
  )
}

/** A black gray bitmap with white `elements`, like the detector's map. */
export function drawMap(size: Size, ...elements: string[]): Promise<Bitmap> {
  return renderBitmap(drawImage(size, `<g fill="white">${elements.join("")}</g>`).flatten(), 1)
}

export function drawBar(x: number, y: number, width: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`
}

/** A PNG, 1080 pixels wide, with one of `lines` every LINE_PITCH pixels. */
export function drawScreenshot(lines: string[], { color = "black", background = "white" } = {}) {
  const texts = lines.map(
    (line, index) => `<text x="60" y="${(index + 0.6) * LINE_PITCH}">${line}</text>`,
  )
  const group = `<g font-family="sans-serif" font-size="${FONT_SIZE}" fill="${color}">${texts.join("")}</g>`
  return drawImage({ width: 1080, height: lines.length * LINE_PITCH }, group)
    .flatten({ background })
    .png()
    .toBuffer()
}
