import type { Response } from "supertest"
import { expect } from "vitest"
import type { ErrorCode } from "../src/domain/errorCodes.ts"

export function expectError(response: Response, status: number, code: ErrorCode): void {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code })
}
