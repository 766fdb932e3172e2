import { createHmac } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import { and, desc, eq, gt, sql } from "drizzle-orm"
import { runTransaction, type Transaction } from "../../db/database.ts"
import { forms, submissions } from "../../db/schema/forms.ts"
import type { AppDependencies } from "../../dependencies.ts"
import type { Answers } from "../../domain/forms.ts"
import { ApiError } from "../../lib/apiError.ts"
import { consumeIpRateLimit } from "../rateLimits.ts"

const SUBMISSION_INTERVAL_SECONDS = 30
/** Later than this, the same answers from the same page are a repeat order, not a double tap. */
const DUPLICATE_WINDOW_SECONDS = 600
/** Per form, and loose, because a mobile carrier puts many customers behind one address. */
const IP_RATE_LIMIT = { name: "submission_ip", points: 300, durationSeconds: 300 }

export interface Browser {
  ipAddress: string
  /** The browser's cookie or, when it keeps none, its address and headers. */
  identity: string
}

interface SubmissionRequest {
  formId: string
  values: Answers
  pageToken?: string
  browser: Browser
}

type SubmissionResult =
  | { outcome: "stored" }
  | { outcome: "closed" }
  | { outcome: "tooSoon" | "busy"; retryAfterSeconds: number }

/** Serializes one browser's requests and holds off the form's deletion. False unless it is active. */
async function lockActiveForm(transaction: Transaction, formId: string, browserHash: string) {
  const rows = await transaction
    .select({ lock: sql`pg_advisory_xact_lock(hashtextextended(${browserHash}, 0))` })
    .from(forms)
    .where(and(eq(forms.id, formId), eq(forms.status, "active")))
    .for("key share")
  return rows.length > 0
}

/** Newest first. Ages come from the database's clock, which all API processes share. */
function listRecentSubmissions(transaction: Transaction, browserHash: string) {
  const { values, pageToken, submittedAt } = submissions
  const ageSeconds = sql<number>`date_part('epoch', clock_timestamp() - ${submittedAt})`
  const windowStart = sql`now() - make_interval(secs => ${DUPLICATE_WINDOW_SECONDS})`
  return transaction
    .select({ values, pageToken, ageSeconds })
    .from(submissions)
    .where(and(eq(submissions.browserHash, browserHash), gt(submittedAt, windowStart)))
    .orderBy(desc(submittedAt))
}

async function insertSubmission(
  transaction: Transaction,
  record: typeof submissions.$inferInsert,
): Promise<SubmissionResult> {
  if (!(await lockActiveForm(transaction, record.formId, record.browserHash))) {
    return { outcome: "closed" }
  }
  const recentSubmissions = await listRecentSubmissions(transaction, record.browserHash)
  const isDuplicate = recentSubmissions.some(
    ({ pageToken, values }) =>
      pageToken === record.pageToken && isDeepStrictEqual(values, record.values),
  )
  if (isDuplicate) return { outcome: "stored" }
  const ageSeconds = recentSubmissions.at(0)?.ageSeconds ?? Infinity
  if (ageSeconds < SUBMISSION_INTERVAL_SECONDS) {
    return {
      outcome: "tooSoon",
      retryAfterSeconds: Math.ceil(SUBMISSION_INTERVAL_SECONDS - ageSeconds),
    }
  }
  await transaction.insert(submissions).values(record)
  return { outcome: "stored" }
}

/** Stores cleaned answers. Repeating a stored request reports "stored" and adds nothing. */
export async function storeSubmission(
  dependencies: AppDependencies,
  { browser, ...record }: SubmissionRequest,
): Promise<SubmissionResult> {
  try {
    await consumeIpRateLimit(dependencies, IP_RATE_LIMIT, `${record.formId} ${browser.ipAddress}`)
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return { outcome: "busy", retryAfterSeconds: error.details?.retryAfterSeconds ?? 0 }
  }
  const browserHash = createHmac("sha256", dependencies.config.JWT_SECRET)
    .update(`${record.formId} ${browser.identity}`)
    .digest("base64url")
  return runTransaction(dependencies.database, (transaction) =>
    insertSubmission(transaction, { ...record, browserHash }),
  )
}
