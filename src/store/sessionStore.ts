import { jwtDecode } from "jwt-decode"
import pLimit from "p-limit"
import { create } from "zustand"
import type { Session, User } from "@/services/accounts"
import { getAdapters } from "@/services/adapters/registry"
import { setApiSession, type ApiSchemas } from "@/services/apiClient"
import { queryClient } from "@/services/queryClient"
import { getAccountStorage, getDeviceStorage } from "@/services/recordStorage"
import { accountStores } from "./accountStores"

const TOKEN_KEY = "token"
const USER_KEY = "user"

interface SessionState {
  user: User | null
  /** The e-mail address of a session that expired or was revoked, until the next sign-in. */
  expiredEmail: string | null
}

export const useSessionStore = create<SessionState>(() => ({ user: null, expiredEmail: null }))

export function useUser(): User | null {
  return useSessionStore((state) => state.user)
}

/** Runs opening and closing one at a time: a 401 can arrive while the stores are still loading. */
const enqueueTransition = pLimit(1)

async function openSession({ token, user }: Session): Promise<void> {
  setApiSession({
    token,
    onUnauthorized: () => enqueueTransition(() => expireSession({ token, user })),
  })
  const isAlreadyOpen = useSessionStore.getState().user?.id === user.id
  if (!isAlreadyOpen) {
    await Promise.all(accountStores.map((store) => store.open(getAccountStorage(user.id))))
  }
  useSessionStore.setState({ user, expiredEmail: null })
}

/** Leaves the account's records on the phone, so drafts and queued saves resume at its next sign-in. */
async function closeSession(expiredEmail: string | null): Promise<void> {
  const wasOpen = useSessionStore.getState().user !== null
  setApiSession(null)
  useSessionStore.setState({ user: null, expiredEmail })
  await getAdapters().secureStorage.removeItem(TOKEN_KEY)
  await getDeviceStorage().remove(USER_KEY)
  if (wasOpen) await Promise.all(accountStores.map((store) => store.close()))
  queryClient.clear()
}

/** Does nothing if a password change or a sign-out has replaced `token` since it was refused. */
async function expireSession({ token, user }: Session): Promise<void> {
  const currentToken = await getAdapters().secureStorage.getItem(TOKEN_KEY)
  if (currentToken === token) await closeSession(user.email)
}

export async function restoreSession(): Promise<void> {
  const token = await getAdapters().secureStorage.getItem(TOKEN_KEY)
  const user = await getDeviceStorage().read<User>(USER_KEY)
  // The iOS keychain keeps the token across a reinstall; the user record does not survive one.
  if (!token || !user) return
  const { exp: expirySeconds = Infinity } = jwtDecode(token)
  const hasExpired = expirySeconds * 1000 < Date.now()
  await enqueueTransition(() =>
    hasExpired ? closeSession(user.email) : openSession({ token, user }),
  )
}

async function storeSession(session: Session): Promise<void> {
  await getAdapters().secureStorage.setItem(TOKEN_KEY, session.token)
  await getDeviceStorage().write(USER_KEY, session.user)
  await openSession(session)
}

export function startSession(session: Session): Promise<void> {
  return enqueueTransition(() => storeSession(session))
}

/** The server revokes every token of the account and issues a new one. */
export function setPassword(request: ApiSchemas["SetPasswordRequest"]): Promise<void> {
  return enqueueTransition(async () =>
    storeSession(await getAdapters().accounts.setPassword(request)),
  )
}

export async function updateUser(user: User): Promise<void> {
  if (useSessionStore.getState().user?.id !== user.id) return
  useSessionStore.setState({ user })
  await getDeviceStorage().write(USER_KEY, user)
}

export async function signOut(): Promise<void> {
  // Signing out works offline: the token is then forgotten without being revoked.
  getAdapters()
    .accounts.signOut()
    .catch(() => undefined)
  await enqueueTransition(() => closeSession(null))
}

export async function deleteAccount(userId: string): Promise<void> {
  await getAdapters().accounts.deleteAccount()
  await Promise.all(accountStores.map((store) => store.erase?.()))
  await enqueueTransition(() => closeSession(null))
  const storage = getAccountStorage(userId)
  await Promise.all((await storage.listKeys()).map((key) => storage.remove(key)))
}
