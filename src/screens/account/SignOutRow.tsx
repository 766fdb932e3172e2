import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ConfirmDialog"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { showErrorToast } from "@/services/toast"
import { signOut } from "@/store/sessionStore"
import { usePendingChangeCount } from "@/store/tableStore"

function endSession(): void {
  signOut().catch(showErrorToast)
}

export function SignOutRow() {
  const { t } = useTranslation()
  const count = usePendingChangeCount()
  const [isWarningOpen, setIsWarningOpen] = useState(false)
  return (
    <>
      <ListRow
        leading={<Icon name="log-out" color="textMuted" />}
        title={t("account.signOut")}
        trailing={null}
        onPress={count > 0 ? () => setIsWarningOpen(true) : endSession}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title={t("account.pendingTitle", { count })}
          message={t("account.pendingMessage")}
          actions={[
            { variant: "destructive", label: t("account.signOutAnyway"), onPress: endSession },
          ]}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  )
}
