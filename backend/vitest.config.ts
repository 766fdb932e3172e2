import { configDefaults, defineConfig } from "vitest/config"

const INTEGRATION_TESTS = "**/*.integration.test.ts"

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: [...configDefaults.exclude, INTEGRATION_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: "integration",
          include: [INTEGRATION_TESTS],
          // Child processes inherit this, and run TypeScript with it.
          execArgv: ["--import", "tsx"],
          globalSetup: "test/globalSetup.ts",
          expect: { poll: { timeout: 30_000, interval: 25 } },
        },
      },
    ],
  },
})
