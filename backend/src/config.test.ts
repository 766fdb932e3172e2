import { describe, expect, it } from "vitest"
import { createTestEnvironment } from "../test/testConfig.ts"
import { loadApiConfig } from "./config.ts"

const environment = createTestEnvironment("postgres://db.invalid/anotao", "/srv/media")

describe("loadApiConfig", () => {
  it("names every missing variable and has no default secret", () => {
    expect(() => loadApiConfig({ ...environment, JWT_SECRET: undefined, SMTP_URL: "" })).toThrow(
      "Invalid configuration: JWT_SECRET is not set; SMTP_URL is not set.",
    )
  })

  it.each([
    ["JWT_SECRET", "hunter2"],
    ["DATABASE_URL", "mysql://root:hunter2@db.invalid/anotao"],
    ["PORT", "hunter2"],
  ])("names an invalid %s without printing its value", (name, value) => {
    const loadConfig = () => loadApiConfig({ ...environment, [name]: value })
    expect(loadConfig).toThrow(`${name} is invalid`)
    expect(loadConfig).not.toThrow("hunter2")
  })

  it("uses the default of a variable that is empty", () => {
    expect(loadApiConfig({ ...environment, PORT: "", LOG_LEVEL: "" })).toMatchObject({
      PORT: 4000,
      LOG_LEVEL: "info",
    })
  })

  it("removes the trailing slash of PUBLIC_URL", () => {
    const config = loadApiConfig({ ...environment, PUBLIC_URL: "https://anotao.test/" })
    expect(config.PUBLIC_URL).toBe("https://anotao.test")
  })
})
