import { describe, expect, it } from "vitest"
import { parseTranscript } from "./transcript.ts"

describe("parseTranscript", () => {
  it.each([
    "[12/03, 10:15] ",
    "[10:15, 12/3/2026] ",
    "[12-03-26, 10:15:22 a. m.] ",
    "[12/3 10:15 p.m.] ",
    "12/03/26, 10:15 - ",
  ])("reads the prefix %j", (prefix) => {
    expect(parseTranscript(`${prefix}Ana: Fono: 9123\nMaipú`)).toEqual([
      { sender: "Ana", text: "Fono: 9123\nMaipú" },
    ])
  })

  it("leaves out omitted media", () => {
    expect(parseTranscript("[12/03, 10:15] Ana: <Multimedia omitido>")).toEqual([])
  })

  it("returns undefined for text without senders", () => {
    expect(parseTranscript("Nombre: Ana\nEntrega: 12/03, 10:15")).toBeUndefined()
  })
})
