import { findFormIssues } from "@domain/formIssues"
import { normalizeFormContent, type FormContent } from "@domain/forms"
import { t } from "i18next"
import { set, type FieldErrors, type Resolver } from "react-hook-form"

/** Validates the builder with the rules that the server applies. */
export const formResolver: Resolver<FormContent> = (content) => {
  const issues = findFormIssues(content)
  if (issues.length === 0) return { values: normalizeFormContent(content), errors: {} }
  const errors: FieldErrors<FormContent> = {}
  for (const { path, code, limit } of issues) {
    const message = t(`forms.issues.${code}`, { limit })
    set(errors, path === "fields" ? "fields.root" : path, { type: code, message })
  }
  return { values: {}, errors }
}
