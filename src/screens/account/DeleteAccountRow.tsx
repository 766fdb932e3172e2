import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import type { User } from "@/services/accounts"
import { checkConnection } from "@/services/connectivity"
import { showErrorToast, showToast } from "@/services/toast"
import { deleteAccount } from "@/store/sessionStore"

export function DeleteAccountRow({ user }: { user: User }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useMutation({
    mutationFn: () => deleteAccount(user.id),
    onSuccess: () => showToast({ type: "success", message: t("account.deleted") }),
    onError: (error) => showErrorToast(error),
  })
  return (
    <>
      <ListRow
        leading={<Icon name="trash-2" color="error" />}
        title={t("account.delete")}
        titleColor="error"
        trailing={null}
        onPress={() => setIsConfirming(checkConnection())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("account.deleteTitle")}
          message={t("account.deleteMessage", { email: user.email })}
          actions={[
            {
              variant: "destructive",
              label: t("account.deleteForever"),
              isLoading: deletion.isPending,
              onPress: deletion.mutate,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
