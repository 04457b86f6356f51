import { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { CsvError, Parser } from "csv-parse";
import { InputError } from "./inputError";

const LONGEST_ROW_BYTES = 65_536;

interface NumberedCells {
  cells: string[];
  line: number;
}

/** csv-parse's own `info` option numbers rows too, but builds a large object for each. */
class NumberingParser extends Parser {
  /** Where the row that is being read begins. */
  line = 1;

  override push(cells: string[] | null): boolean {
    const { line } = this;
    this.line = this.info.lines + 1;
    return super.push(cells && { cells, line });
  }
}

async function* onlyUtf8(file: string, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const isText = (chunk?: Buffer): boolean => {
    try {
      return !decoder.decode(chunk, { stream: chunk !== undefined }).includes("\0");
    } catch {
      return false;
    }
  };
  const refusal = `${file} is not UTF-8 text: save it as UTF-8, not as Shift_JIS or UTF-16`;
  for await (const chunk of chunks) {
    if (!isText(chunk)) throw new InputError(refusal);
    yield chunk;
  }
  if (!isText()) throw new InputError(refusal);
}

/** Visits every row, the header and empty ones included. */
export async function readCsv(
  file: string,
  chunks: AsyncIterable<Buffer>,
  visit: (cells: string[], line: number) => void,
): Promise<void> {
  const parser = new NumberingParser({
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW_BYTES,
  });
  const visitor = new Writable({
    objectMode: true,
    write({ cells, line }: NumberedCells, _encoding, done) {
      try {
        visit(cells, line);
      } catch (error) {
        return done(error as Error);
      }
      done();
    },
  });
  try {
    await pipeline(onlyUtf8(file, chunks), parser, visitor);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === "CSV_MAX_RECORD_SIZE"
        ? `the row is longer than ${LONGEST_ROW_BYTES / 1024} KB, or a quote in it is never closed`
        : "a quote is out of place, or is never closed";
    throw new InputError(`${file} line ${parser.line}: ${cause}`);
  }
}
