import type { Locator, Page } from "@playwright/test"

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

/** Reloads the launched app optimized: React's development checks would dominate every timing. */
export async function loadProductionBundle(page: Page): Promise<void> {
  // The development server's optimized bundle does not include the style sheet.
  const styleSheets = await page
    .locator("style[data-expo-css-hmr]")
    .evaluateAll((styles) => styles.map((style) => style.outerHTML))
  await page.addInitScript((html) => {
    addEventListener("DOMContentLoaded", () => document.head.insertAdjacentHTML("beforeend", html))
  }, styleSheets.join(""))
  await page.route(/\.bundle\?/, (route) =>
    route.continue({ url: route.request().url().replace("dev=true", "dev=false") }),
  )
  await page.reload({ timeout: 0 })
}
