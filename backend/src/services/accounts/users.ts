import { eq } from "drizzle-orm"
import type { Database, Executor } from "../../db/database.ts"
import type { SessionRecord } from "../../db/schema/sessions.ts"
import { users, type UserRecord } from "../../db/schema/users.ts"
import type { Language } from "../../domain/languages.ts"
import type { User } from "../../schemas/account.schemas.ts"
import { serializePlan } from "../plans/effectivePlan.ts"

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRecord | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email))
  return user
}

export async function findOrCreateUser(
  executor: Executor,
  email: string,
  language: Language,
): Promise<UserRecord> {
  const existingUser = await findUserByEmail(executor, email)
  if (existingUser) return existingUser
  const [user] = await executor.insert(users).values({ email, language }).returning()
  return user
}

export async function setUserLanguage(
  database: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await database.update(users).set({ language }).where(eq(users.id, userId))
}

/** A code proves control of the mailbox, so its session may replace a forgotten password. */
export function requiresCurrentPassword(user: UserRecord, session: SessionRecord): boolean {
  return user.passwordHash !== null && session.signInMethod !== "code"
}

export function serializeUser(user: UserRecord, session: SessionRecord): User {
  return {
    id: user.id,
    email: user.email,
    ...serializePlan(user),
    language: user.language,
    hasPassword: user.passwordHash !== null,
    requiresCurrentPassword: requiresCurrentPassword(user, session),
    createdAt: user.createdAt.toISOString(),
  }
}
