import { loadWorkerConfig } from "../src/config.ts"
import { createStorageDependencies } from "../src/createDependencies.ts"
import { mergeExtractions } from "../src/extraction/index.ts"
import { startJobRunner } from "../src/jobs/jobRunner.ts"

// A worker process whose extractions never finish, so that a test can kill it mid-scan.
startJobRunner({
  ...createStorageDependencies(loadWorkerConfig()),
  extractImage: () => new Promise(() => {}),
  mergeExtractions,
})
