import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { counted } from "../../core/counted";
import type { Database } from "../../core/database";
import { markDataChanged } from "../../core/dataRevision";
import { withLocalFile } from "../../core/download";
import { statInput } from "../../core/inputError";
import type { OnProgress } from "../../core/progress";
import { recordSource } from "../../sources/recordSource";
import { type ListLine, readListLines } from "./listFile";
import type { ListLayout } from "./listLayout";

const PROGRESS_EVERY_LINES = 10_000;
const LIST_FILE = /^[^.].*\.csv(?:\.gz|\.zip)?$/i;

class UnknownLayoutError extends Error {}

function layoutOf({ cells, number }: ListLine, layouts: readonly ListLayout[]): ListLayout {
  const fits = layouts.map((layout) => {
    const columns = Object.keys(layout.row.shape);
    const missing = columns.filter((column) => !cells.includes(column));
    return { layout, missing, found: columns.length - missing.length };
  });
  const [{ layout, missing, found }] = fits.toSorted(
    (a, b) => b.found - a.found || a.missing.length - b.missing.length,
  );
  if (missing.length === 0) return layout;
  if (missing.length < found) throw new Error(`line ${number}: no column ${missing.join(", ")}`);
  const known = layouts.map(({ fileName }) => fileName).join(", ");
  throw new UnknownLayoutError(`line ${number}: these are not the columns of any of ${known}`);
}

async function* rowsOf(
  lines: AsyncIterable<ListLine>,
  header: readonly string[],
  { row }: ListLayout,
  onProgress?: OnProgress,
): AsyncGenerator<Record<string, unknown>> {
  const columns = Object.keys(row.shape).map((name) => ({ name, at: header.indexOf(name) }));
  let count = 0;
  for await (const { number, cells } of lines) {
    if (cells.length !== header.length) {
      throw new Error(`line ${number}: ${cells.length} values for ${header.length} columns`);
    }
    const values: Record<string, string> = {};
    for (const { name, at } of columns) values[name] = cells[at];
    const { data, error } = row.safeParse(values);
    if (error)
      throw new Error(`line ${number}: ${error.issues[0].path} ${error.issues[0].message}`);
    if (++count % PROGRESS_EVERY_LINES === 0)
      onProgress?.({ step: `Read ${counted(count, "row")}` });
    yield data;
  }
  if (count === 0) throw new Error("the file has no rows");
}

async function importFile(
  database: Database,
  path: string,
  layouts: readonly ListLayout[],
  onProgress?: OnProgress,
): Promise<string> {
  const lines = readListLines(path);
  try {
    const { done, value: first } = await lines.next();
    if (done) throw new Error("the file is empty");
    const header = first.cells.map((cell) => cell.toLowerCase());
    const layout = layoutOf({ ...first, cells: header }, layouts);
    return await database.transaction(async (transaction) => {
      const rows = rowsOf(lines, header, layout, onProgress);
      const summary = await layout.store(rows, { database, transaction, onProgress });
      await recordSource(database, transaction, layout.credit);
      await markDataChanged(database, transaction);
      return summary;
    });
  } finally {
    await lines.return?.();
  }
}

/** Passes over other kinds of list, so that addresses and stations can share a folder. */
async function importFolder(
  folder: string,
  load: (path: string) => Promise<string>,
): Promise<string> {
  const names = await readdir(folder, { recursive: true });
  const report: string[] = [];
  let failures = 0;
  for (const name of names.filter((one) => LIST_FILE.test(basename(one))).sort()) {
    try {
      report.push(`\n  ✓ ${name}: ${await load(join(folder, name))}`);
    } catch (error) {
      if (error instanceof UnknownLayoutError) continue;
      failures++;
      report.push(`\n  ✗ ${name}: ${error instanceof Error ? error.message : error}`);
    }
  }
  if (report.length === 0) throw new Error("the folder holds no such list");
  if (failures > 0) throw new Error(`${failures} of ${report.length} failed${report.join("")}`);
  return `${report.length} loaded${report.join("")}`;
}

/** Loads a file, an address or a folder's files, each in one transaction, and gives a summary. */
export function importList(
  database: Database,
  input: string,
  layouts: readonly ListLayout[],
  onProgress?: OnProgress,
): Promise<string> {
  const load = (path: string): Promise<string> => importFile(database, path, layouts, onProgress);
  return withLocalFile(
    input,
    async (path) => ((await statInput(path)).isDirectory() ? importFolder(path, load) : load(path)),
    { onProgress },
  );
}
