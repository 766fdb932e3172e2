import type { LoginBody, RequestCodeBody, VerifyCodeBody } from "../schemas/auth.schemas.ts"
import { signInWithPassword } from "../services/accounts/passwords.ts"
import { revokeSession } from "../services/accounts/sessions.ts"
import { sendSignInCode, signInWithCode } from "../services/accounts/signInCodes.ts"
import { consumeIpRateLimit, type RateLimit } from "../services/rateLimits.ts"
import type { AuthenticatedContext, PublicContext } from "./context.ts"

// Loose, because a mobile carrier puts many sellers behind one address.
const SIGN_INS_PER_IP: RateLimit = { name: "sign_in_ip", points: 100, durationSeconds: 15 * 60 }
const CODES_PER_IP: RateLimit = { name: "code_ip", points: 30, durationSeconds: 15 * 60 }

export async function logIn({ dependencies, request, body }: PublicContext<{ body: LoginBody }>) {
  await consumeIpRateLimit(dependencies, SIGN_INS_PER_IP, request.ip)
  return signInWithPassword(dependencies, body)
}

export async function requestCode({
  dependencies,
  request,
  body,
}: PublicContext<{ body: RequestCodeBody }>) {
  await consumeIpRateLimit(dependencies, CODES_PER_IP, request.ip)
  await sendSignInCode(dependencies, body)
}

export async function verifyCode({
  dependencies,
  request,
  body,
}: PublicContext<{ body: VerifyCodeBody }>) {
  await consumeIpRateLimit(dependencies, SIGN_INS_PER_IP, request.ip)
  return signInWithCode(dependencies, body)
}

export function logOut({ dependencies, session }: AuthenticatedContext) {
  return revokeSession(dependencies.database, session.id)
}
