import type { z } from "zod"
import { ApiError } from "../lib/apiError.ts"

const MAX_REPORTED_ISSUES = 20

export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join("."), message }))
  const [{ path, message }] = issues
  throw new ApiError("invalid_request", `${path || "body"}: ${message}`, { issues })
}
