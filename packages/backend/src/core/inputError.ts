import type { Stats } from "node:fs";
import { stat } from "node:fs/promises";

/** Why a file can't be loaded, in words for whoever has to mend it. */
export class InputError extends Error {}

/** A file's own text, made safe to print and short enough to read. */
export function quote(text: string): string {
  return JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
}

/** What is at a path that a user gave. */
export function statInput(path: string): Promise<Stats> {
  return stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? new InputError("there is no such file or folder") : error;
  });
}
