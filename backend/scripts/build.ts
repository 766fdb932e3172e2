import { execSync } from "node:child_process"
import { cp, rm } from "node:fs/promises"

await rm("dist", { recursive: true, force: true })
execSync("tsc --project tsconfig.build.json", { stdio: "inherit" })
// Templates and assets are read at run time, relative to the modules that use them.
await cp("src/views", "dist/views", { recursive: true, filter: (path) => !path.endsWith(".ts") })
