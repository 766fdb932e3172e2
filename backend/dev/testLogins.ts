import type { AppDependencies } from "../src/dependencies.ts"
import { PLANS } from "../src/domain/plans.ts"
import { findUserByEmail } from "../src/services/accounts/users.ts"
import { createAccount } from "../test/factories.ts"

const TEST_PASSWORD = "anotao-dev"

/** Creates one account for each plan, unless it exists, and prints its credentials. */
export async function seedTestLogins(dependencies: AppDependencies): Promise<void> {
  for (const plan of PLANS) {
    const email = `${plan}@anotao.test`
    if (!(await findUserByEmail(dependencies.database, email))) {
      await createAccount(dependencies, {
        email,
        password: TEST_PASSWORD,
        plan,
        planExpiresAt: null,
      })
    }
    console.log(`Test login: ${email} / ${TEST_PASSWORD}`)
  }
}
