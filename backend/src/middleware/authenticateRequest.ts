import type { Request } from "express"
import type { AppDependencies } from "../dependencies.ts"
import { ApiError } from "../lib/apiError.ts"
import { findPrincipal, type Principal } from "../services/accounts/sessions.ts"

export async function authenticateRequest(
  dependencies: AppDependencies,
  request: Request,
): Promise<Principal> {
  const token = request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1]
  const principal = token && (await findPrincipal(dependencies, token))
  if (!principal) {
    throw new ApiError("unauthorized", "The bearer token is missing, invalid, expired or revoked.")
  }
  return principal
}
