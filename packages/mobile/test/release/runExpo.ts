import { execFile } from "node:child_process";
import { mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const APP_DIR = path.join(import.meta.dirname, "../..");

// Metro caches compiled files in the temporary folder, with the server's address already in them.
// A folder of their own keeps these tests' address out of a real build.
const TEMP_DIR = path.join(tmpdir(), "sorosoro-release");
mkdirSync(TEMP_DIR, { recursive: true });

interface Options {
  program?: "cli" | "autolinking";
  cwd?: string;
  env?: Record<string, string>;
}

/** Runs one of Expo's programs offline, untouched by the developer's own .env files. */
export async function runExpo(words: string[], { program = "cli", cwd, env }: Options = {}) {
  const bin = createRequire(import.meta.url).resolve(`expo/bin/${program}`);
  const { stdout } = await promisify(execFile)(process.execPath, [bin, ...words], {
    cwd: cwd ?? APP_DIR,
    env: {
      ...process.env,
      CI: "1",
      TMPDIR: TEMP_DIR,
      TEMP: TEMP_DIR,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://sorosoro.example",
      ...env,
    },
  });
  return stdout;
}
