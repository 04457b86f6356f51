import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "./runExpo";

const output = mkdtempSync(path.join(tmpdir(), "sorosoro-export-"));
const EXPORT = ["export", "--source-maps", "--output-dir", output];
// The Hermes compiler is not built for Linux on Arm.
if (process.platform === "linux" && process.arch !== "x64") EXPORT.push("--no-bytecode");

beforeAll(async () => void (await runExpo(EXPORT)));
afterAll(() => rmSync(output, { recursive: true, force: true }));

function readJson(file: string) {
  return JSON.parse(readFileSync(path.join(output, file), "utf8"));
}

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let sources: string[];

  beforeAll(() => {
    const { bundle } = readJson("metadata.json").fileMetadata[platform];
    sources = readJson(`${bundle}.map`).sources;
    const megabytes = (statSync(path.join(output, bundle)).size / 1e6).toFixed(2);
    console.info(`${platform}: ${megabytes} MB, ${sources.length} modules`);
  });

  test("holds the app and its real Lock Screen, and no stand-in, test or server code", () => {
    const own = sources.filter((source) => !source.includes("node_modules/"));
    expect(own).toContainEqual(expect.stringContaining("/trip-display/deviceTracking.ts"));
    expect(own).toContainEqual(expect.stringContaining("/app/trip.tsx"));
    expect(
      own.filter((source) => /^\/(dev|e2e|packages\/backend)\/|\btest\b/.test(source)),
    ).toEqual([]);
  });

  test("holds the icons that are used, and not Lucide's whole set", () => {
    expect(
      sources.filter((source) => source.includes("/lucide-react-native/")).length,
    ).toBeLessThan(150);
  });
});

test("a release refuses a server address that is not https", async () => {
  const env = { EXPO_PUBLIC_API_URL: "http://sorosoro.example" };
  await expect(runExpo(EXPORT, { env })).rejects.toThrow("must be the server's https: address");
});
