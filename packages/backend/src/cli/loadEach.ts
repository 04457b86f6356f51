import { basename } from "node:path";
import { isUrl, withoutSecrets } from "../core/download";
import type { OnProgress } from "../core/progress";
import { userPath } from "../core/userPath";
import { showProgress } from "./showProgress";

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
