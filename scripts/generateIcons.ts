// Draws assets/icon.png and assets/adaptive-icon.png: npx tsx scripts/generateIcons.ts
import { readFileSync } from "node:fs"
import { chromium } from "@playwright/test"
import { lightColors as colors } from "@/theme/tokens"
import { findChromium } from "../e2e/support/environment"

const SIZE = 1024
const FONT_PATH = require.resolve("@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf")

const ICONS = [
  { path: "assets/icon.png", background: colors.header, scale: 1 },
  // Android masks everything outside the central two thirds.
  { path: "assets/adaptive-icon.png", background: "transparent", scale: 0.64 },
]

function createPage({ background, scale }: (typeof ICONS)[number]): string {
  const font = readFileSync(FONT_PATH, "base64")
  return `
    <style>@font-face { font-family: Caveat; src: url(data:font/ttf;base64,${font}) }</style>
    <body style="margin: 0; background: ${background}">
      <svg viewBox="-512 -512 1024 1024" style="display: block">
        <g transform="scale(${scale}) rotate(-6)">
          <rect x="-286" y="-316" width="600" height="670" rx="76" fill="${colors.accent}" />
          <rect x="-306" y="-342" width="600" height="670" rx="76" fill="${colors.paper}" />
          <path d="M-306 -170h600M-306 0h600M-306 170h600" stroke="${colors.paperRule}" stroke-width="10" />
          <text x="-70" y="178" font-family="Caveat" font-size="610" text-anchor="middle" fill="${colors.ink}">A</text>
          <circle cx="232" cy="262" r="124" fill="${colors.primary}" />
          <path d="m176 262 40 44 76-82" fill="none" stroke="${colors.onPrimary}" stroke-width="32" stroke-linecap="round" stroke-linejoin="round" />
        </g>
      </svg>
    </body>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } })
  for (const icon of ICONS) {
    await page.setContent(createPage(icon))
    await page.screenshot({ path: icon.path, omitBackground: icon.background === "transparent" })
  }
  await browser.close()
}

void generateIcons()
