/** Resolves on the first SIGTERM or SIGINT. Later ones are ignored, since npm repeats them. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve)
    process.on("SIGINT", resolve)
  })
}
