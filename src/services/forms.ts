import { useQuery } from "@tanstack/react-query"
import { apiClient, type ApiSchemas } from "./apiClient"
import { queryClient } from "./queryClient"
import { queryKeys } from "./queryKeys"
import { refreshUsage } from "./usage"

export type Form = ApiSchemas["Form"]
export type FormSummary = ApiSchemas["FormSummary"]

const POLL_INTERVAL_MS = 15_000

export function useFormsQuery(isVisible: boolean) {
  return useQuery({
    queryKey: queryKeys.forms,
    queryFn: async () => (await apiClient.get<ApiSchemas["FormList"]>("/forms")).data.forms,
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  })
}

export async function fetchForm(formId: string): Promise<Form> {
  return (await apiClient.get<Form>(`/forms/${formId}`)).data
}

export function useFormQuery(formId: string, isVisible: boolean) {
  return useQuery({
    queryKey: queryKeys.form(formId),
    queryFn: () => fetchForm(formId),
    enabled: isVisible,
    refetchInterval: POLL_INTERVAL_MS,
  })
}

function refreshFormList(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.forms })
  refreshUsage()
}

async function cacheForm(form: Form): Promise<Form> {
  // A poll that started before the write would bring back the former version.
  await queryClient.cancelQueries({ queryKey: queryKeys.form(form.id) })
  queryClient.setQueryData(queryKeys.form(form.id), form)
  refreshFormList()
  return form
}

export async function createForm(request: ApiSchemas["CreateFormRequest"]): Promise<Form> {
  return cacheForm((await apiClient.post<Form>("/forms", request)).data)
}

export async function updateForm(
  formId: string,
  changes: ApiSchemas["UpdateFormRequest"],
): Promise<Form> {
  return cacheForm((await apiClient.patch<Form>(`/forms/${formId}`, changes)).data)
}

export async function deleteForm(formId: string): Promise<void> {
  await apiClient.delete(`/forms/${formId}`)
  queryClient.setQueryData<FormSummary[]>(queryKeys.forms, (forms) =>
    forms?.filter(({ id }) => id !== formId),
  )
  refreshFormList()
}
