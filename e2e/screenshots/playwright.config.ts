import path from "node:path";
import { defineConfig } from "@playwright/test";
import browserTests from "../playwright.config";

const PORT = "4790";
export const SAMPLE_SERVER = `http://127.0.0.1:${PORT}`;

export default defineConfig(browserTests, {
  globalSetup: "../harness/serveApp.ts",
  testMatch: "overview.ts",
  use: { viewport: { width: 390, height: 810 } },
  // A server that is already on the port is refused, so no real timetable gets into a picture.
  webServer: {
    command: "node --import tsx dev/server/sampleServer.ts",
    cwd: path.join(import.meta.dirname, "../.."),
    env: { PORT },
    url: `${SAMPLE_SERVER}/readyz`,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
  },
});
