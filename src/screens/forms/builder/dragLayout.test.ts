import { getDisplacement, resolveDrag } from "./dragLayout"

const HEIGHTS = [60, 60, 400, 60]

it.each([
  [-30, 1],
  [-31, 0],
  [200, 1],
  [201, 2],
  [431, 3],
])("a translation of %i from index 1 targets index %i", (translation, toIndex) => {
  expect(resolveDrag(HEIGHTS, 1, translation).toIndex).toBe(toIndex)
})

it.each([
  [-999, -60],
  [999, 460],
])("a translation of %i stops at the end of the list", (translation, offset) => {
  expect(resolveDrag(HEIGHTS, 1, translation).offset).toBe(offset)
})

it.each([
  [0, 300, [0, -60, -60, 0]],
  [2, -40, [0, 400, 0, 0]],
])(
  "dragging index %i by %i displaces only the items that it passes",
  (index, translation, expected) => {
    const drag = resolveDrag(HEIGHTS, index, translation)
    expect(HEIGHTS.map((_, itemIndex) => getDisplacement(drag, itemIndex))).toEqual(expected)
  },
)
