import {
  createForm,
  deleteForm,
  deleteSubmission,
  getForm,
  listForms,
  listSubmissions,
  updateForm,
} from "../controllers/forms.controller.ts"
import { idParamsSchema } from "../schemas/common.schemas.ts"
import {
  createFormBodySchema,
  formListSchema,
  formSchema,
  updateFormBodySchema,
} from "../schemas/forms.schemas.ts"
import {
  submissionPageSchema,
  submissionParamsSchema,
  submissionQuerySchema,
} from "../schemas/submissions.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const formRoutes = [
  defineRoute({
    method: "get",
    path: "/forms",
    operationId: "listForms",
    summary: "List the seller's forms, newest first",
    response: formListSchema,
    handler: listForms,
  }),
  defineRoute({
    method: "post",
    path: "/forms",
    operationId: "createForm",
    summary: "Publish a form and create its link",
    body: createFormBodySchema,
    response: formSchema,
    status: 201,
    errors: ["form_limit_reached"],
    handler: createForm,
  }),
  defineRoute({
    method: "get",
    path: "/forms/:id",
    operationId: "getForm",
    summary: "Get a form with its link and fields",
    params: idParamsSchema,
    response: formSchema,
    errors: ["not_found"],
    handler: getForm,
  }),
  defineRoute({
    method: "patch",
    path: "/forms/:id",
    operationId: "updateForm",
    summary: "Pause, activate or edit a form, keeping its link and submissions",
    params: idParamsSchema,
    body: updateFormBodySchema,
    response: formSchema,
    errors: ["not_found", "form_limit_reached"],
    handler: updateForm,
  }),
  defineRoute({
    method: "delete",
    path: "/forms/:id",
    operationId: "deleteForm",
    summary: "Delete a form with its submissions",
    params: idParamsSchema,
    errors: ["not_found"],
    handler: deleteForm,
  }),
  defineRoute({
    method: "get",
    path: "/forms/:id/submissions",
    operationId: "listSubmissions",
    summary: "Get a page of a form's submissions, newest first",
    params: idParamsSchema,
    query: submissionQuerySchema,
    response: submissionPageSchema,
    errors: ["not_found"],
    handler: listSubmissions,
  }),
  defineRoute({
    method: "delete",
    path: "/forms/:id/submissions/:submissionId",
    operationId: "deleteSubmission",
    summary: "Delete one submission",
    params: submissionParamsSchema,
    errors: ["not_found"],
    handler: deleteSubmission,
  }),
]
