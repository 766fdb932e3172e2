// Fails if a bundle that `npm run export` wrote to dist/ contains a module from dev/.
import assert from "node:assert/strict"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

for (const platform of ["ios", "android"]) {
  const directory = path.join("dist/_expo/static/js", platform)
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith(".map"))
  assert(sourceMapName, `No source map in ${directory}`)
  const sourceMap = readFileSync(path.join(directory, sourceMapName), "utf8")
  const sources: string[] = JSON.parse(sourceMap).sources
  assert(sources.includes("/src/App.tsx"), `The ${platform} source map does not list /src/App.tsx`)
  const devSources = sources.filter((source) => /^\/(backend\/)?dev\//.test(source))
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(", ")}`)
  console.log(`${platform}: ${sources.length} modules, none from dev/`)
}
