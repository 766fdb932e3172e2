import eslint from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import tseslint from "typescript-eslint"

const TESTS = "**/*.test.ts"

const forbidDirectories = (...names) => ({
  regex: `^(\\./|(\\.\\./)+)(${names.join("|")})/`,
  message: "Imports point downwards: routes, controllers, services, db.",
})

const DEV_DIRECTORY = { regex: "^(\\.\\./)+dev/", message: "Nothing in src/ imports dev/." }
const TOOLING_DIRECTORIES = {
  regex: "^(\\.\\./)+(test|bench|scripts)/",
  message: "Production code imports only from src/.",
}

const restrictImports = (directory, ...patterns) => ({
  files: [`${directory}/**/*.ts`],
  ignores: [TESTS],
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [DEV_DIRECTORY, TOOLING_DIRECTORIES, ...patterns] },
    ],
  },
})

export default defineConfig(
  globalIgnores(["dist", ".data"]),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ["**/*.ts"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "no-restricted-properties": [
        "error",
        { object: "database", property: "transaction", message: "Use runTransaction." },
      ],
    },
  },
  {
    files: [`src/${TESTS}`, "test/**/*.ts"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_DIRECTORY] }] },
  },
  restrictImports("src"),
  restrictImports("src/routes", forbidDirectories("services", "db")),
  restrictImports("src/controllers", forbidDirectories("routes", "db")),
  restrictImports("src/services", forbidDirectories("routes", "controllers", "middleware")),
  restrictImports("src/db", forbidDirectories("routes", "controllers", "middleware", "services")),
  restrictImports(
    "src/extraction",
    forbidDirectories("routes", "controllers", "middleware", "services", "db", "schemas"),
    {
      regex: "^(express|pg|drizzle-orm)",
      message: "Extraction uses neither HTTP nor the database.",
    },
  ),
  restrictImports("src/domain", {
    regex: "^(?!\\./)",
    message: "The app imports domain/, so it depends on nothing outside itself.",
  }),
)
