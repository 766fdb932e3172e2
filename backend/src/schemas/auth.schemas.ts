import { z } from "zod"
import {
  CODE_LENGTH,
  isValidCode,
  isValidEmail,
  normalizeCode,
  normalizeEmail,
} from "../domain/credentials.ts"
import { passwordSchema } from "./account.schemas.ts"
import { languageSchema } from "./common.schemas.ts"

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, "Invalid e-mail address")

const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(isValidCode, `Expected ${CODE_LENGTH} digits`)

export const loginBodySchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: "LoginRequest" })

export const requestCodeBodySchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({
    id: "RequestCodeRequest",
    description: "`language` applies to an address that has no account yet.",
  })

export const verifyCodeBodySchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: "VerifyCodeRequest" })

export type LoginBody = z.infer<typeof loginBodySchema>
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>
