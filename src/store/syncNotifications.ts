import { t } from "i18next"
import { getTableTitle } from "@/lib/tableTitle"
import type { SyncListeners } from "@/services/sync/syncEngine"
import { showToast } from "@/services/toast"
import { refreshUsage } from "@/services/usage"
import { openUpgradeSheet } from "./upgradeSheetStore"

export const syncNotifications: SyncListeners = {
  onAcknowledged: refreshUsage,
  onRefused(refusal, title) {
    if (refusal === "limitReached") {
      showToast({
        type: "info",
        message: t("sync.refusals.limitReached"),
        action: { label: t("sync.upgrade"), onPress: () => openUpgradeSheet("savedTables") },
      })
    } else {
      showToast({
        type: "info",
        message: t("sync.refusedToast", { title: getTableTitle({ title }) }),
      })
    }
  },
  onDeletionOverridden(title) {
    showToast({
      type: "info",
      message: t("sync.deletionOverridden", { title: getTableTitle({ title }) }),
    })
  },
}
