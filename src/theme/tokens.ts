export const lightColors = {
  background: "#fcf8f3",
  header: "#f9e1b9",
  surface: "#ffffff",
  surfaceMuted: "#f5eee4",
  text: "#1f1a14",
  textMuted: "#6b6257",
  divider: "#eee7dd",
  outline: "#cfc5b8",
  primary: "#9c5215",
  onPrimary: "#ffffff",
  primaryContainer: "#fbeed9",
  accent: "#e6aa6b",
  info: "#27408b",
  infoContainer: "#e3eafb",
  success: "#17643a",
  successContainer: "#dcf3e4",
  warning: "#713f12",
  warningContainer: "#fef3b4",
  error: "#b42318",
  errorContainer: "#fde7e4",
  scrim: "#1f1a1499",
  // Photos and drawn paper look the same in both colour schemes.
  photoBackdrop: "#14110d",
  paper: "#ffffff",
  paperRule: "#d5deee",
  ink: "#27408b",
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>

export const darkColors: Colors = {
  ...lightColors,
  background: "#17130f",
  header: "#33261a",
  surface: "#241e18",
  surfaceMuted: "#2e2720",
  text: "#f6efe6",
  textMuted: "#b9ad9e",
  divider: "#382f26",
  outline: "#65594b",
  primary: "#eeb478",
  onPrimary: "#2e1803",
  primaryContainer: "#43301c",
  info: "#b3c5fb",
  infoContainer: "#232e52",
  success: "#8bd9a9",
  successContainer: "#173825",
  warning: "#f8e18c",
  warningContainer: "#483a0f",
  error: "#ffa69c",
  errorContainer: "#4a1d18",
  scrim: "#000000b3",
}

/** Colours that have a matching `…Container` background. */
export type Tone = "primary" | "info" | "success" | "warning" | "error"

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  handwriting: "Caveat_700Bold",
}

export const textStyles = {
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  cell: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
}

export const shadows = {
  card: { boxShadow: "0 1px 3px #1f1a1414" },
  bar: { boxShadow: "0 -2px 8px #1f1a140f" },
  floating: { boxShadow: "0 4px 14px #1f1a1433" },
}

export const GUTTER = 16
export const MOTION_DURATION_MS = 220
export const MAX_FONT_SCALE = 1.6
