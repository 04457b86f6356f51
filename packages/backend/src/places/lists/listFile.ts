import { once } from "node:events";
import { createReadStream } from "node:fs";
import { basename } from "node:path";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { readCsv } from "../../core/readCsv";
import { openZip } from "../../core/zipFile";

export interface ListLine {
  number: number;
  cells: string[];
}

async function* zippedCsv(path: string): AsyncGenerator<Buffer> {
  const { files, close } = await openZip(path);
  try {
    const lists = files.filter((file) => /^(?!__MACOSX).*\.csv$/i.test(file.path));
    if (lists.length !== 1) throw new Error(`the zip holds ${lists.length} .csv files, not one`);
    yield* lists[0].read();
  } finally {
    close();
  }
}

function bytesOf(path: string): AsyncIterable<Buffer> {
  if (/\.zip$/i.test(path)) return zippedCsv(path);
  const file = createReadStream(path);
  // A failure anywhere in a pipeline reaches whoever reads its end.
  return /\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => {}) : file;
}

/** The lines of a .csv, .csv.gz or .csv.zip that aren't blank, read no faster than they are used. */
export function readListLines(path: string): AsyncIterableIterator<ListLine> {
  const lines = new PassThrough({ objectMode: true });
  async function* paced(): AsyncGenerator<Buffer> {
    for await (const chunk of bytesOf(path)) {
      if (lines.writableNeedDrain) await once(lines, "drain");
      if (lines.destroyed) return;
      yield chunk;
    }
  }
  readCsv(basename(path), paced(), (cells, number) => {
    if (cells.some(Boolean)) lines.write({ number, cells });
  }).then(
    () => lines.end(),
    (error: Error) => lines.destroy(error),
  );
  return lines[Symbol.asyncIterator]();
}
