import { create } from "axios"
import type { components } from "./api.generated"
import { convertAxiosError } from "./apiError"

export type ApiSchemas = components["schemas"]

export const REQUEST_TIMEOUT_MS = 15_000

interface ApiSession {
  token: string
  onUnauthorized: () => void
}

let session: ApiSession | null = null

/** Rejects with an `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS })

export function setApiSession(nextSession: ApiSession | null): void {
  session = nextSession
}

export function getAuthorizationHeaders(): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {}
}

apiClient.interceptors.request.use(
  (config) => {
    config.headers.set(getAuthorizationHeaders())
    return config
  },
  null,
  // A request carries the token of the account that made it, even if the session then changes.
  { synchronous: true },
)

apiClient.interceptors.response.use(undefined, (axiosError) => {
  const error = convertAxiosError(axiosError)
  const usedCurrentToken =
    axiosError.config?.headers.Authorization === getAuthorizationHeaders().Authorization
  if (error.code === "unauthorized" && usedCurrentToken) session?.onUnauthorized()
  throw error
})
