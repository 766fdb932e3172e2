import type { CellSource } from "@domain/tables"
import { clamp } from "./numbers"
import { getRotatedSize, type Size } from "./size"

interface Rectangle extends Size {
  left: number
  top: number
}

/** The largest share of the viewport that the cell takes, which leaves its neighbours visible. */
const MAX_CELL_SHARE = { width: 0.82, height: 0.62 }
/** In viewport widths per image width. */
const MAX_ZOOM = 1.75

/** Returns the cell's box in fractions of the image after its clockwise rotation. */
export function getUprightBox(source: CellSource): Rectangle {
  const right = 1 - source.x - source.width
  const bottom = 1 - source.y - source.height
  const origins = {
    0: { left: source.x, top: source.y },
    90: { left: bottom, top: source.x },
    180: { left: right, top: bottom },
    270: { left: source.y, top: right },
  }
  return { ...origins[source.rotation], ...getRotatedSize(source, source.rotation) }
}

/** Centres `fraction` of the image in the viewport, without leaving a gap at either edge. */
function getCenteringOffset(fraction: number, imageLength: number, viewportLength: number): number {
  const slack = viewportLength - imageLength
  return slack >= 0 ? slack / 2 : clamp(viewportLength / 2 - fraction * imageLength, slack, 0)
}

/** Returns where to draw the upright image so that `viewport` shows `box` and its surroundings. */
export function getCropFrame(box: Rectangle, image: Size, viewport: Size): Rectangle {
  const scale = Math.min(
    (viewport.width * MAX_CELL_SHARE.width) / (box.width * image.width),
    (viewport.height * MAX_CELL_SHARE.height) / (box.height * image.height),
    (viewport.width * MAX_ZOOM) / image.width,
  )
  const [width, height] = [image.width * scale, image.height * scale]
  return {
    left: getCenteringOffset(box.left + box.width / 2, width, viewport.width),
    top: getCenteringOffset(box.top + box.height / 2, height, viewport.height),
    width,
    height,
  }
}
