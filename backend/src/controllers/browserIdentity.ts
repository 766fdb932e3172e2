import { randomUUID } from "node:crypto"
import type { Request, Response } from "express"
import { optionalTokenSchema } from "../schemas/submissions.schemas.ts"
import type { Browser } from "../services/forms/storeSubmission.ts"

const COOKIE_NAME = "anotao_browser"

function readBrowserCookie(request: Request): string | undefined {
  return optionalTokenSchema.parse(request.cookies[COOKIE_NAME])
}

/** Gives the browser a random session cookie, unless it has one. */
export function ensureBrowserCookie(request: Request, response: Response): void {
  if (readBrowserCookie(request)) return
  response.cookie(COOKIE_NAME, randomUUID(), {
    httpOnly: true,
    sameSite: "lax",
    secure: request.secure,
  })
}

/** In-app browsers can drop cookies. Their user agent names the phone model and the app version. */
export function identifyBrowser(request: Request): Browser {
  const ipAddress = request.ip ?? ""
  const fingerprint = [ipAddress, request.get("User-Agent"), request.get("Accept-Language")]
  return { ipAddress, identity: readBrowserCookie(request) ?? fingerprint.join("\n") }
}
