import cookieParser from "cookie-parser"
import express, { Router } from "express"
import {
  sendPreviewImage,
  showErrorPage,
  showForm,
  showNotFoundPage,
  showThanksPage,
  submitForm,
  withPublicForm,
} from "../controllers/publicForm.controller.ts"
import type { AppDependencies } from "../dependencies.ts"

/** Holds the longest answer to every field, percent-encoded. */
const MAX_BODY_BYTES = 1024 * 1024

/** The HTML pages under /f. Customers open them in a browser, so their errors are pages too. */
export function createPublicFormRouter(dependencies: AppDependencies): Router {
  const parseBody = express.urlencoded({ limit: MAX_BODY_BYTES })
  return Router()
    .use(cookieParser())
    .get("/preview.png", sendPreviewImage)
    .get("/:slug", withPublicForm(dependencies, showForm))
    .post("/:slug", parseBody, withPublicForm(dependencies, submitForm))
    .get("/:slug/thanks", withPublicForm(dependencies, showThanksPage))
    .use(showNotFoundPage)
    .use(showErrorPage(dependencies.logger))
}
