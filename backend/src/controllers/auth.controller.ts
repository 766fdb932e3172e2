import type { LoginBody, RequestCodeBody, VerifyCodeBody } from "../schemas/auth.schemas.ts"
import { signInWithPassword } from "../services/accounts/passwords.ts"
import { revokeSession } from "../services/accounts/sessions.ts"
import { sendSignInCode, signInWithCode } from "../services/accounts/signInCodes.ts"
import type { AuthenticatedContext, PublicContext } from "./context.ts"

export function logIn({ dependencies, body }: PublicContext<{ body: LoginBody }>) {
  return signInWithPassword(dependencies, body)
}

export function requestCode({ dependencies, body }: PublicContext<{ body: RequestCodeBody }>) {
  return sendSignInCode(dependencies, body)
}

export function verifyCode({ dependencies, body }: PublicContext<{ body: VerifyCodeBody }>) {
  return signInWithCode(dependencies, body)
}

export function logOut({ dependencies, session }: AuthenticatedContext) {
  return revokeSession(dependencies.database, session.id)
}
