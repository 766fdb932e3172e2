import { utc } from "@date-fns/utc"
import { addMonths, differenceInCalendarMonths } from "date-fns"

/**
 * Returns the subscription month that contains `now`. Periods start on the day and time (UTC) of
 * `startedAt`, or on the last day of a month that is too short for it.
 */
export function getBillingPeriod(startedAt: Date, now: Date): { start: Date; end: Date } {
  const getPeriodStart = (index: number) => new Date(addMonths(startedAt, index, { in: utc }))
  const monthCount = differenceInCalendarMonths(now, startedAt, { in: utc })
  const periodIndex = Math.max(0, getPeriodStart(monthCount) <= now ? monthCount : monthCount - 1)
  return { start: getPeriodStart(periodIndex), end: getPeriodStart(periodIndex + 1) }
}
