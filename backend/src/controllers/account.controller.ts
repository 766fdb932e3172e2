import type { SetPasswordBody, UpdateAccountBody } from "../schemas/account.schemas.ts"
import { deleteUser } from "../services/accounts/deleteUser.ts"
import { changePassword } from "../services/accounts/passwords.ts"
import { serializeUser, setUserLanguage } from "../services/accounts/users.ts"
import type { AuthenticatedContext } from "./context.ts"

export function getAccount({ user, session }: AuthenticatedContext) {
  return serializeUser(user, session)
}

export async function updateAccount({
  dependencies,
  user,
  session,
  body,
}: AuthenticatedContext<{ body: UpdateAccountBody }>) {
  await setUserLanguage(dependencies.database, user.id, body.language)
  return serializeUser({ ...user, language: body.language }, session)
}

export function setPassword({
  dependencies,
  user,
  session,
  body,
}: AuthenticatedContext<{ body: SetPasswordBody }>) {
  return changePassword(dependencies, { user, session }, body)
}

export function deleteAccount({ dependencies, user }: AuthenticatedContext) {
  return deleteUser(dependencies, user.id)
}
