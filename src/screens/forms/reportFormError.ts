import { hasErrorCode } from "@/services/apiError"
import { showErrorToast } from "@/services/toast"
import { refreshUsage } from "@/services/usage"
import { openUpgradeSheet } from "@/store/upgradeSheetStore"

/** Opens the upgrade sheet for the active-form limit, and shows any other error in a toast. */
export function reportFormError(error: unknown): void {
  if (!hasErrorCode(error, "form_limit_reached")) return showErrorToast(error)
  refreshUsage()
  openUpgradeSheet("activeForms")
}
