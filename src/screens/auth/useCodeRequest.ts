import { useMutation } from "@tanstack/react-query"
import { getLanguage } from "@/locales/i18n"
import { getAdapters } from "@/services/adapters/registry"

export function useCodeRequest() {
  return useMutation({
    mutationFn: (email: string) =>
      getAdapters().accounts.requestCode({ email, language: getLanguage() }),
  })
}
