import { createSecretKey } from "node:crypto"
import { addDays, getUnixTime } from "date-fns"
import { eq, lt } from "drizzle-orm"
import jwt from "jsonwebtoken"
import type { ApiConfig } from "../../config.ts"
import type { Database, Executor } from "../../db/database.ts"
import { sessions, type SessionRecord } from "../../db/schema/sessions.ts"
import { users, type UserRecord } from "../../db/schema/users.ts"
import type { AppDependencies } from "../../dependencies.ts"
import type { Session } from "../../schemas/account.schemas.ts"
import { serializeUser } from "./users.ts"

const SESSION_LIFETIME_DAYS = 90
const TOKEN_ALGORITHM = "HS256"

export interface Principal {
  user: UserRecord
  session: SessionRecord
}

// Given a string, jsonwebtoken first tries to parse it as a PEM key on every call.
function getSigningKey(config: ApiConfig) {
  return createSecretKey(config.JWT_SECRET, "utf8")
}

export async function startSession(
  executor: Executor,
  config: ApiConfig,
  user: UserRecord,
  signInMethod: SessionRecord["signInMethod"],
): Promise<Session> {
  const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS)
  const [session] = await executor
    .insert(sessions)
    .values({ userId: user.id, signInMethod, expiresAt })
    .returning()
  const claims = { sub: user.id, jti: session.id, exp: getUnixTime(expiresAt) }
  const token = jwt.sign(claims, getSigningKey(config), { algorithm: TOKEN_ALGORITHM })
  return { token, user: serializeUser(user, session) }
}

function readSessionId(config: ApiConfig, token: string): string | undefined {
  try {
    const claims = jwt.verify(token, getSigningKey(config), { algorithms: [TOKEN_ALGORITHM] })
    return typeof claims === "string" ? undefined : claims.jti
  } catch {
    return undefined
  }
}

export async function findPrincipal(
  { database, config }: AppDependencies,
  token: string,
): Promise<Principal | undefined> {
  const sessionId = readSessionId(config, token)
  if (!sessionId) return undefined
  const [principal] = await database
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId))
  return principal
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId))
}

export async function revokeUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId))
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, new Date()))
}
