import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { APP_DIR, runExpo } from "./runExpo";

const scratch = mkdtempSync(path.join(tmpdir(), "sorosoro-prebuild-"));
const copy = path.join(scratch, "mobile");

beforeAll(async () => {
  cpSync(APP_DIR, copy, {
    recursive: true,
    filter: (file) => !["ios", "android", ".expo"].includes(path.relative(APP_DIR, file)),
  });
  const modules = path.join(APP_DIR, "../../node_modules");
  symlinkSync(modules, path.join(scratch, "node_modules"), "junction");
  await runExpo(["prebuild", "--no-install"], { cwd: copy, env: { GOOGLE_MAPS_API_KEY: "a-key" } });
});
afterAll(() => rmSync(scratch, { recursive: true }));

function read(file: string) {
  return readFileSync(path.resolve(copy, file), "utf8");
}

function matches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, captured]) => captured);
}

async function autolinking(command: string, platform: string) {
  const words = [command, "--platform", platform, "--json"];
  return JSON.parse(await runExpo(words, { program: "autolinking" }));
}

describe("iOS", () => {
  const keysOf = (file: string) => matches(read(`ios/Sorosoro/${file}`), /<key>(.+?)<\/key>/g);

  test("embeds the widget, for every iOS that the app runs on", () => {
    const project = read("ios/Sorosoro.xcodeproj/project.pbxproj");
    expect(project).toContain("TripWidget.appex in Embed Foundation Extensions");
    expect(project).toContain('INFOPLIST_FILE = "../targets/trip-widget/Info.plist"');
    expect(new Set(matches(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g)).size).toBe(1);
    expect(read("ios/Sorosoro/Info.plist")).toMatch(/NSSupportsLiveActivities<\/key>\s*<true\/>/);
  });

  test("gives the widget every colour that it names", () => {
    const swift = ["TripWidget", "TripCardView"].map((name) =>
      read(`targets/trip-widget/${name}.swift`),
    );
    const colors = matches(swift.join(""), /Color\("(.+?)"\)/g);
    const assets = path.join(copy, "targets/trip-widget/Assets.xcassets");
    expect(colors).not.toEqual([]);
    expect(colors.filter((name) => !existsSync(`${assets}/${name}.colorset`))).toEqual([]);
  });

  test("links the Live Activity module", async () => {
    const { modules } = await autolinking("resolve", "apple");
    expect(JSON.stringify(modules)).toContain('"class":"TripActivityModule"');
  });

  test("has no push entitlement, and nothing that runs in the background", () => {
    expect(keysOf("Sorosoro.entitlements")).toEqual([
      "com.apple.developer.usernotifications.time-sensitive",
    ]);
    expect(keysOf("Info.plist")).not.toContain("UIBackgroundModes");
  });

  test("can ask for while-using location and nothing else", () => {
    const prompts = keysOf("Info.plist").filter((key) => key.endsWith("UsageDescription"));
    expect(prompts).toEqual(["NSLocationWhenInUseUsageDescription"]);
  });
});

describe("Android", () => {
  const MAIN = "android/app/src/main";

  test("is not backed up", () => {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
  });

  test("has only the permissions that it uses, counting those of the linked packages", async () => {
    type Project = { sourceDir: string };
    const expo: { modules: { projects?: Project[] }[] } = await autolinking("resolve", "android");
    const others: { dependencies: Record<string, { platforms: { android: Project } }> } =
      await autolinking("react-native-config", "android");
    const manifests = [
      ...expo.modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(others.dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
      .filter((file) => existsSync(file));

    const all = [`${MAIN}/AndroidManifest.xml`, ...manifests].map(read).join("");
    const declared = new Set(matches(all, /<uses-permission[^>]*?name="[\w.]*\.(\w+)"/g));
    const removed = matches(all, /\.(\w+)" tools:node="remove"/g);
    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      // The set-off alert outlives a reboot, comes on time, and is felt in a pocket.
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("has the notifications' icon, and an Android on which they time out", () => {
    expect(existsSync(path.join(copy, MAIN, "res/drawable-xxhdpi/notification_icon.png"))).toBe(
      true,
    );
    expect(read("android/gradle.properties")).toContain("android.minSdkVersion=26");
  });
});

test.each([
  ["en", "Sorosoro", "bus stops"],
  ["ja", "そろそろ", "バス停"],
  ["vi", "Sorosoro", "trạm xe buýt"],
])("in %s, is called %s and explains its location prompt", (language, name, words) => {
  const strings = read(`ios/Sorosoro/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(strings).toContain(`CFBundleDisplayName = "${name}"`);
  expect(strings).toMatch(new RegExp(`NSLocationWhenInUseUsageDescription = ".*${words}`));
  expect(read(`android/app/src/main/res/values-b+${language}/strings.xml`)).toContain(name);
});

test("gives the map its key on both platforms", () => {
  expect(read("ios/Sorosoro/AppDelegate.swift")).toContain('provideAPIKey("a-key")');
  expect(read("android/app/src/main/AndroidManifest.xml")).toMatch(/geo\.API_KEY" [^>]*"a-key"/);
});
