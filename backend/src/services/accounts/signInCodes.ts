import { createHmac, randomInt } from "node:crypto"
import { addMinutes } from "date-fns"
import { and, eq, gt, lt, sql } from "drizzle-orm"
import type { ApiConfig } from "../../config.ts"
import { runTransaction, type Database, type Executor } from "../../db/database.ts"
import { signInCodes } from "../../db/schema/signInCodes.ts"
import type { AppDependencies } from "../../dependencies.ts"
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "../../domain/credentials.ts"
import { DEFAULT_LANGUAGE } from "../../domain/languages.ts"
import { ApiError } from "../../lib/apiError.ts"
import type { Session } from "../../schemas/account.schemas.ts"
import type { RequestCodeBody, VerifyCodeBody } from "../../schemas/auth.schemas.ts"
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../rateLimits.ts"
import { startSession } from "./sessions.ts"
import { findOrCreateUser, findUserByEmail } from "./users.ts"

const MAX_ATTEMPTS_PER_CODE = 5
const CODES_PER_EMAIL: RateLimit[] = [
  { name: "code_email", points: 5, durationSeconds: 15 * 60 },
  { name: "code_email_daily", points: 20, durationSeconds: 24 * 60 * 60 },
]

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0")
}

/** Keyed, because a plain hash of six digits is reversed by enumeration. */
function hashCode(config: ApiConfig, { email, code }: VerifyCodeBody): string {
  return createHmac("sha256", config.JWT_SECRET).update(`code:${email}:${code}`).digest("hex")
}

export async function sendSignInCode(
  dependencies: AppDependencies,
  request: RequestCodeBody,
): Promise<void> {
  const { database, config, mailer } = dependencies
  const { email } = request
  for (const limit of CODES_PER_EMAIL) await consumeRateLimit(dependencies, limit, email)
  const user = await findUserByEmail(database, email)
  const language = user?.language ?? request.language ?? DEFAULT_LANGUAGE
  const code = generateCode()

  // Sent before it is stored, so that a failed delivery leaves the previous code valid.
  try {
    await mailer.sendSignInCode({ email, code, language })
  } catch (cause) {
    for (const limit of CODES_PER_EMAIL) await refundRateLimit(dependencies, limit, email)
    throw new ApiError("email_unavailable", "The code could not be sent.", undefined, { cause })
  }

  const record = {
    email,
    language,
    codeHash: hashCode(config, { email, code }),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES),
  }
  await database
    .insert(signInCodes)
    .values(record)
    .onConflictDoUpdate({ target: signInCodes.email, set: record })
}

/** Counts an attempt on the address's live code and locks it, which serialises parallel guesses. */
async function recordAttempt(executor: Executor, email: string) {
  const records = await executor
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning()
  return records.at(0)
}

export async function signInWithCode(
  { database, config }: AppDependencies,
  request: VerifyCodeBody,
): Promise<Session> {
  // A wrong code returns rather than throws, since a rollback would undo its attempt count.
  const session = await runTransaction(database, async (transaction) => {
    const record = await recordAttempt(transaction, request.email)
    if (record?.codeHash !== hashCode(config, request)) return undefined
    await deleteSignInCode(transaction, record.email)
    const user = await findOrCreateUser(transaction, record.email, record.language)
    return startSession(transaction, config, user, "code")
  })
  if (!session) throw new ApiError("wrong_code", "code is incorrect, expired or already used.")
  return session
}

export async function deleteSignInCode(executor: Executor, email: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.email, email))
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()))
}
