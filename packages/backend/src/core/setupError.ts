/** A fault in how the program was set up. Its message is one line that says what to change. */
export class SetupError extends Error {}

/** For an entry point's `catch`: such a fault needs no stack trace. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
