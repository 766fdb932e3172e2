import {
  deleteAccount,
  getAccount,
  setPassword,
  updateAccount,
} from "../controllers/account.controller.ts"
import {
  sessionSchema,
  setPasswordBodySchema,
  updateAccountBodySchema,
  userSchema,
} from "../schemas/account.schemas.ts"
import { defineRoute } from "./defineRoute.ts"

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/account",
    operationId: "getAccount",
    summary: "Get the signed-in user",
    response: userSchema,
    handler: getAccount,
  }),
  defineRoute({
    method: "patch",
    path: "/account",
    operationId: "updateAccount",
    summary: "Set the language of e-mails and public forms",
    body: updateAccountBodySchema,
    response: userSchema,
    handler: updateAccount,
  }),
  defineRoute({
    method: "delete",
    path: "/account",
    operationId: "deleteAccount",
    summary: "Delete the account with all its records, images, jobs and sessions",
    handler: deleteAccount,
  }),
  defineRoute({
    method: "put",
    path: "/account/password",
    operationId: "setPassword",
    summary: "Set the password, revoke every token and issue a new one",
    body: setPasswordBodySchema,
    response: sessionSchema,
    errors: ["wrong_current_password", "too_many_requests"],
    handler: setPassword,
  }),
]
