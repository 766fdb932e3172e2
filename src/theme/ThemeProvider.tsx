import { vars } from "nativewind"
import { createContext, useContext, type ReactNode } from "react"
import { useColorScheme, View } from "react-native"
import { createNavigationTheme, createPaperTheme } from "./libraryThemes"
import { darkColors, lightColors, type Colors } from "./tokens"

function createTheme(colors: Colors, isDark: boolean) {
  const variableEntries = Object.entries(colors).map(([name, value]) => [`--${name}`, value])
  return {
    colors,
    variables: vars(Object.fromEntries(variableEntries)),
    paper: createPaperTheme(colors, isDark),
    navigation: createNavigationTheme(colors, isDark),
  }
}

const lightTheme = createTheme(lightColors, false)
const darkTheme = createTheme(darkColors, true)
const ThemeContext = createContext(lightTheme)

export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme
  return (
    <ThemeContext.Provider value={theme}>
      <View className="flex-1" style={theme.variables}>
        {children}
      </View>
    </ThemeContext.Provider>
  )
}

export function useTheme() {
  return useContext(ThemeContext)
}

/** For props that take a colour value. Views use classes such as `bg-surface`. */
export function useColors(): Colors {
  return useTheme().colors
}
