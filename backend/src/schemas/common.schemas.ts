import { z } from "zod"
import { ERROR_CODES } from "../domain/errorCodes.ts"
import { LANGUAGES } from "../domain/languages.ts"
import { PLANS } from "../domain/plans.ts"

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
function toStorableText(text: string): string {
  return text.replaceAll("\0", "").toWellFormed()
}

export function hasUniqueIds(items: { id?: string }[]): boolean {
  const ids = items.flatMap(({ id }) => id ?? [])
  return new Set(ids).size === ids.length
}

/** The base of every free-text request field. */
export const textSchema = z.string().overwrite(toStorableText)

export const idSchema = z.uuid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })
export const dateTimeSchema = z.iso.datetime()
export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" })
export const planSchema = z.enum(PLANS).meta({ id: "Plan" })
export const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: "ErrorCode" })

const errorDetailsSchema = z
  .object({
    issues: z.array(z.object({ path: z.string(), message: z.string() })),
    retryAfterSeconds: z.int(),
    limit: z.int(),
    remaining: z.int(),
    imageIndex: z.int(),
  })
  .partial()
  .meta({ id: "ErrorDetails" })

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: "For developers. Clients translate `code`." }),
      details: errorDetailsSchema.optional(),
    }),
  })
  .meta({ id: "ErrorResponse" })

export type IdParams = z.infer<typeof idParamsSchema>
export type ErrorDetails = z.infer<typeof errorDetailsSchema>
