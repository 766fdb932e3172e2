import { createHmac } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import { desc, eq, sql } from "drizzle-orm"
import { memoize } from "es-toolkit"
import type { Database } from "../../db/database.ts"
import { submissions } from "../../db/schema/forms.ts"
import type { AppDependencies } from "../../dependencies.ts"
import type { Answers } from "../../domain/forms.ts"
import { ApiError } from "../../lib/apiError.ts"
import { getRootCause } from "../../lib/logger.ts"
import { consumeIpRateLimit } from "../rateLimits.ts"

const SUBMISSION_INTERVAL_SECONDS = 30
/** Later than this, the same answers from the same page are a repeat order, not a double tap. */
const DUPLICATE_WINDOW_SECONDS = 600
/** Per form, and loose, because a mobile carrier puts many customers behind one address. */
const IP_RATE_LIMIT = { name: "submission_ip", points: 300, durationSeconds: 300 }
const FOREIGN_KEY_VIOLATION = "23503"

export interface Browser {
  ipAddress: string
  /** The browser's cookie or, when it keeps none, its address and headers. */
  identity: string
}

interface SubmissionRequest {
  formId: string
  values: Answers
  pageToken: string | undefined
  browser: Browser
}

type SubmissionResult =
  | { outcome: "stored" }
  | { outcome: "formDeleted" }
  | { outcome: "tooSoon" | "busy"; retryAfterSeconds: number }

/** Prepared once per database, because building a query costs more than running it. */
const getStatements = memoize((database: Database) => {
  const { values, pageToken, browserSequence, submittedAt } = submissions
  // The database's clock is the one that all API processes share.
  const ageSeconds = sql<number>`date_part('epoch', clock_timestamp() - ${submittedAt})`
  return {
    listRecent: database
      .select({ values, pageToken, browserSequence, ageSeconds })
      .from(submissions)
      .where(eq(submissions.browserHash, sql.placeholder("browserHash")))
      .orderBy(desc(browserSequence))
      .limit(DUPLICATE_WINDOW_SECONDS / SUBMISSION_INTERVAL_SECONDS)
      .prepare("list_recent_submissions"),
    insert: database
      .insert(submissions)
      .values({
        formId: sql.placeholder("formId"),
        values: sql.placeholder("values"),
        pageToken: sql.placeholder("pageToken"),
        browserHash: sql.placeholder("browserHash"),
        browserSequence: sql.placeholder("browserSequence"),
      })
      .onConflictDoNothing()
      .prepare("insert_submission"),
  }
})

async function insertSubmission(
  database: Database,
  record: typeof submissions.$inferInsert,
): Promise<SubmissionResult> {
  const statements = getStatements(database)
  const recentSubmissions = await statements.listRecent.execute(record)
  const isDuplicate = recentSubmissions.some(
    ({ ageSeconds, pageToken, values }) =>
      ageSeconds < DUPLICATE_WINDOW_SECONDS &&
      pageToken === record.pageToken &&
      isDeepStrictEqual(values, record.values),
  )
  if (isDuplicate) return { outcome: "stored" }

  const { ageSeconds = Infinity, browserSequence = 0 } = recentSubmissions.at(0) ?? {}
  const retryAfterSeconds = Math.ceil(SUBMISSION_INTERVAL_SECONDS - ageSeconds)
  if (retryAfterSeconds > 0) return { outcome: "tooSoon", retryAfterSeconds }

  const { rowCount } = await statements.insert.execute({
    ...record,
    browserSequence: browserSequence + 1,
  })
  // After losing to a parallel request, a second pass finds that request's submission.
  return rowCount === 1 ? { outcome: "stored" } : insertSubmission(database, record)
}

/** Stores cleaned answers. Repeating a stored request reports "stored" and adds nothing. */
export async function storeSubmission(
  dependencies: AppDependencies,
  { browser, ...record }: SubmissionRequest,
): Promise<SubmissionResult> {
  const browserHash = createHmac("sha256", dependencies.config.JWT_SECRET)
    .update(`${record.formId} ${browser.identity}`)
    .digest("base64url")
  try {
    await consumeIpRateLimit(dependencies, IP_RATE_LIMIT, `${record.formId} ${browser.ipAddress}`)
    return await insertSubmission(dependencies.database, { ...record, browserHash })
  } catch (error) {
    const retryAfterSeconds =
      error instanceof ApiError ? error.details?.retryAfterSeconds : undefined
    if (retryAfterSeconds !== undefined) return { outcome: "busy", retryAfterSeconds }
    if (getRootCause(error).code === FOREIGN_KEY_VIOLATION) return { outcome: "formDeleted" }
    throw error
  }
}
