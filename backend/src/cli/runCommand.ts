/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const isProgrammingError = error instanceof TypeError || error instanceof RangeError;
    console.error(error instanceof Error && !isProgrammingError ? error.message : error);
    process.exit(1);
  });
}
