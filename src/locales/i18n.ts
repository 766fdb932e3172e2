// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "@domain/languages"
import { getLocales } from "expo-localization"
import i18next from "i18next"
import { initReactI18next } from "react-i18next"
import * as en from "./en"
import * as es from "./es"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

function getDeviceLanguage(): Language {
  const preferredLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  )
  return preferredLanguages[0] ?? DEFAULT_LANGUAGE
}

export function initializeTranslations(language: Language = getDeviceLanguage()): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  })
}

export function getLanguage(): Language {
  return i18next.language as Language
}
