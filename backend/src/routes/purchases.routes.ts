import { createPurchase } from "../controllers/purchases.controller.ts"
import { userSchema } from "../schemas/account.schemas.ts"
import { purchaseBodySchema } from "../schemas/purchases.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const purchaseRoutes = [
  defineRoute({
    method: "post",
    path: "/purchases",
    operationId: "createPurchase",
    summary: "Verify a new, renewed or restored receipt and apply its plan; idempotent",
    body: purchaseBodySchema,
    response: userSchema,
    errors: [
      "invalid_receipt",
      "expired_receipt",
      "purchase_belongs_to_another_account",
      "service_unavailable",
    ],
    handler: createPurchase,
  }),
]
