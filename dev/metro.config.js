const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const rootDirectory = path.dirname(__dirname)
const config = getDefaultConfig(__dirname)

config.watchFolders = [rootDirectory]
// expo-sqlite's web build imports a WebAssembly file.
config.resolver.assetExts.push("wasm")

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, "src/theme/global.css"),
  configPath: path.join(rootDirectory, "tailwind.config.ts"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
