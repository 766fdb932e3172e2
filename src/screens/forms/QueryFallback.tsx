import type { UseQueryResult } from "@tanstack/react-query"
import { ErrorState } from "@/components/ErrorState"
import { ListSkeleton } from "@/components/Skeleton"

type PendingQuery = Pick<UseQueryResult, "error" | "isPaused"> & { refetch: () => unknown }

/** The loading, error or offline state of a query that has no data yet. */
export function QueryFallback({ query }: { query: PendingQuery }) {
  if (!query.error && !query.isPaused) return <ListSkeleton />
  return <ErrorState error={query.error} onRetry={query.refetch} />
}
