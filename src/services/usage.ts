import { QueryObserver, queryOptions, useQuery } from "@tanstack/react-query"
import { getAdapters } from "./adapters/registry"
import { queryClient } from "./queryClient"
import { queryKeys } from "./queryKeys"

const usageQueryOptions = queryOptions({
  queryKey: queryKeys.usage,
  queryFn: () => getAdapters().accounts.getUsage(),
})

/** Needs a session. */
export function useUsageQuery() {
  return useQuery(usageQueryOptions)
}

export function refreshUsage(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.usage })
}

/** Calls `listener` when fetched usage shows another plan. Returns the unsubscriber. */
export function subscribeToPlan(listener: () => void): () => void {
  return new QueryObserver(queryClient, {
    ...usageQueryOptions,
    enabled: false,
    select: ({ plan }) => plan,
    notifyOnChangeProps: ["data"],
  }).subscribe(listener)
}
