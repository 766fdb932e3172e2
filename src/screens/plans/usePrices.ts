import { findPlanByProductId, type Plan } from "@domain/plans"
import { useQuery } from "@tanstack/react-query"
import { getAdapters } from "@/services/adapters/registry"
import { queryKeys } from "@/services/queryKeys"

async function fetchPrices(): Promise<Partial<Record<Plan, string>>> {
  const products = await getAdapters().billing.listProducts()
  return Object.fromEntries(
    products.map(({ id, displayPrice }) => [findPlanByProductId(id), displayPrice]),
  )
}

export function usePrices() {
  return useQuery({ queryKey: queryKeys.products, queryFn: fetchPrices })
}
