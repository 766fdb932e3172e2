import { NavigationContainer } from "@react-navigation/native"
import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { PaperProvider } from "react-native-paper"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ErrorBoundary } from "./components/ErrorBoundary"
import { ToastHost } from "./components/ToastHost"
import { navigationRef } from "./navigation/navigationRef"
import { RootNavigator } from "./navigation/RootNavigator"
import { useAccountRefresh } from "./screens/account/useAccountRefresh"
import { UpgradeSheetHost } from "./screens/plans/UpgradeSheet"
import { queryClient } from "./services/queryClient"
import { ThemeProvider, useTheme } from "./theme/ThemeProvider"
import { useStartup } from "./useStartup"

function AppContent() {
  const theme = useTheme()
  const isReady = useStartup()
  useAccountRefresh()
  if (!isReady) return null
  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation}>
      <PaperProvider theme={theme.paper}>
        <RootNavigator />
        <UpgradeSheetHost />
      </PaperProvider>
      <ToastHost />
    </NavigationContainer>
  )
}

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
