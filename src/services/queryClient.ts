import { QueryClient } from "@tanstack/react-query"
import { hasErrorCode } from "./apiError"

const STALE_TIME_MS = 15_000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && hasErrorCode(error, "network_error", "service_unavailable"),
    },
    // A mutation fails at once when offline, in place of running unannounced later.
    mutations: { networkMode: "always" },
  },
})
