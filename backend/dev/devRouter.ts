import type { Router } from "express"
import { z } from "zod"
import type { AppDependencies } from "../src/dependencies.ts"
import { handleErrors } from "../src/middleware/handleErrors.ts"
import { createRouter } from "../src/routes/createRouter.ts"
import { definePublicRoute } from "../src/routes/defineRoute.ts"
import { passwordSchema, sessionSchema } from "../src/schemas/account.schemas.ts"
import { emailSchema } from "../src/schemas/auth.schemas.ts"
import { languageSchema, planSchema } from "../src/schemas/common.schemas.ts"
import { deleteUser } from "../src/services/accounts/deleteUser.ts"
import { findUserByEmail } from "../src/services/accounts/users.ts"
import { createAccount } from "../test/factories.ts"
import type { RecordingMailer } from "./recordingMailer.ts"

const createAccountRoute = definePublicRoute({
  method: "post",
  path: "/dev/accounts",
  operationId: "createDevAccount",
  summary: "Create a signed-in account, replacing any with the same e-mail address",
  body: z
    .object({
      email: emailSchema,
      password: passwordSchema,
      plan: planSchema,
      scansUsed: z.int().min(0),
      language: languageSchema,
    })
    .partial()
    .default({}),
  response: sessionSchema,
  async handler({ dependencies, body }) {
    const existingUser = body.email && (await findUserByEmail(dependencies.database, body.email))
    if (existingUser) await deleteUser(dependencies, existingUser.id)
    return createAccount(dependencies, body)
  },
})

/** The routes through which the end-to-end suite prepares accounts and reads sign-in codes. */
export function createDevRouter(dependencies: AppDependencies, mailer: RecordingMailer): Router {
  const listCodesRoute = definePublicRoute({
    method: "get",
    path: "/dev/codes",
    operationId: "listDevCodes",
    summary: "List the codes recorded for an address, oldest first, and the latest as `code`",
    query: z.object({ email: emailSchema }),
    response: z.object({ code: z.string().optional(), codes: z.array(z.string()) }),
    handler({ query }) {
      const codes = mailer.listCodes(query.email)
      return { code: codes.at(-1), codes }
    },
  })
  return createRouter([createAccountRoute, listCodesRoute], dependencies).use(
    handleErrors(dependencies.logger),
  )
}
