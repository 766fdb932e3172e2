import { useSessionStore } from "@/store/sessionStore"
import { navigationRef } from "./navigationRef"

let pendingAction: (() => void) | undefined

/** Runs `action` now if there is a session, and otherwise after the seller signs in. */
export function requireSession(action?: () => void): void {
  if (useSessionStore.getState().user) return action?.()
  pendingAction = action
  navigationRef.navigate("Welcome")
}

export function runPendingAction(): void {
  pendingAction?.()
  pendingAction = undefined
}
