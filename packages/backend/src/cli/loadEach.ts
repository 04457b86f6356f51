import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import { isUrl, withoutSecrets } from "../core/download";
import type { OnProgress } from "../core/progress";
import { userPath } from "../core/userPath";
import { showProgress } from "./showProgress";

function namesIn(input: string): string[] {
  try {
    // An empty argument is an unset shell variable, not the working folder.
    return input ? readdirSync(userPath(input)).sort() : [];
  } catch {
    // It is no folder, and loading it says what else is wrong.
    return [];
  }
}

/** Puts a folder's files with this ending in its place, unless `ownFile` makes it an input itself. */
export function withFoldersOpened(
  inputs: readonly string[],
  ending: string,
  ownFile?: string,
): string[] {
  return inputs.flatMap((input) => {
    const names = namesIn(input).filter((name) => !name.startsWith("."));
    const files = names.filter((name) => name.toLowerCase().endsWith(ending));
    if (files.length === 0 || names.some((name) => name.toLowerCase() === ownFile)) return input;
    return files.map((name) => join(input, name));
  });
}

/**
 * Loads each file or address in turn, and prints the summary that `load` returns. A failure is
 * printed too and sets the exit code, but doesn't stop the others.
 */
export async function loadEach(
  inputs: readonly string[],
  load: (pathOrUrl: string, onProgress: OnProgress) => Promise<string>,
): Promise<void> {
  for (const input of inputs) {
    const name = withoutSecrets(input);
    try {
      const summary = await showProgress(basename(name), (onProgress) =>
        load(isUrl(input) ? input : userPath(input), onProgress),
      );
      console.log(`✓ ${name}: ${summary}`);
    } catch (error) {
      console.error(`✗ ${name}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}
