import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import Feather from "@expo/vector-icons/Feather"
import { loadAsync } from "expo-font"
import { hideAsync } from "expo-splash-screen"
import { useEffect, useState } from "react"
import { restoreLanguage } from "./services/language"
import { restoreSession } from "./store/sessionStore"

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Caveat_700Bold,
  ...Feather.font,
}

/** Loads fonts and stored state behind the splash screen. A failure goes to the error boundary. */
export function useStartup(): boolean {
  const [result, setResult] = useState<{ error?: unknown }>()
  useEffect(() => {
    Promise.all([loadAsync(FONTS), restoreLanguage(), restoreSession()])
      .then(
        () => setResult({}),
        (error) => setResult({ error }),
      )
      .finally(hideAsync)
  }, [])
  if (result?.error) throw result.error
  return result !== undefined
}
