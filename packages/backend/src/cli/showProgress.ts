import { Presets, SingleBar } from "cli-progress";
import type { OnProgress } from "../core/progress";

/** Shows a bar on a terminal while the work runs, and a line now and then in a log. */
export async function showProgress<Result>(
  label: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const onTerminal = process.stderr.isTTY;
  const bar = new SingleBar(
    {
      format: `${onTerminal ? "{bar} " : ""}{label}: {step}{share}`,
      barsize: 20,
      clearOnComplete: true,
      noTTYOutput: true,
      notTTYSchedule: 5000,
    },
    Presets.shades_classic,
  );
  try {
    return await work(({ step, done = 0, total }) => {
      const percent = total ? Math.min(100, Math.floor((100 * done) / total)) : 0;
      const words = { label, step, share: total ? ` ${percent}%` : "" };
      if (bar.isActive) bar.update(percent, words);
      else bar.start(100, percent, words);
    });
  } finally {
    bar.stop();
  }
}
