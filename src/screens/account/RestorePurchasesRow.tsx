import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { isFinalOutcome, PurchaseResultSheet } from "@/screens/plans/PurchaseResultSheet"
import { checkConnection } from "@/services/connectivity"
import { showErrorToast } from "@/services/toast"
import { restorePurchases } from "@/store/purchases"
import { useColors } from "@/theme/ThemeProvider"

export function RestorePurchasesRow() {
  const { t } = useTranslation()
  const colors = useColors()
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: restorePurchases,
    onError: (error) => showErrorToast(error),
  })
  return (
    <>
      <ListRow
        leading={<Icon name="refresh-ccw" color="textMuted" />}
        title={t("plans.restore")}
        trailing={isPending && <ActivityIndicator color={colors.primary} />}
        disabled={isPending}
        onPress={() => checkConnection() && mutate()}
      />
      {isFinalOutcome(data) && <PurchaseResultSheet outcome={data} onClose={reset} />}
    </>
  )
}
