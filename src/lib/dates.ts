import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { enGB } from "date-fns/locale/en-GB"
import { es } from "date-fns/locale/es"
import { t } from "i18next"
import { getLanguage } from "@/locales/i18n"

const LOCALES = { en: enGB, es }

const PATTERNS = {
  time: { en: "H:mm", es: "H:mm" },
  weekday: { en: "EEE", es: "EEE" },
  shortDay: { en: "d MMM", es: "d MMM" },
  day: { en: "EEE d MMMM", es: "EEE d MMM" },
  month: { en: "MMMM yyyy", es: "MMMM 'de' yyyy" },
  date: { en: "d MMM yyyy", es: "d MMM yyyy" },
  dateTime: { en: "dd/MM/yyyy HH:mm", es: "dd/MM/yyyy HH:mm" },
}

export function formatDate(date: Date | string, pattern: keyof typeof PATTERNS): string {
  const language = getLanguage()
  return format(date, PATTERNS[pattern][language], { locale: LOCALES[language] })
}

/** Returns "Today", "Yesterday", "12 Mar", or "12 Mar 2025" for another year. */
export function formatRelativeDay(date: Date | string, now = new Date()): string {
  const elapsedDays = differenceInCalendarDays(now, date)
  if (elapsedDays === 0) return t("common.today")
  if (elapsedDays === 1) return t("common.yesterday")
  return formatDate(date, new Date(date).getFullYear() === now.getFullYear() ? "shortDay" : "date")
}
