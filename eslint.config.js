const { defineConfig } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")

const UI_LAYERS = ["./src/screens", "./src/navigation", "./src/components"]

module.exports = defineConfig([
  expoConfig,
  { ignores: ["backend", "training", "**/dist", "**/.expo", "src/services/api.generated.ts"] },
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["src/**", "index.ts"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./index.ts"], from: ["./dev", "./e2e"] },
            { target: "./src", from: "./backend", except: ["./src/domain"] },
            { target: "./src/components", from: "./src/screens" },
            { target: "./src/store", from: UI_LAYERS },
            { target: "./src/services", from: [...UI_LAYERS, "./src/store"] },
            { target: "./src/lib", from: [...UI_LAYERS, "./src/store", "./src/services"] },
          ],
        },
      ],
    },
  },
])
