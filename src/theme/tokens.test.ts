import { darkColors, lightColors, type ColorName } from "./tokens"

const MIN_CONTRAST_RATIO = 4.5

const BACKGROUNDS_BY_FOREGROUND: [ColorName, ColorName[]][] = [
  ["text", ["background", "surface", "header", "primaryContainer"]],
  ["textMuted", ["background", "surface", "surfaceMuted", "header", "divider"]],
  ["primary", ["background", "surface", "primaryContainer"]],
  ["onPrimary", ["primary"]],
  ["info", ["infoContainer", "header"]],
  ["success", ["successContainer"]],
  ["warning", ["warningContainer"]],
  ["error", ["errorContainer", "background", "surface"]],
]

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map((color) => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s colours", (_scheme, colors) => {
  test.each(BACKGROUNDS_BY_FOREGROUND)("%s is legible on %j", (foreground, backgrounds) => {
    const ratios = backgrounds.map((name) => getContrastRatio(colors[foreground], colors[name]))

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO)
  })
})
