import { describe, expect, it } from "vitest"
import { getBillingPeriod } from "./billingPeriod.ts"

describe("getBillingPeriod", () => {
  const startedAt = new Date("2026-01-31T15:00Z")

  it.each([
    ["starts with the subscription", "2026-01-31T15:00Z", "2026-01-31", "2026-02-28"],
    ["lasts until the subscription's time of day", "2026-02-28T14:59Z", "2026-01-31", "2026-02-28"],
    ["resets on the last day of a short month", "2026-02-28T15:00Z", "2026-02-28", "2026-03-31"],
    ["continues into the next year", "2027-01-09T00:00Z", "2026-12-31", "2027-01-31"],
    [
      "is the first one when the store's clock is ahead",
      "2026-01-31T14:59Z",
      "2026-01-31",
      "2026-02-28",
    ],
  ])("%s", (_behaviour, now, startDate, endDate) => {
    expect(getBillingPeriod(startedAt, new Date(now))).toEqual({
      start: new Date(`${startDate}T15:00Z`),
      end: new Date(`${endDate}T15:00Z`),
    })
  })
})
