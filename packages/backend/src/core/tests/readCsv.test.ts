import { Readable } from "node:stream";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readCsv } from "../readCsv";

async function read(content, chunkSize = 1 << 16) {
  const bytes = Buffer.from(content);
  const chunks = [];
  for (let at = 0; at < bytes.length; at += chunkSize)
    chunks.push(bytes.subarray(at, at + chunkSize));
  const rows = [];
  await readCsv("stops.txt", Readable.from(chunks), (cells, line) => rows.push([line, ...cells]));
  return rows;
}

test("gives back any table, however it is quoted, padded, ended and cut into chunks", async () => {
  const cell = fc.record({
    text: fc.constantFrom("a", "渋谷 駅", "𠮷", "0", "", "a", "b", "x,y", 'say "hi"', "up\ndown"),
    quoted: fc.integer({ min: 0, max: 9 }).map((die) => die === 0),
    padding: fc.constantFrom("", "", " ", "\t", "\u3000", "\u00a0"),
  });
  const row = fc.record({
    cells: fc.array(cell, { minLength: 2, maxLength: 3 }),
    end: fc.constantFrom("\n", "\r\n", "\r"),
  });
  const written = ({ text, quoted, padding }) =>
    quoted || /[",\n]/.test(text)
      ? `${padding}"${text.replaceAll('"', '""')}"${padding && " "}`
      : padding + text + padding;

  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { maxLength: 6 }),
      fc.constantFrom("", "\ufeff"),
      fc.boolean(),
      fc.integer({ min: 1, max: 30 }),
      async (rows, mark, endsOpen, chunkSize) => {
        const text = rows.map(({ cells, end }) => cells.map(written).join(",") + end).join("");
        const found = await read(
          mark + (endsOpen ? text.replace(/[\r\n]+$/, "") : text),
          chunkSize,
        );
        expect(found.map((cells) => cells.slice(1))).toEqual(
          rows.map(({ cells }) => cells.map((each) => each.text)),
        );
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});

test.each([1, 7, 1000])(
  "numbers a row by the line on which it begins (chunks of %i)",
  async (size) => {
    expect(await read('a,b\r\n\r\nc,"d\r\ne"\r\nf,g', size)).toEqual([
      [1, "a", "b"],
      [2, ""],
      [3, "c", "d\ne"],
      [5, "f", "g"],
    ]);
  },
);

test("keeps a quote in the middle of a cell", async () => {
  expect(await read('1,the "big" tree\n')).toEqual([[1, "1", 'the "big" tree']]);
});

test.each([
  ["Shift_JIS", Buffer.from([0x61, 0x2c, 0x8f, 0x61, 0x92, 0x4a])],
  ["UTF-16", Buffer.from("\ufeffa,b", "utf16le")],
  ["UTF-16 with no mark", Buffer.from("a,b", "utf16le")],
  ["half a character", Buffer.from("a,駅").subarray(0, -1)],
])("refuses %s by the file's name", async (_, bytes) => {
  await expect(read(bytes)).rejects.toThrow("stops.txt is not UTF-8 text");
});

test("names the line of a quote that is never closed", async () => {
  await expect(read('a,b\nc,"d\ne,f\n', 4)).rejects.toThrow(
    "stops.txt line 2: a quote is never closed",
  );
});

test.each(["x", '"x'])("stops at an endless row that begins with %s", async (start) => {
  async function* endless() {
    yield Buffer.from(`a,b\n${start}`);
    for (;;) yield Buffer.alloc(50_000, "x");
  }
  await expect(readCsv("stops.txt", endless(), () => {})).rejects.toThrow(
    /line 2: .*longer than 64 KB/,
  );
});
