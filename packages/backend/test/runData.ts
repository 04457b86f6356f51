import { vi } from "vitest";
import { dataCommand } from "../src/cli/dataCommand";

/** Runs `npm run data` in this process. `output` is every line, and `errors` those that begin ✗. */
export async function runData(database, ...words: string[]) {
  const lines: string[] = [];
  const errors: string[] = [];
  const spies = [
    vi.spyOn(console, "log").mockImplementation((line) => lines.push(line)),
    vi.spyOn(console, "error").mockImplementation((line) => {
      // The rest is progress, which only a slow run prints.
      if (line.startsWith("✗")) for (const list of [lines, errors]) list.push(line);
    }),
  ];
  const data = dataCommand(database);
  for (const command of data.commands) command.exitOverride().configureOutput({ writeErr() {} });
  try {
    await data.parseAsync(words, { from: "user" });
    return { output: lines.join("\n"), errors, failed: process.exitCode === 1 };
  } finally {
    process.exitCode = undefined;
    for (const spy of spies) spy.mockRestore();
  }
}
