import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { checkConnection } from "@/services/connectivity"
import { showErrorToast, showToast } from "@/services/toast"

interface DeleteDialogProps {
  title: string
  message: string
  successMessage: string
  sendRequest: () => Promise<void>
  onDeleted: () => void
  onCancel: () => void
}

/** Confirms a deletion on the server, and stays open if it fails. */
export function DeleteDialog({
  successMessage,
  sendRequest,
  onDeleted,
  ...dialogProps
}: DeleteDialogProps) {
  const { t } = useTranslation()
  const deletion = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => showToast({ type: "success", message: successMessage }),
    onError: (error) => showErrorToast(error),
  })

  function confirmDeletion() {
    if (checkConnection()) deletion.mutate(undefined, { onSuccess: onDeleted })
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      actions={[
        {
          variant: "destructive",
          label: t("common.delete"),
          isLoading: deletion.isPending,
          onPress: confirmDeletion,
        },
      ]}
    />
  )
}
