import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export interface Expo {
  /** True once it serves the app; false if it ended first. */
  serving: Promise<boolean>;
  /** Gives its exit status. */
  ended: Promise<number>;
  stop(): void;
}

/** Nothing but Node is needed: no Expo account, no debugger to download, no network. */
const SELF_CONTAINED = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
const POLL_MS = 500;

export function startExpo(port: number, apiPort: number): Expo {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [cli, "start", "--port", String(port)], {
    cwd: join(import.meta.dirname, ".."),
    env: { ...SELF_CONTAINED, ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: "inherit",
  });
  const stop = (): void => void expo.kill();
  process.on("exit", stop);

  async function serving(): Promise<boolean> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const status = await fetch(`http://127.0.0.1:${port}/status`).catch(() => undefined);
      // Also after an answer, so that Expo's own greeting is printed before ours.
      await sleep(POLL_MS);
      if (status?.ok) return true;
    }
    return false;
  }

  return { serving: serving(), ended: once(expo, "exit").then(([code]) => code ?? 0), stop };
}
