import supertest from "supertest"

export type ApiClient = ReturnType<typeof createApiClient>

export function createApiClient(baseUrl: string, token: string) {
  return supertest.agent(baseUrl).auth(token, { type: "bearer" })
}
