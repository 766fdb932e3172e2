import "@expo/metro-runtime"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { registerApp } from "@/registerApp"
import { createDeviceAdapters } from "@/services/adapters/deviceAdapters"
import { createBrowserAdapters } from "./browser/browserAdapters"
import { createFakeAccounts } from "./fakes/fakeAccounts"
import { createFakeBilling } from "./fakes/fakeBilling"
import { createFakeExtractor } from "./fakes/fakeExtractor"
import { getDevSettings } from "./settings"

const API_PORT = 4000

const isBrowser = Platform.OS === "web"
const bundlerHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0]
const settings = getDevSettings()
const { apiUrl = `http://${bundlerHost}:${API_PORT}`, billing = "purchased" } = settings

const adapters = {
  ...createDeviceAdapters(apiUrl),
  ...(isBrowser && createBrowserAdapters(settings)),
}
if (billing !== "unavailable") adapters.billing = createFakeBilling(billing, adapters.storage)
if (settings.accounts) adapters.accounts = createFakeAccounts()
if (settings.extractor) adapters.extractor = createFakeExtractor(settings.extractor)

registerApp(adapters)
