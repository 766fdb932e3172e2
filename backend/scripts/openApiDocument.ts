import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi"
import { ERROR_STATUSES, type ErrorCode } from "../src/domain/errorCodes.ts"
import { errorResponseSchema } from "../src/schemas/common.schemas.ts"
import type { Route } from "../src/routes/defineRoute.ts"

const SECURITY_SCHEME = "bearerAuth"

function describeSuccess({ response, responseType }: Route): ResponseConfig {
  const description = "Success"
  if (response) return { description, content: { "application/json": { schema: response } } }
  if (!responseType) return { description }
  return {
    description,
    content: { [responseType]: { schema: { type: "string", format: "binary" } } },
  }
}

function describeErrors(route: Route): Record<number, ResponseConfig> {
  const codes: ErrorCode[] = [...(route.errors ?? [])]
  if (route.params ?? route.query ?? route.body) codes.push("invalid_request")
  if (!route.isPublic) codes.push("unauthorized")
  const statuses = new Set(codes.map((code) => ERROR_STATUSES[code]))
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => ERROR_STATUSES[code] === status).join(", "),
        content: { "application/json": { schema: errorResponseSchema } },
      },
    ]),
  )
}

function describeRoute(route: Route): RouteConfig {
  const { method, operationId, summary, params, query, body } = route
  const bodyType = route.multipartParser ? "multipart/form-data" : "application/json"
  return {
    method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    operationId,
    summary,
    security: route.isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: { [route.status]: describeSuccess(route), ...describeErrors(route) },
  }
}

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry()
  registry.registerComponent("securitySchemes", SECURITY_SCHEME, {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  })
  for (const route of routes) registry.registerPath(describeRoute(route))
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Anotao API", version: "1.0.0" },
  })
}
