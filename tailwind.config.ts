import type { Config } from "tailwindcss"
import { lightColors } from "./src/theme/tokens"

export default {
  content: { relative: true, files: ["./src/**/*.tsx"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require("nativewind/preset")],
  // NativeWind's web runtime throws under the default, "media". No class uses `dark:`.
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      // ThemeProvider sets these variables for the active colour scheme.
      ...Object.fromEntries(Object.keys(lightColors).map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: { control: "12px", card: "16px", sheet: "20px" } },
  },
} satisfies Config
