import bcrypt from "bcrypt"
import { eq } from "drizzle-orm"
import { users } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { Session, SetPasswordBody } from "../../schemas/account.schemas.ts"
import type { LoginBody } from "../../schemas/auth.schemas.ts"
import { withLockedUser } from "../plans/lockedUser.ts"
import {
  consumeRateLimit,
  deleteRateLimits,
  refundRateLimit,
  type RateLimit,
} from "../rateLimits.ts"
import { revokeUserSessions, startSession, type Principal } from "./sessions.ts"
import { findUserByEmail, requiresCurrentPassword } from "./users.ts"

const BCRYPT_COST = 11
const FAILURES_PER_EMAIL: RateLimit = {
  name: "password_email",
  points: 10,
  durationSeconds: 15 * 60,
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST)
}

async function verifyPassword(
  dependencies: AppDependencies,
  { email, password }: LoginBody,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  // Counted first and refunded on success, so that parallel guesses cannot outrun the limit.
  await consumeRateLimit(dependencies, FAILURES_PER_EMAIL, email)
  if (!passwordHash) {
    // Takes as long as a comparison, so the response time does not reveal a missing account.
    await hashPassword(password)
    return false
  }
  const isCorrect = await bcrypt.compare(password, passwordHash)
  if (isCorrect) await refundRateLimit(dependencies, FAILURES_PER_EMAIL, email)
  return isCorrect
}

export async function signInWithPassword(
  dependencies: AppDependencies,
  credentials: LoginBody,
): Promise<Session> {
  const { database, config } = dependencies
  const refusal = new ApiError("wrong_password", "email and password match no account.")
  const candidate = await findUserByEmail(database, credentials.email)
  const isCorrect = await verifyPassword(dependencies, credentials, candidate?.passwordHash)
  if (!candidate || !isCorrect) throw refusal
  return withLockedUser(database, candidate.id, (transaction, { user }) => {
    // A password change during the comparison must not be followed by a session of the old one.
    if (user.passwordHash !== candidate.passwordHash) throw refusal
    return startSession(transaction, config, user, "password")
  })
}

export async function changePassword(
  dependencies: AppDependencies,
  { user, session }: Principal,
  { currentPassword = "", newPassword }: SetPasswordBody,
): Promise<Session> {
  if (requiresCurrentPassword(user, session)) {
    const credentials = { email: user.email, password: currentPassword }
    if (!(await verifyPassword(dependencies, credentials, user.passwordHash))) {
      throw new ApiError("wrong_current_password", "currentPassword is missing or incorrect.")
    }
  }
  const passwordHash = await hashPassword(newPassword)
  return withLockedUser(dependencies.database, user.id, async (transaction, lockedUser) => {
    if (lockedUser.user.passwordHash !== user.passwordHash) {
      throw new ApiError("unauthorized", "A parallel password change has revoked the bearer token.")
    }
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id))
    await revokeUserSessions(transaction, user.id)
    await deleteRateLimits(transaction, user.email)
    return startSession(transaction, dependencies.config, { ...user, passwordHash }, "password")
  })
}
