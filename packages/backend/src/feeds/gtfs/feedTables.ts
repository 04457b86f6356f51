import { InputError, quote } from "../../core/inputError";
import type { OnProgress } from "../../core/progress";
import { readCsv } from "../../core/readCsv";
import type { ArchivedFile } from "../../core/zipFile";
import { bytesOf, type FeedArchive, type TableName } from "./feedArchive";
import { checkLimit } from "./limits";
import { Row } from "./row";
import { RowError } from "./rowError";

export interface Table {
  file: TableName;
  /** The columns that it must have. */
  columns: string[];
  /** The feed may do without it. */
  optional?: boolean;
}

export interface BadRows {
  count: number;
  /** The first few, each with its file, line and cause. */
  examples: string[];
}

const EXAMPLES = 5;

function readHeader({ file, columns }: Table, cells: string[], line: number): Map<string, number> {
  const header = new Map<string, number>();
  for (const [index, cell] of cells.entries()) {
    const name = cell.normalize("NFKC").trim().toLowerCase().replaceAll(" ", "_");
    if (header.has(name))
      throw new InputError(`${file} line ${line}: two columns are ${quote(name)}`);
    if (name) header.set(name, index);
  }
  const missing = columns.find((column) => !header.has(column));
  if (!missing) return header;
  const fault = `${file} line ${line}: the header has no ${missing} column`;
  if (columns.some((column) => header.has(column))) throw new InputError(fault);
  throw new InputError(`${fault}: the first row must name the columns, with commas between them`);
}

/** Reads a feed's tables row by row, and keeps count of the rows that it has to skip. */
export class FeedTables {
  readonly badRows: BadRows = { count: 0, examples: [] };
  private readonly counted = new WeakSet<RowError>();
  private bytesRead = 0;

  constructor(
    private readonly archive: FeedArchive,
    private readonly onProgress?: OnProgress,
  ) {}

  has(file: TableName): boolean {
    return this.archive.has(file);
  }

  /** A `RowError` that `visit` throws skips that row alone. */
  async read(
    table: Table,
    visit: (row: Row) => void,
    onSkipped?: (row: Row, error: RowError) => void,
  ): Promise<void> {
    const { file, optional } = table;
    const source = this.archive.get(file);
    if (!source && optional) return;
    if (!source) throw new InputError(`${file} is missing`);

    let header: Map<string, number> | undefined;
    let width = 0;
    await readCsv(file, this.withProgress(file, source), (cells, line) => {
      checkLimit("rows in one file", line - 1, file);
      if (!cells.some(Boolean)) return;
      if (!header) {
        header = readHeader(table, cells, line);
        width = cells.length;
        return;
      }
      const row = new Row(file, header, cells, line);
      try {
        if (cells.length > width && cells.slice(width).some(Boolean)) {
          row.refuse("the row has more fields than the header: put text with a comma in quotes");
        }
        visit(row);
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        this.count(error);
        onSkipped?.(row, error);
      }
    });
    if (!header && !optional) throw new InputError(`${file} is empty`);
  }

  /** Counts a bad row once, however many other rows fail because of it. */
  count(error: RowError): void {
    if (this.counted.has(error)) return;
    this.counted.add(error);
    if (++this.badRows.count <= EXAMPLES) this.badRows.examples.push(error.message);
  }

  private async *withProgress(file: TableName, source: ArchivedFile): AsyncGenerator<Buffer> {
    const total = bytesOf(this.archive);
    for await (const chunk of source.read()) {
      this.bytesRead += chunk.length;
      this.onProgress?.({ step: `Reading ${file}`, done: this.bytesRead, total });
      yield chunk;
    }
  }
}
