import { quote } from "../../core/inputError";
import type { FieldType } from "./fieldValues";
import { RowError } from "./rowError";

/** One row of a table. A column that the table lacks reads as empty. */
export class Row {
  constructor(
    private readonly file: string,
    private readonly columns: ReadonlyMap<string, number>,
    private readonly cells: string[],
    readonly line: number,
  ) {}

  text(column: string): string {
    const index = this.columns.get(column);
    return index === undefined ? "" : (this.cells[index] ?? "").trim();
  }

  requiredText(column: string): string {
    return this.text(column) || this.refuse(`${column} is empty`);
  }

  optional<Value>(column: string, type: FieldType<Value>): Value | undefined {
    const text = this.text(column);
    if (!text) return undefined;
    return (
      type.parse(text) ??
      type.parse(text.normalize("NFKC")) ??
      this.refuse(`${column} ${quote(text)} is not ${type.expected}`)
    );
  }

  required<Value>(column: string, type: FieldType<Value>): Value {
    return this.optional(column, type) ?? this.refuse(`${column} is empty`);
  }

  fault(cause: string): RowError {
    return new RowError(this.file, this.line, cause);
  }

  refuse(cause: string): never {
    throw this.fault(cause);
  }
}
