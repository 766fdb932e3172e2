import type { PlanLimits } from "@domain/plans"
import { create } from "zustand"

export type LimitName = keyof PlanLimits

interface UpgradeSheetState {
  isOpen: boolean
  reachedLimit?: LimitName
}

export const useUpgradeSheetStore = create<UpgradeSheetState>(() => ({ isOpen: false }))

export function openUpgradeSheet(reachedLimit?: LimitName): void {
  useUpgradeSheetStore.setState({ isOpen: true, reachedLimit })
}

export function closeUpgradeSheet(): void {
  useUpgradeSheetStore.setState({ isOpen: false })
}
