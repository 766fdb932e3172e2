import { CODE_LENGTH } from "@domain/credentials"
import { PLAN_LIMITS } from "@domain/plans"
import type { Accounts, Session, User } from "@/services/accounts"
import { ApiError } from "@/services/apiError"

/** An unsigned JWT with an empty payload. No server accepts it. */
const FIXED_TOKEN = "eyJhbGciOiJub25lIn0.e30."

const FAKE_PASSWORD = "anotao-dev"

function createUser(email: string): User {
  return {
    id: `fake-${email}`,
    email,
    plan: "demo",
    planExpiresAt: null,
    language: "en",
    hasPassword: true,
    requiresCurrentPassword: false,
    createdAt: new Date().toISOString(),
  }
}

/** Accounts without a server: a fixed token, and a record of the codes that it "sent". */
export function createFakeAccounts(): Accounts & { sentCodes: Map<string, string> } {
  const sentCodes = new Map<string, string>()
  let user = createUser("demo@example.com")

  function createSession(email: string): Session {
    user = createUser(email)
    return { token: FIXED_TOKEN, user }
  }

  return {
    sentCodes,
    async signIn({ email, password }) {
      if (password !== FAKE_PASSWORD) throw new ApiError("wrong_password")
      return createSession(email)
    },
    async requestCode({ email }) {
      const code = Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH)
      sentCodes.set(email, code)
      console.info(`Sign-in code for ${email}: ${code}`)
    },
    async verifyCode({ email, code }) {
      if (sentCodes.get(email) !== code) throw new ApiError("wrong_code")
      sentCodes.delete(email)
      return createSession(email)
    },
    signOut: async () => undefined,
    getUser: async () => user,
    updateUser: async (changes) => (user = { ...user, ...changes }),
    setPassword: async () => createSession(user.email),
    deleteAccount: async () => undefined,
    getUsage: async () => ({
      plan: "demo",
      planExpiresAt: null,
      scans: { used: 0, limit: PLAN_LIMITS.demo.scans },
      activeForms: { used: 0, limit: PLAN_LIMITS.demo.activeForms },
      savedTables: { used: 0, limit: PLAN_LIMITS.demo.savedTables },
      scansResetAt: null,
    }),
  }
}
