import { logIn, logOut, requestCode, verifyCode } from "../controllers/auth.controller.ts"
import { throttleByIp } from "../middleware/throttles.ts"
import { sessionSchema } from "../schemas/account.schemas.ts"
import {
  loginBodySchema,
  requestCodeBodySchema,
  verifyCodeBodySchema,
} from "../schemas/auth.schemas.ts"
import { definePublicRoute, defineRoute } from "./defineRoute.ts"

// Loose, because a mobile carrier puts many sellers behind one address.
const throttleSignIns = throttleByIp({ name: "sign_in_ip", points: 100, durationSeconds: 15 * 60 })
const throttleCodes = throttleByIp({ name: "code_ip", points: 30, durationSeconds: 15 * 60 })

export const authRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/login",
    operationId: "logIn",
    summary: "Sign in with a password",
    body: loginBodySchema,
    response: sessionSchema,
    errors: ["wrong_password", "too_many_requests"],
    throttle: throttleSignIns,
    handler: logIn,
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/code/request",
    operationId: "requestCode",
    summary: "E-mail a sign-in code, which replaces any earlier one",
    body: requestCodeBodySchema,
    errors: ["too_many_requests", "email_unavailable"],
    throttle: throttleCodes,
    handler: requestCode,
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/code/verify",
    operationId: "verifyCode",
    summary: "Sign in with a code, creating the account if the address has none",
    body: verifyCodeBodySchema,
    response: sessionSchema,
    errors: ["wrong_code", "too_many_requests"],
    throttle: throttleSignIns,
    handler: verifyCode,
  }),
  defineRoute({
    method: "post",
    path: "/auth/logout",
    operationId: "logOut",
    summary: "Revoke the current token",
    handler: logOut,
  }),
]
