import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const REAL_DATA_TESTS = "packages/backend/**/*.real.test.ts";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "contract", include: ["packages/contract/src/**/*.test.ts"] } },
      {
        test: {
          name: "backend",
          include: ["packages/backend/src/**/*.test.ts", "dev/{server,sample}/**/*.test.ts"],
          exclude: [REAL_DATA_TESTS],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        resolve: { alias: { "@": fileURLToPath(new URL("packages/mobile/src", import.meta.url)) } },
        test: { name: "mobile", include: ["packages/mobile/src/**/*.test.ts"] },
      },
      {
        test: {
          name: "real-data",
          include: [REAL_DATA_TESTS],
          testTimeout: 1_800_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
