import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { userPath } from "../src/core/userPath";

/** A path inside the folder that REAL_DATA_DIR names, which holds `data/` and `cases/`. */
export function realDataPath(...parts) {
  const folder = process.env.REAL_DATA_DIR;
  if (!folder) throw new Error("Set REAL_DATA_DIR to the folder that holds data/ and cases/.");
  return resolve(userPath(folder), ...parts);
}

export function readCases(name) {
  const lines = readFileSync(realDataPath("cases", name), "utf8").trim().split("\n");
  return lines.map((line) => JSON.parse(line));
}
