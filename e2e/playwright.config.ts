import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";
import { OUTPUT_DIR } from "./harness/outputDir";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = ["Chromium", "Google Chrome"];

// A second --disable-features replaces Playwright's own, so this repeats what the tests need of it.
const DISABLED_FEATURES = [
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  // Even headless, Chromium loads these for every window, at more cost than the app itself.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
];

function findChromium() {
  const found = [
    ...(process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name))),
    ...MAC_APPS.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
  ].find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

export default defineConfig({
  globalSetup: "./harness/serveApp.ts",
  outputDir: path.join(OUTPUT_DIR, "results"),
  fullyParallel: true,
  // One more than two cores can run, since a test spends part of its time waiting for frames.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        `--disable-features=${DISABLED_FEATURES.join()}`,
        // A page lives for seconds: too short for the optimising compiler to earn its cost.
        "--js-flags=--no-turbofan --single-threaded-gc --min-semi-space-size=64",
        "--disable-gpu",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
});
