function describeFailure(error: unknown): string {
  // A host with several addresses fails with an AggregateError whose own message is empty.
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${describeFailure(error.cause)}` : error.message;
}

/** Runs a command-line entry point. A failure prints its messages and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeFailure(error)}\n`);
    process.exitCode = 1;
  }
}
