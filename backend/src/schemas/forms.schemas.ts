import { z } from "zod"
import { FIELD_TYPES, FORM_STATUSES } from "../domain/forms.ts"
import { dateTimeSchema, hasUniqueIds, idSchema, textSchema } from "./common.schemas.ts"

const statusSchema = z.enum(FORM_STATUSES).meta({ id: "FormStatus" })

const fieldSchema = z.object({
  id: idSchema,
  label: textSchema,
  type: z.enum(FIELD_TYPES).meta({ id: "FieldType" }),
  required: z.boolean(),
  options: z.array(textSchema),
})

/** Checks the shape only. The content rules are those of `findFormIssues`. */
const formInputSchema = z.object({
  title: textSchema,
  intro: textSchema.optional(),
  shopName: textSchema.optional(),
  fields: z
    .array(fieldSchema.partial({ id: true, required: true, options: true }))
    .refine(hasUniqueIds, "Field ids must be unique")
    .meta({ description: "In page order. A field keeps its answers as long as it keeps its id." }),
  status: statusSchema.optional(),
})

export const createFormBodySchema = formInputSchema
  .extend({
    id: idSchema.optional().meta({ description: "Repeating an id updates that form." }),
  })
  .meta({ id: "CreateFormRequest" })

export const updateFormBodySchema = formInputSchema
  .extend({
    lastReadSequence: z
      .int()
      .min(0)
      .meta({ description: "Marks the submissions up to this `sequence` as read." }),
  })
  .partial()
  .meta({ id: "UpdateFormRequest" })

const formSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    shopName: z.string(),
    status: statusSchema,
    submissionCount: z.int(),
    unreadCount: z.int(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: "FormSummary" })

export const formListSchema = z
  .object({ forms: z.array(formSummarySchema) })
  .meta({ id: "FormList" })

export const formSchema = z
  .object({
    ...formSummarySchema.shape,
    slug: z.string(),
    url: z.url(),
    intro: z.string(),
    fields: z.array(fieldSchema.extend({ order: z.int() }).meta({ id: "FormField" })),
    removedFields: z
      .array(fieldSchema.pick({ id: true, label: true, type: true }))
      .meta({ description: "The former fields that submissions hold answers to." }),
  })
  .meta({ id: "Form" })

export type FormInput = z.infer<typeof formInputSchema>
export type CreateFormBody = z.infer<typeof createFormBodySchema>
export type UpdateFormBody = z.infer<typeof updateFormBodySchema>
export type FormSummary = z.infer<typeof formSummarySchema>
export type Form = z.infer<typeof formSchema>
