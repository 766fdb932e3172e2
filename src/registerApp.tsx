import "./theme/global.css"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { AppState } from "react-native"
import { App } from "./App"
import { initializeTranslations } from "./locales/i18n"
import { installAdapters } from "./services/adapters/registry"
import type { Adapters } from "./services/adapters/types"
import { apiClient } from "./services/apiClient"

export function registerApp(adapters: Adapters): void {
  installAdapters(adapters)
  initializeTranslations()
  apiClient.defaults.baseURL = adapters.apiUrl
  onlineManager.setEventListener(adapters.connectivity.subscribe)
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"))
  void preventAutoHideAsync()
  registerRootComponent(App)
}
