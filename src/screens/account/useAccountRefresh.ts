import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { getLanguage } from "@/locales/i18n"
import type { User } from "@/services/accounts"
import { getAdapters } from "@/services/adapters/registry"
import { queryKeys } from "@/services/queryKeys"
import { updateUser, useUser } from "@/store/sessionStore"

async function refreshAccount(): Promise<User> {
  const { accounts } = getAdapters()
  const language = getLanguage()
  const storedUser = await accounts.getUser()
  const user =
    storedUser.language === language ? storedUser : await accounts.updateUser({ language })
  await updateUser(user)
  return user
}

/** Keeps the stored user current, and e-mails and public forms in the app's language. */
export function useAccountRefresh(): void {
  const { i18n } = useTranslation()
  const user = useUser()
  useQuery({
    queryKey: [...queryKeys.account, user?.id, i18n.language],
    queryFn: refreshAccount,
    enabled: user !== null,
    staleTime: 0,
  })
}
