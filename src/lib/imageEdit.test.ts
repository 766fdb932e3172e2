import fc from "fast-check"
import {
  getPixelCrop,
  MIN_CROP_FRACTION,
  moveCrop,
  NO_EDIT,
  resizeCrop,
  rotateEdit,
} from "./imageEdit"

const TOP_LEFT_CROP = { left: 0, top: 0, right: 0.5, bottom: 0.25 }

test("a clockwise turn takes a top left crop to the top right", () => {
  expect(rotateEdit({ rotation: 0, crop: TOP_LEFT_CROP })).toEqual({
    rotation: 90,
    crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  })
})

test("four turns restore the edit", () => {
  const edit = { rotation: 0, crop: TOP_LEFT_CROP }

  expect(rotateEdit(rotateEdit(rotateEdit(rotateEdit(edit))))).toEqual(edit)
})

test("a handle moves only its own edges", () => {
  const crop = resizeCrop(NO_EDIT.crop, ["top", "right"], -0.25, 0.5)

  expect(crop).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 })
})

test("an edge stops before it meets the opposite edge", () => {
  expect(resizeCrop(NO_EDIT.crop, ["right"], -5, 0).right).toBe(MIN_CROP_FRACTION)
})

test("a moved crop stops at the image's border and keeps its size", () => {
  expect(moveCrop(TOP_LEFT_CROP, 5, -5)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.25 })
})

test("a pixel crop never exceeds the image", () => {
  const fraction = fc.double({ min: 0, max: 0.9, noNaN: true })
  fc.assert(
    fc.property(fraction, fc.integer({ min: 1, max: 9000 }), (left, width) => {
      const crop = getPixelCrop({ ...NO_EDIT.crop, left }, { width, height: 100 })
      expect(crop.originX + crop.width).toBe(width)
    }),
    { seed: 1 },
  )
})
