import { range } from "es-toolkit"
import { getWidth } from "../geometry.ts"
import { type Bitmap, MAX_LEVEL } from "../image/bitmap.ts"
import type { Blob } from "./findBlobs.ts"
import { findTextCores } from "./findTextRegions.ts"

/** In pixels: how far above and below a core another core would merge with it. */
const CONTACT_DISTANCE = 2
const MAX_STRADDLING_SHARE = 0.2

/** Whether `core` lies across two stacked lines of `map`. */
function straddlesLines(core: Blob, { data, width }: Bitmap): boolean {
  const { box, center } = core
  const radius = core.area / getWidth(box) / 2 + CONTACT_DISTANCE
  const crossesTwoLines = (x: number) => {
    const centerY = center.y + (core.covariance / core.varianceX) * (x - center.x)
    const rows = range(Math.floor(centerY - radius), Math.ceil(centerY + radius))
    const isText = rows.map((y) => data[y * width + x] > MAX_LEVEL / 2)
    return isText.filter((value, index) => value && !isText[index - 1]).length > 1
  }
  const columns = range(box.left, box.right, CONTACT_DISTANCE)
  return columns.filter(crossesTwoLines).length > MAX_STRADDLING_SHARE * columns.length
}

/**
 * Averages two probability maps of one page, so that text found in either stays above the
 * threshold. Where `coarse` has merged lines that `fine` separates, it is ignored.
 */
export function blendTextMaps(fine: Bitmap, coarse: Bitmap): Bitmap {
  const data = fine.data.map((level) => level >> 1)
  for (const core of findTextCores(coarse)) {
    if (straddlesLines(core, fine)) continue
    for (const offset of core.offsets) data[offset] += coarse.data[offset] >> 1
  }
  return { ...fine, data }
}
