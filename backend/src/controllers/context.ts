import type { Request, Response } from "express"
import type { AppDependencies } from "../dependencies.ts"
import type { Principal } from "../services/accounts/sessions.ts"

/** A controller's argument. `Input` names its validated `params`, `query` and `body`. */
export type PublicContext<Input = unknown> = Input & {
  dependencies: AppDependencies
  request: Request
  response: Response
}

export type AuthenticatedContext<Input = unknown> = PublicContext<Input> & Principal
