import pino, { type DestinationStream, type Logger } from "pino";

/** If nothing reads the log, lines are dropped before memory runs out. */
const MAX_UNWRITTEN_BYTES = 16e6;

/** Lines are written in batches, so that a request costs no system call of its own. */
function standardOutput(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: 4096,
    periodicFlush: 250,
    maxLength: MAX_UNWRITTEN_BYTES,
  });
}

/**
 * An error's kind and where it arose. Its message and other properties may quote what a rider sent:
 * V8 quotes JSON and property names, PostgreSQL values, and Sequelize keeps a statement's parameters.
 */
function withoutInput(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, parent } = error as { code?: string; parent?: { code?: string } };
  const frames = error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm);
  return { type: error.name, code: code ?? parent?.code, frames };
}

/** Log an error as `fault` if a request could have caused it, and whole, as `err`, if none could. */
export function createLogger(level: string, destination = standardOutput()): Logger {
  return pino(
    {
      level,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { fault: withoutInput },
    },
    destination,
  );
}
