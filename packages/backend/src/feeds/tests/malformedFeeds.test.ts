import { writeFileSync } from "node:fs";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { writeFiles, zipOf } from "../../../test/feedFiles";
import { createTestDatabase } from "../../../test/testDatabase";
import { InputError } from "../../core/inputError";
import { Call } from "../edition";
import { importFeed } from "../importFeed";
import { packEdition, unpackEdition } from "../packedEdition";
import { readFeed } from "../readFeed";
import { rideFare } from "../rideFare";
import { rideShape } from "../rideShape";
import { servicesOf } from "../serviceDays";
import { tripIds } from "../tripDetails";
import { FULL_FEED } from "./fullFeed";

const { database, drop } = await createTestDatabase();
afterAll(drop);

const ODD_NUMBERS = ["0", "1", "2", "4", "-1", "1.5", "90", "1e999", "NaN", "4294967296"];
const ODD_MOMENTS = ["00:00:00", "71:59:59", "25:61", "10000101", "99991231", "2026/2/30"];
const ODD_TEXTS = [
  "constructor",
  "__proto__",
  "'; --",
  "\\.",
  "(",
  "→",
  "\u001b[2J",
  "𠮷",
  "駅".repeat(5000),
];
const oddCell = fc.oneof(
  fc.constantFrom("", '"', ",", "\n", "\0", "A", "S", "t1", "t5"),
  fc.constantFrom(...ODD_NUMBERS, ...ODD_MOMENTS, ...ODD_TEXTS),
  fc.string({ unit: "binary", maxLength: 6 }),
);

const DAMAGE = {
  cell: (rows, row, column, text) => (rows[row][column] = text),
  column: (rows, _row, column, text) => rows.slice(1).forEach((cells) => (cells[column] = text)),
  copiedRow: (rows, row, column, text) =>
    rows.push(Object.assign([...rows[row]], { [column]: text })),
  lostRow: (rows, row) => (rows[row] = []),
  lostColumn: (rows, _row, column) => rows.forEach((cells) => cells.splice(column, 1)),
  cutShort: (rows, row, column) => rows.splice(row, Infinity, rows[row].slice(0, column)),
};

const damage = fc.noBias(
  fc.record({
    file: fc.constantFrom(...Object.keys(FULL_FEED)),
    kind: fc.constantFrom("cell", "cell", ...Object.keys(DAMAGE)),
    row: fc.nat(100),
    column: fc.nat(100),
    text: oddCell,
  }),
);

function damaged(damages) {
  const files = { ...FULL_FEED };
  for (const { file, kind, row, column, text } of damages) {
    const rows = files[file]
      .trimEnd()
      .split("\n")
      .map((line) => line.split(","));
    DAMAGE[kind](rows, row % rows.length, column % rows[0].length, text);
    files[file] = rows.map((cells) => cells.join(",")).join("\n");
  }
  return files;
}

function expectSound(edition) {
  expect(edition.firstDay).toBeLessThanOrEqual(edition.lastDay);
  const { running } = servicesOf(edition, edition.firstDay);
  const ids = edition.patterns.flatMap(tripIds);
  expect(new Set(ids).size).toBe(ids.length);
  for (const pattern of edition.patterns) {
    const last = pattern.poles.length - 1;
    const line = edition.lines[pattern.line];
    const names = [
      line.names,
      edition.operators[line.operator].names,
      ...Array.from(pattern.poles, (pole) => edition.poles[pole].names),
      ...Array.from(pattern.headsigns, (headsign) => edition.headsigns[headsign]),
    ];
    expect(names.filter(({ ja }) => !ja)).toEqual([]);
    expect(last).toBeGreaterThan(0);
    expect((pattern.calls[0] & Call.alights) | (pattern.calls[last] & Call.boards)).toBe(0);
    expect(Math.max(...pattern.services)).toBeLessThan(running.length);
    expect(rideFare(edition, pattern, 0, last) ?? 0).toBeGreaterThanOrEqual(0);
    expect(rideShape(edition, pattern, 0, last).flatMap(Object.values)).not.toContain(NaN);
    for (const timing of new Set(pattern.timings)) {
      const calls = Array.from(pattern.poles, (_, call) => timing * (last + 1) + call);
      const times = [0, ...calls.flatMap((at) => [pattern.arrivals[at], pattern.departures[at]])];
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }
  }
}

test("a damaged table gives a sound edition, or a refusal that names a file", async () => {
  const path = writeFiles({});
  const outcomes = { loaded: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
      writeFileSync(path, zipOf(damaged(damages)));
      const result = await readFeed(path).catch((error) => error);
      if (result instanceof Error) {
        expect(result).toBeInstanceOf(InputError);
        expect(result.message).toMatch(/^\P{Cc}*\.txt\P{Cc}{0,500}$/u);
        outcomes.refused++;
      } else {
        expectSound(result.edition);
        expect(await unpackEdition(await packEdition(result.edition))).toEqual(result.edition);
        outcomes.loaded++;
      }
    }),
    { seed: 7, numRuns: 200 },
  );
  expect(Math.min(outcomes.loaded, outcomes.refused)).toBeGreaterThan(40);
});

test("a damaged zip gives the true timetable or a refusal", async () => {
  const path = writeFiles(FULL_FEED);
  const zip = zipOf(FULL_FEED);
  // No checksum covers the list of names at the end.
  const directoryStart = zip.indexOf("PK\x01\x02");
  const { edition } = await readFeed(path);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(directoryStart - 1)), fc.nat(7), async (at, bit) => {
      writeFileSync(path, zip.with(at, zip[at] ^ (1 << bit)));
      const result = await readFeed(path).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(InputError);
      else expect(result.edition).toEqual(edition);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test("any text can be stored as a name", async () => {
  for (const text of ODD_TEXTS) {
    const files = Object.entries(FULL_FEED).map(([name, rows]) => [
      name,
      rows.replaceAll(/本町|試験/g, text),
    ]);
    const report = await importFeed(database, writeFiles(Object.fromEntries(files)), {
      feedId: "odd",
    });
    expect(report.summary.publisher.name).toBe(`${text.replace("\u001b", " ")}市`);
  }
});
