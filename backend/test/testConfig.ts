/** The environment of a test server. SMTP_URL is replaced by the tests that send mail. */
export function createTestEnvironment(databaseUrl: string, mediaDirectory: string) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://anotao.test",
    JWT_SECRET: "test-secret-of-at-least-32-characters",
    SMTP_URL: "smtp://smtp.invalid",
    MAIL_FROM: "Anotao <codes@anotao.test>",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  }
}
