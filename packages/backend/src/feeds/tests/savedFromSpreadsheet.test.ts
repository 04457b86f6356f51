import { expect, test } from "vitest";
import { writeFiles } from "../../../test/feedFiles";
import { TIME } from "../gtfs/fieldValues";
import { readFeed } from "../readFeed";
import { FULL_FEED } from "./fullFeed";

const clean = await readFeed(writeFiles(FULL_FEED));

const rows = (change) => (text) =>
  change(
    text
      .trimEnd()
      .split("\n")
      .map((line) => line.split(",")),
  )
    .map((cells) => `${cells.join(",")}\n`)
    .join("");
const eachRow = (change) => rows((all) => all.map(change));
const eachCell = (change) => eachRow((cells) => cells.map(change));
const replacing = (pattern, replacement) => (text) => text.replaceAll(pattern, replacement);
const fullWidth = (text) =>
  text.replaceAll(/./g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

test("the clean feed has no faults", () => {
  expect(clean.omissions).toEqual({
    badRows: { count: 0, examples: [] },
    lostTrips: 0,
    leftOutTrips: 0,
  });
  expect(clean.edition.patterns).toHaveLength(5);
});

test.each(
  Object.entries({
    "CRLF line ends": replacing("\n", "\r\n"),
    "CR line ends": replacing("\n", "\r"),
    "mixed line ends": (text) => text.replace("\n", "\r\n"),
    "no last line end": (text) => text.trimEnd(),
    "a byte-order mark and quotes": (text) => `\ufeff${eachCell((cell) => `"${cell}"`)(text)}`,
    padding: eachCell((cell) => ` ${cell}\u3000`),
    "padding in and around quotes": eachCell((cell) => ` " ${cell} " `),
    "columns in another order": eachRow((cells) => cells.toReversed()),
    "rows in another order": rows(([header, ...body]) => [header, ...body.reverse()]),
    "a header in capitals": replacing(/^.*/g, (header) => header.toUpperCase()),
    "empty lines and rows": (text) => `\n,,\n${text.replaceAll("\n", "\n\n")},,,\n , \n`,
    "empty columns at the end": replacing("\n", ",,\n"),
    "empty cells left off the end": replacing(/,+$/gm, ""),
    "a column of remarks": eachRow((cells, row) => [row ? '"見直し,\n済み"' : "備考", ...cells]),
    "times as 8:05": replacing(/\b0?(\d+:\d\d):00/g, "$1"),
    "times as 8:05:00": replacing(/\b0(\d:\d\d:00)/g, "$1"),
    "24:20 as Excel shows it": replacing(/\b24(:\d\d:00)/g, "1900/1/1 0$1"),
    "full-width times and dates": replacing(/\d\d:\d\d:\d\d|\d{8}/g, fullWidth),
    "dates as 2026/4/1": replacing(
      /(20\d\d)(\d\d)(\d\d)/g,
      (_, year, month, day) => `${year}/${+month}/${+day}`,
    ),
    "dates as 2026-04-01": replacing(/(20\d\d)(\d\d)(\d\d)/g, "$1-$2-$3"),
    "prices as money": replacing(",1100,", ',"¥1,100",'),
    "whole numbers with decimals": replacing(/,(200|300|1200)\b/g, ",$1.00"),
  }),
)("%s make no difference", async (_, save) => {
  const files = Object.entries(FULL_FEED).map(([name, text]) => [name, save(text)]);
  expect(Object.fromEntries(files)).not.toEqual(FULL_FEED);
  expect(await readFeed(writeFiles(Object.fromEntries(files)))).toEqual(clean);
});

test("rows that were pasted twice make no difference to the timetable", async () => {
  const twice = rows(([header, ...body]) => [header, ...body, ...body]);
  const files = Object.entries(FULL_FEED).map(([name, text]) => [name, twice(text)]);
  expect((await readFeed(writeFiles(Object.fromEntries(files)))).edition).toEqual(clean.edition);
});

test.each([
  ["12:05 AM", 300],
  ["1:05:30 PM", 47_130],
  ["13:05 PM", undefined],
  ["08:60:00", undefined],
  ["08:0x:00", undefined],
  ["99:00:00", undefined],
  ["0.3368", undefined],
  ["805", undefined],
])("the time %s is %s seconds", (text, seconds) => {
  expect(TIME.parse(text)).toBe(seconds);
});
