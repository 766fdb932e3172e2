import { clamp } from "./numbers"
import type { Size } from "./size"

/** Edge positions in fractions of the rotated image's width and height. */
export interface CropRect {
  left: number
  top: number
  right: number
  bottom: number
}

export type CropEdge = keyof CropRect

export interface ImageEdit {
  /** Clockwise degrees, a multiple of 90, applied before `crop`. */
  rotation: number
  crop: CropRect
}

export const MIN_CROP_FRACTION = 0.08
export const NO_EDIT: ImageEdit = { rotation: 0, crop: { left: 0, top: 0, right: 1, bottom: 1 } }

export function isEdited({ rotation, crop }: ImageEdit): boolean {
  return rotation !== 0 || crop.right - crop.left < 1 || crop.bottom - crop.top < 1
}

/** Turns the image a quarter clockwise. The crop keeps the same content. */
export function rotateEdit({ rotation, crop }: ImageEdit): ImageEdit {
  return {
    rotation: (rotation + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  }
}

export function resizeCrop(crop: CropRect, edges: CropEdge[], deltaX: number, deltaY: number) {
  const movedEdges: CropRect = {
    left: clamp(crop.left + deltaX, 0, crop.right - MIN_CROP_FRACTION),
    top: clamp(crop.top + deltaY, 0, crop.bottom - MIN_CROP_FRACTION),
    right: clamp(crop.right + deltaX, crop.left + MIN_CROP_FRACTION, 1),
    bottom: clamp(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION, 1),
  }
  return edges.reduce((result, edge) => ({ ...result, [edge]: movedEdges[edge] }), crop)
}

export function moveCrop(crop: CropRect, deltaX: number, deltaY: number): CropRect {
  const x = clamp(deltaX, -crop.left, 1 - crop.right)
  const y = clamp(deltaY, -crop.top, 1 - crop.bottom)
  return { left: crop.left + x, top: crop.top + y, right: crop.right + x, bottom: crop.bottom + y }
}

/** Rounds each edge, so that the rectangle never exceeds the image: native croppers throw if it does. */
export function getPixelCrop(crop: CropRect, size: Size) {
  const originX = Math.round(crop.left * size.width)
  const originY = Math.round(crop.top * size.height)
  return {
    originX,
    originY,
    width: Math.round(crop.right * size.width) - originX,
    height: Math.round(crop.bottom * size.height) - originY,
  }
}
