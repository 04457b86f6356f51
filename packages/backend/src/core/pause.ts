import { setTimeout as sleep } from "node:timers/promises";

/** Waits, but ends at once and quietly when the signal is aborted. */
export function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return sleep(milliseconds, undefined, { signal }).catch(() => undefined);
}
