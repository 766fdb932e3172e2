import { MAX_SUBMISSION_PAGE_SIZE } from "@domain/forms"
import { useInfiniteQuery, useQuery } from "@tanstack/react-query"
import { apiClient, type ApiSchemas } from "./apiClient"
import { queryClient } from "./queryClient"
import { queryKeys } from "./queryKeys"

export type Submission = ApiSchemas["Submission"]
export type SubmissionPage = ApiSchemas["SubmissionPage"]

const POLL_INTERVAL_MS = 2_000
const RELOAD_DELAY_MS = 1_000
const LATEST_COUNT = 10
const SCROLL_PAGE_SIZE = 200

async function fetchPage(formId: string, limit: number, cursor?: number): Promise<SubmissionPage> {
  const params = { limit, cursor }
  return (await apiClient.get<SubmissionPage>(`/forms/${formId}/submissions`, { params })).data
}

/** The newest submissions and the form's counts, polled while `isVisible`. */
export function useLatestSubmissionsQuery(formId: string, isVisible: boolean) {
  return useQuery({
    queryKey: [...queryKeys.submissions(formId), "latest"],
    queryFn: () => fetchPage(formId, LATEST_COUNT),
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  })
}

/** Returns 0 for an empty or missing page. */
export function getNewestSequence(page: SubmissionPage | undefined): number {
  return page?.submissions[0]?.sequence ?? 0
}

function flattenPages({ pages }: { pages: SubmissionPage[] }): Submission[] {
  return pages.flatMap((page) => page.submissions)
}

/** Reloads its pages for as long as they lack the submission numbered `newestSequence`. */
export function usePagedSubmissionsQuery(formId: string, newestSequence: number) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.submissions(formId), "pages"],
    queryFn: ({ pageParam }) => fetchPage(formId, SCROLL_PAGE_SIZE, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: ({ state }) =>
      getNewestSequence(state.data?.pages[0]) < newestSequence && RELOAD_DELAY_MS,
    // A later visit starts from the first page, instead of refetching every cached one.
    gcTime: 0,
  })
}

/** Oldest first. */
export async function fetchAllSubmissions(formId: string): Promise<Submission[]> {
  const pages: SubmissionPage[] = []
  let cursor: number | null | undefined
  while (cursor !== null) {
    const page = await fetchPage(formId, MAX_SUBMISSION_PAGE_SIZE, cursor)
    pages.push(page)
    cursor = page.nextCursor
  }
  return flattenPages({ pages }).reverse()
}

export async function deleteSubmission(formId: string, submissionId: string): Promise<void> {
  await apiClient.delete(`/forms/${formId}/submissions/${submissionId}`)
  await queryClient.invalidateQueries({ queryKey: queryKeys.submissions(formId) })
}
