import { randomUUID } from "node:crypto"
import { fileURLToPath } from "node:url"
import { Eta } from "eta"
import type { AnswerError } from "../domain/formAnswers.ts"
import { FORM_PAGE_TEXTS } from "../domain/formPageTexts.ts"
import { MAX_RADIO_OPTIONS, type Answers, type FormField } from "../domain/forms.ts"
import type { Language } from "../domain/languages.ts"
import type { PublicForm } from "../services/forms/publicForms.ts"
import { inlineAssets } from "./assets.ts"
import { getInputAttributes } from "./inputAttributes.ts"

const eta = new Eta({
  views: fileURLToPath(new URL("./templates", import.meta.url)),
  cache: true,
  rmWhitespace: true,
})

const MESSAGE_STYLES = {
  sent: { icon: "check", tone: "success" },
  closed: { icon: "pause", tone: "warning" },
  notFound: { icon: "search", tone: "info" },
  tooLarge: { icon: "alert", tone: "error" },
  failed: { icon: "alert", tone: "error" },
}

/** What the page shows after a submission that was not stored. */
interface FormPageState {
  /** The answers as typed. */
  input?: Answers
  errors?: Record<string, AnswerError>
  alert?: { tone: "error" | "warning"; title: string; message: string }
}

function getControlTemplate({ type, options }: FormField): string {
  if (type === "choice") return options.length > MAX_RADIO_OPTIONS ? "select" : "radios"
  return type === "longtext" ? "textarea" : "input"
}

function renderPage(template: string, language: Language, data: object): string {
  return eta.render(template, {
    ...data,
    ...inlineAssets,
    language,
    texts: FORM_PAGE_TEXTS[language],
  })
}

export function renderFormPage(
  form: PublicForm,
  { input = {}, errors = {}, alert }: FormPageState = {},
): string {
  const texts = FORM_PAGE_TEXTS[form.language]
  const firstInvalidField = form.fields.find(({ id }) => errors[id])
  const fields = form.fields.map((field, index) => {
    const elementId = `field-${index}`
    const error = errors[field.id]
    return {
      ...field,
      elementId,
      control: getControlTemplate(field),
      value: input[field.id] ?? "",
      error: error && texts.errors[error],
      attributes: {
        id: elementId,
        name: field.id,
        ...getInputAttributes(field),
        ...(field.type === "phone" && { placeholder: texts.phonePlaceholder }),
        ...(field.required && { required: "" }),
        ...(error && { "aria-invalid": "true", "aria-describedby": `${elementId}-error` }),
        ...(field === firstInvalidField && { autofocus: "" }),
      },
    }
  })
  return renderPage("form", form.language, { form, fields, alert, pageToken: randomUUID() })
}

export function renderMessagePage(
  page: keyof typeof MESSAGE_STYLES,
  language: Language,
  form?: PublicForm,
): string {
  const message = { ...MESSAGE_STYLES[page], ...FORM_PAGE_TEXTS[language].pages[page] }
  const formPath = form?.isAccepting && new URL(form.url).pathname
  return renderPage("message", language, { form, message, formPath })
}
