import { promisify } from "node:util"
import express, { type RequestHandler } from "express"
import type { z } from "zod"
import type { AuthenticatedContext, PublicContext } from "../controllers/context.ts"
import type { ErrorCode } from "../domain/errorCodes.ts"
import { authenticateRequest } from "../middleware/authenticateRequest.ts"
import type { Throttle } from "../middleware/throttles.ts"
import { validateInput } from "../middleware/validateInput.ts"

const DEFAULT_MAX_BODY_BYTES = 256 * 1024

/** Drives both the validation of a route's requests and its entry in openapi.json. */
interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete"
  /** In Express syntax: `/scans/:id`. */
  path: string
  operationId: string
  summary: string
  params?: z.ZodObject & z.ZodType<Params>
  query?: z.ZodObject & z.ZodType<Query>
  body?: z.ZodType<Body>
  maxBodyBytes?: number
  /** Makes `body` multipart/form-data in place of JSON. */
  multipartParser?: RequestHandler
  /** The handler's result, sent as JSON. Without it or `responseType`, the reply is 204. */
  response?: z.ZodType<Result>
  /** The media type of a binary reply, which the handler sends itself. */
  responseType?: string
  status?: number
  /** The codes beyond those of authentication and validation. */
  errors?: ErrorCode[]
}

export interface Route extends RouteContract {
  isPublic: boolean
  status: number
  handleRequest: (context: PublicContext) => Promise<unknown>
}

interface Input<Params, Query, Body> {
  params: Params
  query: Query
  body: Body
}

type Handler<Context, Result> = NoInfer<(context: Context) => Result | Promise<Result>>

function createInputReader<Params, Query, Body>(contract: RouteContract<Params, Query, Body>) {
  const { multipartParser, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = contract
  const parseBody = promisify(
    multipartParser ?? (express.json({ limit: maxBodyBytes }) as RequestHandler),
  )
  return async ({ request, response }: PublicContext) => {
    const params = contract.params && validateInput(contract.params, request.params)
    const query = contract.query && validateInput(contract.query, request.query)
    if (contract.body) await parseBody(request, response)
    const body = contract.body && validateInput(contract.body, request.body)
    return { params, query, body } as Input<Params, Query, Body>
  }
}

function getSuccessStatus({ status, response, responseType }: RouteContract): number {
  return status ?? (response || responseType ? 200 : 204)
}

/** Declares a route that requires a bearer token. The body is read after `throttle` has passed. */
export function defineRoute<Params, Query, Body, Result = void>({
  throttle,
  handler,
  ...contract
}: RouteContract<Params, Query, Body, Result> & {
  throttle?: Throttle<AuthenticatedContext>
  handler: Handler<AuthenticatedContext<Input<Params, Query, Body>>, Result>
}): Route {
  const readInput = createInputReader(contract)
  return {
    ...contract,
    isPublic: false,
    status: getSuccessStatus(contract),
    async handleRequest(publicContext) {
      const principal = await authenticateRequest(publicContext.dependencies, publicContext.request)
      const context = { ...publicContext, ...principal }
      await throttle?.(context)
      return handler({ ...context, ...(await readInput(context)) })
    },
  }
}

export function definePublicRoute<Params, Query, Body, Result = void>({
  throttle,
  handler,
  ...contract
}: RouteContract<Params, Query, Body, Result> & {
  throttle?: Throttle<PublicContext>
  handler: Handler<PublicContext<Input<Params, Query, Body>>, Result>
}): Route {
  const readInput = createInputReader(contract)
  return {
    ...contract,
    isPublic: true,
    status: getSuccessStatus(contract),
    async handleRequest(context) {
      await throttle?.(context)
      return handler({ ...context, ...(await readInput(context)) })
    },
  }
}
