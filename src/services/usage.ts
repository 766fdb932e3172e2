import { useQuery } from "@tanstack/react-query"
import type { Usage } from "./accounts"
import { getAdapters } from "./adapters/registry"
import { queryClient } from "./queryClient"
import { queryKeys } from "./queryKeys"

/** Needs a session. */
export function useUsageQuery() {
  return useQuery({ queryKey: queryKeys.usage, queryFn: () => getAdapters().accounts.getUsage() })
}

export function refreshUsage(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.usage })
}

/** Calls `listener` when fetched usage shows another plan. Returns the unsubscriber. */
export function subscribeToPlan(listener: () => void): () => void {
  const getPlan = () => queryClient.getQueryData<Usage>(queryKeys.usage)?.plan
  let plan = getPlan()
  return queryClient.getQueryCache().subscribe(() => {
    const previousPlan = plan
    plan = getPlan()
    if (previousPlan && plan !== previousPlan) listener()
  })
}
