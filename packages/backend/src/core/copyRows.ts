import { pipeline } from "node:stream/promises";
import type { Client } from "pg";
import { from as copyFrom } from "pg-copy-streams";
import type { Transaction } from "sequelize";

export type CopyValue = string | number | boolean | Buffer | null | undefined;
type Rows = Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>;

const CHUNK_LENGTH = 1 << 16;

function csvField(value: CopyValue): string {
  if (value === null || value === undefined) return "";
  if (typeof value === "string") return `"${value.replaceAll('"', '""')}"`;
  return Buffer.isBuffer(value) ? `\\x${value.toString("hex")}` : String(value);
}

async function* csvChunks(rows: Rows): AsyncGenerator<string> {
  let chunk = "";
  for await (const row of rows) {
    chunk += `${row.map(csvField).join(",")}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = "";
    }
  }
  if (chunk) yield chunk;
}

/** Writes rows with COPY, which is about ten times as fast as `bulkCreate`. */
export async function copyRows(
  transaction: Transaction,
  table: string,
  columns: readonly string[],
  rows: Rows,
): Promise<void> {
  // Sequelize has no COPY, and its types leave out the connection that a transaction holds.
  const { connection } = transaction as Transaction & { connection: Client };
  const names = columns.map((column) => connection.escapeIdentifier(column)).join(", ");
  const statement = `COPY ${connection.escapeIdentifier(table)} (${names}) FROM STDIN (FORMAT csv)`;
  await pipeline(csvChunks(rows), connection.query(copyFrom(statement)));
}
