import type { IdParams } from "../schemas/common.schemas.ts"
import type { CreateFormBody, UpdateFormBody } from "../schemas/forms.schemas.ts"
import type { SubmissionParams, SubmissionQuery } from "../schemas/submissions.schemas.ts"
import { loadForm, loadFormSummaries } from "../services/forms/formQueries.ts"
import { changeForm, publishForm, removeForm } from "../services/forms/formWrites.ts"
import { loadSubmissionPage, removeSubmission } from "../services/forms/submissionQueries.ts"
import type { AuthenticatedContext } from "./context.ts"

type FormContext<Input = unknown> = AuthenticatedContext<Input & { params: IdParams }>

export async function listForms({ dependencies, user }: AuthenticatedContext) {
  return { forms: await loadFormSummaries(dependencies, user) }
}

export async function createForm({
  dependencies,
  user,
  body,
}: AuthenticatedContext<{ body: CreateFormBody }>) {
  const formId = await publishForm(dependencies.database, user.id, body)
  return loadForm(dependencies, user, formId)
}

export function getForm({ dependencies, user, params }: FormContext) {
  return loadForm(dependencies, user, params.id)
}

export async function updateForm({
  dependencies,
  user,
  params,
  body,
}: FormContext<{ body: UpdateFormBody }>) {
  await changeForm(dependencies.database, user.id, params.id, body)
  return loadForm(dependencies, user, params.id)
}

export function deleteForm({ dependencies, user, params }: FormContext) {
  return removeForm(dependencies.database, user.id, params.id)
}

export function listSubmissions({
  dependencies,
  user,
  params,
  query,
}: FormContext<{ query: SubmissionQuery }>) {
  return loadSubmissionPage(dependencies.database, user.id, params.id, query)
}

export function deleteSubmission({
  dependencies,
  user,
  params,
}: AuthenticatedContext<{ params: SubmissionParams }>) {
  return removeSubmission(dependencies.database, user.id, params)
}
