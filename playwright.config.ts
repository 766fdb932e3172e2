import { defineConfig } from "@playwright/test"
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getDatabaseUrl,
} from "./e2e/support/environment"

const REGULAR_PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 320, height: 568 }

const SCREENSHOT_VARIANTS = {
  "en-390": { locale: "en-US", viewport: REGULAR_PHONE },
  "es-390": { locale: "es-CL", viewport: REGULAR_PHONE },
  "en-320": { locale: "en-US", viewport: SMALL_PHONE },
  "es-320": { locale: "es-CL", viewport: SMALL_PHONE },
  "es-dark": { locale: "es-CL", viewport: REGULAR_PHONE, colorScheme: "dark" },
} as const

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${API_PORT}`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: REGULAR_PHONE,
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Santiago",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "bench", testMatch: "*.bench.ts" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots/${variant}`,
      testMatch: "*.screenshots.ts",
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: "npm --prefix backend run --silent dev",
      url: `${API_URL}/health`,
      env: {
        PORT: API_PORT,
        PUBLIC_URL: API_URL,
        DATABASE_URL: getDatabaseUrl(),
        MEDIA_DIRECTORY: `.data/e2e-media-${API_PORT}`,
      },
      timeout: 180_000,
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
})
