import { z } from "zod"
import { textSchema } from "./common.schemas.ts"

export const purchaseBodySchema = z
  .object({
    receipt: textSchema.min(1).meta({ description: "The store's opaque proof of purchase." }),
  })
  .meta({ id: "PurchaseRequest" })

export type PurchaseBody = z.infer<typeof purchaseBodySchema>
