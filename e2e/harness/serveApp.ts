import { execFile } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { promisify } from "node:util";
import express from "express";
import { OUTPUT_DIR } from "./outputDir";

const DEV_DIR = path.join(import.meta.dirname, "../../dev");
const APP_DIR = path.join(OUTPUT_DIR, "app");

async function exportApp() {
  const expo = createRequire(path.join(DEV_DIR, "package.json")).resolve("expo/bin/cli");
  await promisify(execFile)(
    process.execPath,
    [expo, "export", "--platform", "web", "--no-minify", "--output-dir", APP_DIR],
    {
      cwd: DEV_DIR,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_PORT: "" },
    },
  );
}

/** Exports the dev entry point for the web, and serves it until the tests end. */
export default async function serveApp() {
  if (!process.env.E2E_SKIP_EXPORT) await exportApp();
  const server = express()
    .use(express.static(APP_DIR))
    .use((_request, response) => response.sendFile("index.html", { root: APP_DIR }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
