import { z } from "zod"
import { MAX_IMAGES_PER_SCAN } from "../domain/limits.ts"
import { IMAGE_STATUSES, SCAN_MODES, SCAN_STATUSES } from "../domain/scans.ts"
import { dateTimeSchema, errorCodeSchema, idParamsSchema, idSchema } from "./common.schemas.ts"
import { scanResultSchema } from "./extraction.schemas.ts"

const scanModeSchema = z.enum(SCAN_MODES).meta({ id: "ScanMode" })

const fileSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), "Expected a file")
  .meta({ type: "string", format: "binary" })

export const createScanBodySchema = z
  .object({
    id: idSchema.optional().meta({ description: "Makes a repeated upload idempotent." }),
    mode: scanModeSchema,
    images: z.array(fileSchema).min(1).max(MAX_IMAGES_PER_SCAN),
  })
  .meta({ id: "CreateScanRequest" })

const scanImageSchema = z
  .object({
    index: z.int(),
    width: z.int(),
    height: z.int(),
    status: z.enum(IMAGE_STATUSES),
    errorCode: errorCodeSchema.optional(),
  })
  .meta({ id: "ScanImage" })

export const scanSchema = z
  .object({
    id: idSchema,
    mode: scanModeSchema,
    status: z.enum(SCAN_STATUSES).meta({ id: "ScanStatus" }),
    errorCode: errorCodeSchema.optional(),
    images: z.array(scanImageSchema),
    result: scanResultSchema.optional(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: "Scan" })

export const scanImageParamsSchema = idParamsSchema.extend({
  index: z.coerce
    .number()
    .int()
    .min(0)
    .lt(MAX_IMAGES_PER_SCAN)
    .meta({ type: "integer", param: { required: true } }),
})

export type CreateScanBody = z.infer<typeof createScanBodySchema>
export type Scan = z.infer<typeof scanSchema>
export type ScanImageParams = z.infer<typeof scanImageParamsSchema>
