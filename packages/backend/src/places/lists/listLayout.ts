import type { Transaction } from "sequelize";
import { z } from "zod";
import type { Database } from "../../core/database";
import type { OnProgress } from "../../core/progress";
import type { MapSource } from "../../sources/recordSource";

export interface ListImport {
  database: Database;
  transaction: Transaction;
  onProgress?: OnProgress;
}

/** One of the publishers' CSV files. It is known by its columns, whatever it is called. */
export interface ListLayout<Row extends z.ZodObject = z.ZodObject> {
  /** The publisher's name for the file. */
  fileName: string;
  credit: MapSource;
  row: Row;
  /** Replaces what such a file gave before, and says what it now gives. */
  store(rows: AsyncIterable<z.output<Row>>, into: ListImport): Promise<string>;
}

export const codeCell = z
  .string()
  .regex(/^\d{1,9}$/, "must be a whole number")
  .transform(Number);
export const nameCell = z.string().min(1, "is empty").max(100, "is over 100 characters");

function degreesCell(min: number, max: number): z.ZodType<number, string> {
  const message = `must be a number from ${min} to ${max}, as in Japan`;
  return z.string().transform(Number).pipe(z.number(message).min(min, message).max(max, message));
}
export const latCell = degreesCell(20, 46);
export const lonCell = degreesCell(122, 154);
