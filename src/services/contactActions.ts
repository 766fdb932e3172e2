import { setStringAsync } from "expo-clipboard"
import { t } from "i18next"
import { getInternationalDigits } from "@/lib/phoneDigits"
import { getAdapters } from "./adapters/registry"
import { showErrorToast, showToast } from "./toast"

// Each action reports its own failure in a toast and never rejects.

async function openPhoneLink(urlPrefix: string, phone: string): Promise<void> {
  const digits = getInternationalDigits(phone)
  if (!digits) return showToast({ type: "error", message: t("contact.invalidPhone") })
  try {
    await getAdapters().links.openUrl(urlPrefix + digits)
  } catch {
    showToast({ type: "error", message: t("contact.openFailed") })
  }
}

export function callPhone(phone: string): Promise<void> {
  return openPhoneLink("tel:+", phone)
}

export function openWhatsApp(phone: string): Promise<void> {
  return openPhoneLink("https://wa.me/", phone)
}

export function copyText(text: string): Promise<void> {
  return setStringAsync(text).then(
    () => showToast({ type: "success", message: t("contact.copied") }),
    showErrorToast,
  )
}

export function shareText(text: string): Promise<void> {
  return getAdapters().sharing.shareText(text).catch(showErrorToast)
}
