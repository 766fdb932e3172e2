export interface Size {
  width: number
  height: number
}

/** `rotation` is a multiple of 90 degrees. The result is also the size before that rotation. */
export function getRotatedSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width }
}

export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height)
  return { width: size.width * scale, height: size.height * scale }
}
