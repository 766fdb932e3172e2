import { z } from "zod"
import { MAX_SUBMISSION_PAGE_SIZE } from "../domain/forms.ts"
import { dateTimeSchema, idParamsSchema, idSchema, textSchema } from "./common.schemas.ts"

const DEFAULT_PAGE_SIZE = 100

export const submissionParamsSchema = idParamsSchema.extend({ submissionId: idSchema })

export const submissionQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_SUBMISSION_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.coerce
    .number()
    .int()
    .positive()
    .optional()
    .meta({ description: "The previous page's `nextCursor`." }),
})

const submissionSchema = z
  .object({
    id: idSchema,
    sequence: z.int().meta({ description: "Increases with each submission." }),
    values: z.record(z.string(), z.string()).meta({ description: "Answers by field id." }),
    submittedAt: dateTimeSchema,
  })
  .meta({ id: "Submission" })

export const submissionPageSchema = z
  .object({
    submissions: z.array(submissionSchema),
    nextCursor: z.int().nullable(),
    submissionCount: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: "SubmissionPage" })

/** The URL-encoded body of the public form. A parameter that is not text counts as empty. */
export const publicFormBodySchema = z.record(z.string(), textSchema.catch("")).catch({})

/** A page token or browser cookie, which is ignored when malformed. */
export const optionalTokenSchema = idSchema.optional().catch(undefined)

export type SubmissionParams = z.infer<typeof submissionParamsSchema>
export type SubmissionQuery = z.infer<typeof submissionQuerySchema>
export type SubmissionPage = z.infer<typeof submissionPageSchema>
