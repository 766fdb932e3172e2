import type { Locator } from "@playwright/test"

export const IDLE_DURATION_MS = 800

/** Clicks `target` and returns the milliseconds until the frame that shows `selector`. */
export async function measureClick(target: Locator, selector: string): Promise<number> {
  await target.page().waitForTimeout(IDLE_DURATION_MS)
  return target.evaluate(async (element: HTMLElement, awaitedSelector) => {
    const start = performance.now()
    element.click()
    do await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
    while (!document.querySelector(awaitedSelector))
    return performance.now() - start
  }, selector)
}

export function getMedian(values: number[]): number {
  return Math.round([...values].sort((left, right) => left - right)[values.length >> 1])
}

export function getMedians(runs: Record<string, number>[]): Record<string, number> {
  return Object.fromEntries(
    Object.keys(runs[0]).map((key) => [key, getMedian(runs.map((run) => run[key]))]),
  )
}
