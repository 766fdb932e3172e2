import type { Language } from "@domain/languages"
import { changeLanguage } from "i18next"
import { getDeviceStorage } from "./recordStorage"

const LANGUAGE_KEY = "language"

export async function restoreLanguage(): Promise<void> {
  const language = await getDeviceStorage().read<Language>(LANGUAGE_KEY)
  if (language) await changeLanguage(language)
}

export async function selectLanguage(language: Language): Promise<void> {
  await changeLanguage(language)
  await getDeviceStorage().write(LANGUAGE_KEY, language)
}
