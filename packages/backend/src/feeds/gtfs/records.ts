import { isDeepStrictEqual } from "node:util";
import { quote } from "../../core/inputError";
import type { FeedTables, Table } from "./feedTables";
import { checkLimit } from "./limits";
import type { Row } from "./row";
import { RowError } from "./rowError";

/**
 * A table's rows by their ids, which are text. A bad row's id keeps its error, so that whatever
 * refers to it fails with the first cause.
 */
export class Records<Value> {
  readonly byId = new Map<string, Value | RowError>();

  constructor(private readonly file: string) {}

  get(id: string): Value | undefined {
    const record = this.byId.get(id);
    return record instanceof RowError ? undefined : record;
  }

  values(): Value[] {
    return [...this.byId.values()].filter((each): each is Value => !(each instanceof RowError));
  }

  firstError(): RowError | undefined {
    return [...this.byId.values()].find((each) => each instanceof RowError);
  }

  referredToBy(row: Row, column: string): Value {
    const id = row.requiredText(column);
    const record = this.byId.get(id) ?? row.refuse(`${column} ${quote(id)} is not in ${this.file}`);
    if (record instanceof RowError) throw record;
    return record;
  }

  /** Gives up a record because of a bad row that is part of it. */
  spoil(id: string, error: RowError): void {
    if (this.get(id) !== undefined) this.byId.set(id, error);
  }
}

/** Reads a table whose rows have ids. A row that is merely repeated does no harm. */
export async function readRecords<Value extends object>(
  tables: FeedTables,
  table: Table & { id: string },
  parse: (row: Row, id: string) => Value,
): Promise<Records<Value>> {
  const records = new Records<Value>(table.file);
  const keep = (id: string, record: Value | RowError): void => {
    records.byId.set(id, record);
    checkLimit("ids in one file", records.byId.size, table.file);
  };
  await tables.read(
    table,
    (row) => {
      const id = table.columns.includes(table.id) ? row.requiredText(table.id) : row.text(table.id);
      const record = parse(row, id);
      const earlier = records.byId.get(id);
      if (!earlier) keep(id, record);
      else if (!isDeepStrictEqual(earlier, record))
        row.refuse(`${table.id} ${quote(id)} is used twice`);
    },
    (row, error) => keep(row.text(table.id), error),
  );
  return records;
}
