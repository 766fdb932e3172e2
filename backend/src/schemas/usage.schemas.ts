import { z } from "zod"
import { dateTimeSchema, planSchema } from "./common.schemas.ts"

const usageMeterSchema = z
  .object({ used: z.int(), limit: z.int().nullable().meta({ description: "Null is unlimited." }) })
  .meta({ id: "UsageMeter" })

export const usageSchema = z
  .object({
    plan: planSchema,
    planExpiresAt: dateTimeSchema.nullable(),
    scans: usageMeterSchema,
    activeForms: usageMeterSchema,
    savedTables: usageMeterSchema,
    scansResetAt: dateTimeSchema.nullable().meta({ description: "Null on demo: it never resets." }),
  })
  .meta({ id: "Usage" })

export type UsageMeter = z.infer<typeof usageMeterSchema>
export type Usage = z.infer<typeof usageSchema>
