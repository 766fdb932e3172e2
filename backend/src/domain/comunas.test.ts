import { describe, expect, it } from "vitest"
import { COMUNA_ALIASES } from "./comunaAliases.ts"
import { COMUNA_NAMES, COMUNA_SPELLINGS, findComuna, searchComunas } from "./comunas.ts"

describe("comuna data", () => {
  it("lists 346 distinct names", () => {
    expect(new Set(COMUNA_NAMES).size).toBe(346)
  })

  it("attaches every alias to an official name", () => {
    expect(Object.keys(COMUNA_ALIASES).filter((name) => !COMUNA_NAMES.includes(name))).toEqual([])
  })

  it("resolves every spelling to its own comuna", () => {
    expect(COMUNA_SPELLINGS.filter(({ spelling, name }) => findComuna(spelling) !== name)).toEqual(
      [],
    )
  })
})

describe("findComuna", () => {
  it.each([
    ["NUNOA", "Ñuñoa"],
    ["Pte. Alto", "Puente Alto"],
    ["Reñaca", "Viña del Mar"],
    ["stgo centro", "Santiago"],
    ["comuna de Maipú", "Maipú"],
    ["Con Con", "Concón"],
  ])("resolves %j", (text, expected) => {
    expect(findComuna(text)).toBe(expected)
  })

  it.each(["", "Av. Providencia", "constructor"])("finds nothing for %j", (text) => {
    expect(findComuna(text)).toBeUndefined()
  })
})

describe("searchComunas", () => {
  it("lists the most populous match first", () => {
    expect(searchComunas("pue", 2)).toEqual(["Puente Alto", "Puerto Montt"])
  })

  it("matches a later word", () => {
    expect(searchComunas("condes", 5)).toEqual(["Las Condes"])
  })

  it("matches a locality", () => {
    expect(searchComunas("chicur", 5)).toEqual(["Colina"])
  })
})
