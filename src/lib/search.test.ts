import { createQueryMatcher, createSearchText } from "./search"

const searchText = createSearchText([
  "María Núñez",
  "9 6118-7131",
  "Los Aromos 120",
  "4",
  "12.345.678-5",
])

it.each([
  "maria",
  "NUÑEZ",
  "nunez maría",
  "aromos 120",
  "961187131",
  "+56 9 6118 7131",
  "(9) 6118",
  "12345678-5",
  "",
])("matches the query %j", (query) => {
  expect(createQueryMatcher(query)(searchText)).toBe(true)
})

it("requires every word", () => {
  expect(createQueryMatcher("maria soto")(searchText)).toBe(false)
})

it("does not join the digits of neighbouring cells", () => {
  expect(createQueryMatcher("1204")(searchText)).toBe(false)
})

it("treats pattern characters as text", () => {
  expect(createQueryMatcher(".*")(searchText)).toBe(false)
})
