import type { ErrorRequestHandler, Request, RequestHandler, Response } from "express"
import type { Logger } from "pino"
import type { AppDependencies } from "../dependencies.ts"
import { cleanAnswers } from "../domain/formAnswers.ts"
import { FORM_PAGE_TEXTS } from "../domain/formPageTexts.ts"
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "../domain/languages.ts"
import { toApiError } from "../middleware/handleErrors.ts"
import { optionalTokenSchema, publicFormBodySchema } from "../schemas/submissions.schemas.ts"
import { findPublicForm, type PublicForm } from "../services/forms/publicForms.ts"
import { storeSubmission } from "../services/forms/storeSubmission.ts"
import { getPreviewImage } from "../views/assets.ts"
import { renderFormPage, renderMessagePage } from "../views/pages.ts"
import { ensureBrowserCookie, identifyBrowser } from "./browserIdentity.ts"
import type { PublicContext } from "./context.ts"

type PageContext = PublicContext<{ form: PublicForm }>

function sendPage(response: Response, status: number, html: string): void {
  // Unlike no-store, no-cache lets the Back button restore what the customer typed.
  response.status(status).set("Cache-Control", "private, no-cache").send(html)
}

/** The language of a page that belongs to no seller. */
function getBrowserLanguage(request: Request): Language {
  const accepted = request.acceptsLanguages(DEFAULT_LANGUAGE, ...LANGUAGES)
  return LANGUAGES.find((language) => language === accepted) ?? DEFAULT_LANGUAGE
}

/** Calls `handler` with the form that the URL names. An unknown slug goes to the next route. */
export function withPublicForm(
  dependencies: AppDependencies,
  handler: (context: PageContext) => void | Promise<void>,
): RequestHandler<{ slug: string }> {
  return async (request, response, next) => {
    const form = await findPublicForm(dependencies, request.params.slug)
    return form ? handler({ dependencies, request, response, form }) : next()
  }
}

function showClosedPage({ response, form }: PageContext): void {
  sendPage(response, 403, renderMessagePage("closed", form.language, form))
}

export function showForm(context: PageContext): void {
  const { request, response, form } = context
  if (!form.isAccepting) return showClosedPage(context)
  ensureBrowserCookie(request, response)
  sendPage(response, 200, renderFormPage(form))
}

export async function submitForm(context: PageContext): Promise<void> {
  const { dependencies, request, response, form } = context
  if (!form.isAccepting) return showClosedPage(context)
  const { alerts } = FORM_PAGE_TEXTS[form.language]
  const input = publicFormBodySchema.parse(request.body)
  const { answers, errors } = cleanAnswers(form.fields, input)
  const hasErrors = Object.keys(errors).length > 0
  if (hasErrors || Object.keys(answers).length === 0) {
    const alert = { tone: "error", ...(hasErrors ? alerts.invalid : alerts.empty) } as const
    return sendPage(response, 422, renderFormPage(form, { input, errors, alert }))
  }

  const result = await storeSubmission(dependencies, {
    formId: form.id,
    values: answers,
    pageToken: optionalTokenSchema.parse(input.pageToken),
    browser: identifyBrowser(request),
  })
  if (result.outcome === "formDeleted") return showClosedPage(context)
  if (result.outcome === "stored") {
    return response.redirect(303, `${new URL(form.url).pathname}/thanks`)
  }
  const describeDelay = result.outcome === "tooSoon" ? alerts.describeTooSoon : alerts.describeBusy
  const alert = { tone: "warning", ...describeDelay(result.retryAfterSeconds) } as const
  response.set("Retry-After", String(result.retryAfterSeconds))
  sendPage(response, 429, renderFormPage(form, { input, alert }))
}

export function showThanksPage({ response, form }: PageContext): void {
  sendPage(response, 200, renderMessagePage("sent", form.language, form))
}

export const showNotFoundPage: RequestHandler = (request, response) => {
  sendPage(response, 404, renderMessagePage("notFound", getBrowserLanguage(request)))
}

export function showErrorPage(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    // Express throws this for a slug with a malformed percent-escape.
    if (error instanceof URIError) return showNotFoundPage(request, response, next)
    const { status, code } = toApiError(error)
    if (status >= 500) logger.error({ err: error, code }, "Public form request failed")
    const page = code === "payload_too_large" ? "tooLarge" : "failed"
    sendPage(response, status, renderMessagePage(page, getBrowserLanguage(request)))
  }
}

export const sendPreviewImage: RequestHandler = async (_request, response) => {
  const image = await getPreviewImage()
  response
    .set({
      "Cache-Control": "public, max-age=86400",
      "Cross-Origin-Resource-Policy": "cross-origin",
    })
    .type("png")
    .send(image)
}
