import { writeFile } from "node:fs/promises"
import { apiRoutes } from "../src/routes/index.ts"
import { createOpenApiDocument } from "./openApiDocument.ts"

const document = createOpenApiDocument(apiRoutes)
await writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
)
