/** A fault in how the program was set up. Its message is one line that says what to change. */
export class SetupError extends Error {}
