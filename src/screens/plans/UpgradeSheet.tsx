import type { PaidPlan } from "@domain/plans"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { Sheet } from "@/components/Sheet"
import type { User } from "@/services/accounts"
import { useIsOnline } from "@/services/connectivity"
import { useUsageQuery } from "@/services/usage"
import { purchasePlan, restorePurchases } from "@/store/purchases"
import { useUser } from "@/store/sessionStore"
import { closeUpgradeSheet, useUpgradeSheetStore } from "@/store/upgradeSheetStore"
import { PlanComparison } from "./PlanComparison"
import { PurchaseNotice } from "./PurchaseNotice"
import { isFinalOutcome, PurchaseResultSheet } from "./PurchaseResultSheet"
import { usePrices } from "./usePrices"

/** Shows the sheet whenever any screen calls `openUpgradeSheet`. */
export function UpgradeSheetHost() {
  const user = useUser()
  const isOpen = useUpgradeSheetStore((state) => state.isOpen)
  return user && isOpen ? <UpgradeSheet user={user} /> : null
}

function UpgradeSheet({ user }: { user: User }) {
  const { t } = useTranslation()
  const reachedLimit = useUpgradeSheetStore((state) => state.reachedLimit)
  const currentPlan = useUsageQuery().data?.plan ?? user.plan
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(currentPlan === "demo" ? "pro" : "max")
  const isOnline = useIsOnline()
  const { data: prices = {}, isLoading: isLoadingPrices } = usePrices()
  const transaction = useMutation({
    mutationFn: (request: PaidPlan | "restore") =>
      request === "restore" ? restorePurchases() : purchasePlan(request),
  })

  if (isFinalOutcome(transaction.data)) {
    return <PurchaseResultSheet outcome={transaction.data} onClose={closeUpgradeSheet} />
  }

  const isStoreReady = isOnline && selectedPlan in prices
  const purchaseLabel = transaction.isPending
    ? t("plans.waitingForStore")
    : t("plans.purchase", { plan: t(`plans.names.${selectedPlan}`) })
  const footer = (
    <View className="w-full gap-2 pt-1">
      <PurchaseNotice outcome={transaction.data} error={transaction.error} />
      <Button
        label={purchaseLabel}
        isDisabled={!isStoreReady || selectedPlan === currentPlan}
        isLoading={transaction.isPending || isLoadingPrices}
        onPress={() => transaction.mutate(selectedPlan)}
      />
      {isStoreReady && (
        <Button
          variant="text"
          isCompact
          className="-mb-2 -mt-1"
          label={t("plans.restore")}
          onPress={() => transaction.isPending || transaction.mutate("restore")}
        />
      )}
    </View>
  )
  return (
    <Sheet
      title={reachedLimit ? t(`plans.reached.${reachedLimit}`) : t("plans.choose")}
      footer={footer}
      onClose={closeUpgradeSheet}
    >
      <PlanComparison
        currentPlan={currentPlan}
        selectedPlan={selectedPlan}
        prices={prices}
        onSelect={setSelectedPlan}
      />
    </Sheet>
  )
}
