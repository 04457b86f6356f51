import { Presets, SingleBar } from "cli-progress";
import type { OnProgress } from "../core/progress";

const LOG_INTERVAL_MS = 5000;

/** Shows a bar on a terminal while the work runs. A log gets a line now and then instead. */
export async function showProgress<Result>(
  label: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    // By default it turns line wrapping off, and Ctrl-C would leave the terminal so.
    { format: "{bar} {words}", barsize: 20, clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  let loggedAt = performance.now();
  try {
    return await work(({ step, done = 0, total }) => {
      const percent = total ? Math.min(100, Math.floor((100 * done) / total)) : 100;
      const words = `${label}: ${step}${total ? ` ${percent}%` : ""}`;
      if (bar.isActive) {
        bar.update(percent, { words });
      } else if (process.stderr.isTTY) {
        bar.start(100, percent, { words });
      } else if (performance.now() - loggedAt >= LOG_INTERVAL_MS) {
        loggedAt = performance.now();
        console.error(words);
      }
    });
  } finally {
    bar.stop();
  }
}
