import fc from "fast-check"
import { getCropFrame, getUprightBox } from "./sourceGeometry"

const topLeftSource = { scanId: "scan", imageIndex: 0, x: 0, y: 0, width: 0.5, height: 0.25 }

it.each([
  [0, { left: 0, top: 0, width: 0.5, height: 0.25 }],
  [90, { left: 0.75, top: 0, width: 0.25, height: 0.5 }],
  [180, { left: 0.5, top: 0.75, width: 0.5, height: 0.25 }],
  [270, { left: 0, top: 0.5, width: 0.25, height: 0.5 }],
] as const)("turns a box at the top left by %d degrees clockwise", (rotation, expected) => {
  expect(getUprightBox({ ...topLeftSource, rotation })).toEqual(expected)
})

it("keeps any box wholly inside the viewport", () => {
  const viewport = { width: 358, height: 124 }
  const tolerance = 0.001
  const fraction = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100)
  const interval = fc
    .tuple(fraction, fraction)
    .map((ends) => ends.sort((left, right) => left - right))
  const length = fc.integer({ min: 100, max: 8000 })
  fc.assert(
    fc.property(
      interval,
      interval,
      length,
      length,
      ([left, right], [top, bottom], width, height) => {
        const box = { left, top, width: right - left, height: bottom - top }
        const frame = getCropFrame(box, { width, height }, viewport)
        expect(frame.left + left * frame.width).toBeGreaterThan(-tolerance)
        expect(frame.top + top * frame.height).toBeGreaterThan(-tolerance)
        expect(frame.left + right * frame.width).toBeLessThan(viewport.width + tolerance)
        expect(frame.top + bottom * frame.height).toBeLessThan(viewport.height + tolerance)
      },
    ),
  )
})
