import { describe, expect, it } from "vitest"
import { createSourceBox } from "./sourceBox.ts"

const SIZE = { width: 200, height: 100 }

describe("createSourceBox", () => {
  it.each([
    [0, { x: 0, y: 0, width: 0.5, height: 0.1 }],
    [90, { x: 0, y: 0.5, width: 0.1, height: 0.5 }],
    [180, { x: 0.5, y: 0.9, width: 0.5, height: 0.1 }],
    [270, { x: 0.9, y: 0, width: 0.1, height: 0.5 }],
  ] as const)("undoes a rotation by %i degrees", (rotation, expected) => {
    const box = { left: 0, top: 0, right: 100, bottom: 10 }
    expect(createSourceBox(box, SIZE, { imageIndex: 0, rotation })).toMatchObject(expected)
  })

  it("clips the box to the image", () => {
    const box = { left: -20, top: 90, right: 220, bottom: 120 }
    expect(createSourceBox(box, SIZE, { imageIndex: 0, rotation: 0 })).toMatchObject({
      x: 0,
      y: 0.9,
      width: 1,
      height: 0.1,
    })
  })
})
