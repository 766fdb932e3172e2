import { z } from "zod"
import { MAX_PASTED_TEXT_LENGTH } from "../domain/limits.ts"
import { FLAG_REASONS } from "../domain/tables.ts"
import { errorCodeSchema, textSchema } from "./common.schemas.ts"

export const sourceBoxSchema = z
  .object({
    imageIndex: z.int(),
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
    rotation: z
      .union([z.literal(0), z.literal(90), z.literal(180), z.literal(270)])
      .meta({ description: "The clockwise turn, in degrees, that makes the text upright." }),
  })
  .meta({ id: "SourceBox", description: "In fractions of the stored image's width and height." })

const cellDetailSchema = z
  .object({
    confidence: z.number(),
    isFlagged: z.boolean(),
    flagReason: z.enum(FLAG_REASONS).meta({ id: "FlagReason" }).optional(),
    alternatives: z.array(z.string()),
    source: sourceBoxSchema.optional(),
  })
  .meta({ id: "CellDetail" })

const extractedCellSchema = z.looseObject({ ...cellDetailSchema.shape, text: textSchema })

/** The extraction engine's reply. Unknown keys are the engine's own and are kept. */
export const extractedTableSchema = z.looseObject({
  columns: z.array(extractedCellSchema),
  rows: z.array(z.array(extractedCellSchema)),
})

export const scanResultSchema = z
  .object({
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string())),
    columnDetails: z.array(cellDetailSchema).meta({ description: "Parallel to `columns`." }),
    cellDetails: z.array(z.array(cellDetailSchema)).meta({ description: "Parallel to `rows`." }),
    failedImages: z.array(
      z.object({ index: z.int(), code: errorCodeSchema }).meta({ id: "FailedImage" }),
    ),
  })
  .meta({ id: "ScanResult" })

export const parseOrdersBodySchema = z
  .object({ text: textSchema.max(MAX_PASTED_TEXT_LENGTH) })
  .meta({ id: "ParseOrdersRequest" })

export type CellDetail = z.infer<typeof cellDetailSchema>
export type ScanResult = z.infer<typeof scanResultSchema>
export type ParseOrdersBody = z.infer<typeof parseOrdersBodySchema>
