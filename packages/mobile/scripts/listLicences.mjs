// Writes the licences screen's data from the installed packages. It runs after every install, also
// one without dev dependencies, so it is plain JavaScript and uses only Node.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const APP = path.join(import.meta.dirname, "..");
const OUTPUT = path.join(APP, "src/features/legal/licences.generated.json");

/** Tools that Expo and React Native list as dependencies, but that put no code in the app. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro(?!-runtime)|hermes-compiler|expo-modules-autolinking|tinyglobby|yargs$|@testing-library\/|@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|prebuild|require-utils|spawn-async)|@react-native\/(codegen|community-cli|gradle))/;

/** @type {(name: string, from: string) => string | undefined} */
function installedAt(name, from) {
  return createRequire(path.join(from, "package.json"))
    .resolve.paths(`${name}/`)
    ?.map((folder) => path.join(folder, name))
    .find((folder) => existsSync(folder));
}

/** Unwrapped, so that they flow at any text size. @type {(folder: string) => string[]} */
function noticeParagraphs(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter((file) => file.isFile() && /^(licen[cs]e|copying|notice)/i.test(file.name))
    .flatMap((file) => readFileSync(path.join(folder, file.name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}

const libraries = new Map();
const folders = new Set([APP]);
for (const folder of folders) {
  const manifest = JSON.parse(readFileSync(path.join(folder, "package.json"), "utf8"));
  const { name, license: licence = "", author, homepage, dependencies = {} } = manifest;
  if (!manifest.private) {
    const notice = noticeParagraphs(folder);
    const credit = [licence, author?.name ?? author, homepage].filter(Boolean);
    libraries.set(name, { name, licence, paragraphs: notice.length > 0 ? notice : credit });
  }
  for (const dependency of Object.keys(dependencies)) {
    const installed = !BUILD_TOOLS.test(dependency) && installedAt(dependency, folder);
    if (installed) folders.add(installed);
  }
}

const sorted = [...libraries.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
writeFileSync(OUTPUT, JSON.stringify(sorted));
