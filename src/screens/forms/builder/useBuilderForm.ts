import { normalizeFormContent, type FormContent } from "@domain/forms"
import { useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import {
  findFormDraft,
  removeFormDraft,
  saveFormDraft,
  type FormDraft,
} from "@/store/formDraftStore"
import { formResolver } from "./formResolver"

function isBlank({ title, intro, fields }: FormContent): boolean {
  return !title && !intro && fields.length === 0
}

/** Starts from the stored draft, or else from `initialDraft`, and stores every change. */
export function useBuilderForm(initialDraft: FormDraft) {
  const { formId, isPublished } = initialDraft
  const [defaultValues] = useState(() => (findFormDraft(formId) ?? initialDraft).content)
  const form = useForm({ defaultValues, resolver: formResolver })
  const { subscribe, trigger } = form
  const { isSubmitted } = form.formState

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const content = normalizeFormContent(values)
          if (isBlank(content)) removeFormDraft(formId)
          else saveFormDraft({ formId, isPublished, content })
          // A change to one field can resolve another's error, such as a duplicate label.
          if (isSubmitted) void trigger()
        },
      }),
    [subscribe, trigger, formId, isPublished, isSubmitted],
  )
  return form
}
