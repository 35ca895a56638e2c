/** Runs an entry point, and reports its failure without a stack trace and with exit status 1. */
export function runCommand(executeCommand: () => Promise<void>): void {
  executeCommand().catch((error: NodeJS.ErrnoException) => {
    // A connection refused on several addresses is an AggregateError with an empty message.
    console.error(error.message || error.code);
    if (error.cause instanceof Error) console.error(error.cause.message);
    process.exitCode = 1;
  });
}
