/** A failure that the person running a command can correct. Its message is the complete instruction. */
export class SetupError extends Error {}

/** Ends the process with status 1. A SetupError prints as one line, any other error with its stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
