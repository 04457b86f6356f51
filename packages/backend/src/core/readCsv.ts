import { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { CsvError, Parser } from "csv-parse";
import { InputError } from "./inputError";

type Visit = (cells: string[], line: number) => void;

const LONGEST_ROW = 65_536;
const TOO_LONG = `the row is longer than ${LONGEST_ROW / 1024} KB`;

/** csv-parse's own `info` option numbers rows too, but builds a large object for each. */
class NumberingParser extends Parser {
  /** The lines before the row that is being read. */
  linesRead = 0;

  override push(cells: string[] | null): boolean {
    const { linesRead } = this;
    this.linesRead = this.info.lines;
    return super.push(cells && [cells, linesRead]);
  }
}

/** A file's text, some whole lines at a time, with `\n` between them whatever ended them. */
async function* blocksOf(file: string, chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const notUtf8 = `${file} is not UTF-8 text: save it as UTF-8, not as Shift_JIS or UTF-16`;
  const decode = (chunk?: Buffer): string => {
    if (chunk?.includes(0)) throw new InputError(notUtf8);
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new InputError(notUtf8);
    }
  };

  let rest = "";
  for await (const chunk of chunks) {
    // A final \r waits for the next chunk, which may begin with its \n.
    const text = (rest + decode(chunk)).replaceAll(/\r\n|\r(?!$)/g, "\n");
    const lastBreak = text.lastIndexOf("\n");
    // An endless line is handed on unfinished, to be refused with its number.
    const end = text.length - lastBreak > 2 * LONGEST_ROW ? text.length : lastBreak;
    rest = text.slice(end + 1);
    if (end >= 0) yield text.slice(0, end);
  }
  rest += decode();
  if (rest) yield rest.replace(/\r$/, "");
}

async function readQuoted(
  file: string,
  blocks: AsyncIterable<string>,
  firstBlock: string,
  firstLine: number,
  visit: Visit,
): Promise<void> {
  async function* text(): AsyncGenerator<string> {
    yield `${firstBlock}\n`;
    for await (const block of blocks) yield `${block}\n`;
  }
  const parser = new NumberingParser({
    record_delimiter: "\n",
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    max_record_size: LONGEST_ROW,
  });
  const visitor = new Writable({
    objectMode: true,
    write([cells, linesRead]: [string[], number], _encoding, done) {
      try {
        visit(cells, firstLine + linesRead);
      } catch (error) {
        return done(error as Error);
      }
      done();
    },
  });
  try {
    await pipeline(text, parser, visitor);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = error.code === "CSV_MAX_RECORD_SIZE" ? TOO_LONG : "text follows a closing one";
    const line = firstLine + parser.linesRead;
    throw new InputError(`${file} line ${line}: a quote is never closed, or ${cause}`);
  }
}

/**
 * Visits every row, the header and empty ones included, with no padding round its cells. Until a
 * file's first quote its rows are simply split at the commas, which is several times as fast as
 * csv-parse, and the largest files have none.
 */
export async function readCsv(
  file: string,
  chunks: AsyncIterable<Buffer>,
  visit: Visit,
): Promise<void> {
  const blocks = blocksOf(file, chunks);
  let line = 1;
  for await (const block of blocks) {
    if (block.includes('"')) return await readQuoted(file, blocks, block, line, visit);
    const mayBePadded = /[^\S\n]/.test(block);
    for (const row of block.split("\n")) {
      if (row.length > LONGEST_ROW) throw new InputError(`${file} line ${line}: ${TOO_LONG}`);
      const cells = row.split(",");
      visit(mayBePadded ? cells.map((cell) => cell.trim()) : cells, line++);
    }
  }
}
