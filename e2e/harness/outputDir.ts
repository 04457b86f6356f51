import path from "node:path";

/** Holds the exported app, failure reports and screenshots. */
export const OUTPUT_DIR = path.resolve(
  process.env.E2E_DIR ?? path.join(import.meta.dirname, "../.output"),
);
