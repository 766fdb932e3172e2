import { formatRelativeDay } from "./dates"

test.each([
  ["2027-03-12T00:01", "Today"],
  ["2027-03-11T23:59", "Yesterday"],
  ["2027-01-05T12:00", "5 Jan"],
  ["2026-12-31T12:00", "31 Dec 2026"],
])("on 12 March 2027, %s reads as %s", (date, expected) => {
  expect(formatRelativeDay(date, new Date("2027-03-12T09:00"))).toBe(expected)
})
