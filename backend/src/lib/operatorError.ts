/** A mistake in configuration or arguments, which its message explains without a stack trace. */
export class OperatorError extends Error {
  override readonly name = "OperatorError"
}

/** Runs a process's entry function; an `OperatorError` prints as one line and exits with 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main()
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error
    console.error(error.message)
    process.exit(1)
  }
}
