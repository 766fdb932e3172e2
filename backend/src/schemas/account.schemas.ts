import { z } from "zod"
import {
  findPasswordError,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  normalizePassword,
} from "../domain/credentials.ts"
import { dateTimeSchema, idSchema, languageSchema, planSchema } from "./common.schemas.ts"

export const passwordSchema = z.string().min(1).overwrite(normalizePassword)

const NEW_PASSWORD_RULE = `At least ${MIN_PASSWORD_LENGTH} characters and at most ${MAX_PASSWORD_BYTES} bytes`

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    plan: planSchema,
    planExpiresAt: dateTimeSchema.nullable(),
    language: languageSchema,
    hasPassword: z.boolean(),
    requiresCurrentPassword: z.boolean().meta({
      description: "Whether this session must send `currentPassword` to change the password.",
    }),
    createdAt: dateTimeSchema,
  })
  .meta({ id: "User" })

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" })

export const updateAccountBodySchema = z
  .object({ language: languageSchema })
  .meta({ id: "UpdateAccountRequest" })

export const setPasswordBodySchema = z
  .object({
    currentPassword: passwordSchema.optional(),
    newPassword: passwordSchema
      .refine((password) => !findPasswordError(password), NEW_PASSWORD_RULE)
      .meta({ description: NEW_PASSWORD_RULE }),
  })
  .meta({ id: "SetPasswordRequest" })

export type User = z.infer<typeof userSchema>
export type Session = z.infer<typeof sessionSchema>
export type UpdateAccountBody = z.infer<typeof updateAccountBodySchema>
export type SetPasswordBody = z.infer<typeof setPasswordBodySchema>
