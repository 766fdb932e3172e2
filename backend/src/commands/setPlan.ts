import { z } from "zod"
import { loadDatabaseConfig } from "../config.ts"
import { createDatabase } from "../db/database.ts"
import { assertDatabaseMigrated } from "../db/migrate.ts"
import { PLANS } from "../domain/plans.ts"
import { createLogger } from "../lib/logger.ts"
import { OperatorError, runMain } from "../lib/operatorError.ts"
import { emailSchema } from "../schemas/auth.schemas.ts"
import { planSchema } from "../schemas/common.schemas.ts"
import { findUserByEmail } from "../services/accounts/users.ts"
import { withLockedUser } from "../services/plans/lockedUser.ts"
import { applyPlanGrant } from "../services/plans/planGrants.ts"

const USAGE = `Usage: set-plan <email> <${PLANS.join("|")}> [expiry date as YYYY-MM-DD, UTC]`

const expiryDateSchema = z.iso
  .date()
  .transform((date) => new Date(date))
  .refine((date) => date > new Date(), "The expiry date must be in the future")

const argumentsSchema = z.tuple([emailSchema, planSchema, expiryDateSchema.optional()])

function parseArguments() {
  const result = argumentsSchema.safeParse(process.argv.slice(2))
  if (!result.success) throw new OperatorError(`${result.error.issues[0].message}. ${USAGE}`)
  return result.data
}

await runMain(async () => {
  const [email, plan, expiresAt = null] = parseArguments()
  const { DATABASE_URL } = loadDatabaseConfig()
  await assertDatabaseMigrated(DATABASE_URL)
  const database = createDatabase(DATABASE_URL, createLogger("warn"))

  const account = await findUserByEmail(database, email)
  if (!account) throw new OperatorError(`No account has the e-mail address ${email}.`)
  const { planExpiresAt } = await withLockedUser(database, account.id, (transaction, { user }) =>
    applyPlanGrant(transaction, user, { plan, startedAt: new Date(), expiresAt }),
  )
  await database.$client.end()
  console.log(`${email}: plan ${plan}, expires ${planExpiresAt?.toISOString() ?? "never"}.`)
})
