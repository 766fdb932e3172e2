import { useQuery } from "@tanstack/react-query"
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
