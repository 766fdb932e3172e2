import { DefaultTheme, type Theme } from "@react-navigation/native"
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper"
import { fontFamilies, type Colors } from "./tokens"

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  const { surface } = colors
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.header,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export function createNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  }
}
