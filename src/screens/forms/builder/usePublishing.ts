import type { FormContent, FormStatus } from "@domain/forms"
import { useMutation } from "@tanstack/react-query"
import { t } from "i18next"
import { createForm, updateForm } from "@/services/forms"
import { showToast } from "@/services/toast"
import { removeFormDraft, type FormDraft } from "@/store/formDraftStore"
import { reportFormError } from "../reportFormError"

function getSuccessMessage(isPublished: boolean, status: FormStatus): string {
  if (isPublished) return t("forms.builder.changesPublished")
  return t(status === "active" ? "forms.builder.published" : "forms.builder.savedPaused")
}

/** Sends the form to the server. The draft is kept until that succeeds. */
export function usePublishing({ formId, isPublished }: FormDraft) {
  return useMutation({
    mutationFn: (request: FormContent & { status?: FormStatus }) =>
      isPublished ? updateForm(formId, request) : createForm({ id: formId, ...request }),
    onSuccess({ status }) {
      removeFormDraft(formId)
      showToast({ type: "success", message: getSuccessMessage(isPublished, status) })
    },
    onError: reportFormError,
  })
}
