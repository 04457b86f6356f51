import { resolve } from "node:path";

/** npm runs a script in its package's folder, and names the folder it was typed in as INIT_CWD. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}
