import { fitSize } from "./size"

test("a fitted size keeps its aspect ratio", () => {
  const size = fitSize({ width: 3000, height: 4000 }, { width: 300, height: 800 })

  expect(size).toEqual({ width: 300, height: 400 })
})
