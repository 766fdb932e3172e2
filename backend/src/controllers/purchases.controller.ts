import type { PurchaseBody } from "../schemas/purchases.schemas.ts"
import { serializeUser } from "../services/accounts/users.ts"
import { redeemReceipt } from "../services/plans/purchases.ts"
import type { AuthenticatedContext } from "./context.ts"

export async function createPurchase({
  dependencies,
  user,
  session,
  body,
}: AuthenticatedContext<{ body: PurchaseBody }>) {
  return serializeUser(await redeemReceipt(dependencies, user.id, body.receipt), session)
}
