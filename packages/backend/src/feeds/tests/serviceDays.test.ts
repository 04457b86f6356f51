import { parseDay } from "@sorosoro/contract";
import { describe, expect, test } from "vitest";
import { calendarRows } from "../../../test/feedFiles";
import { servicesOf } from "../serviceDays";
import { editionOf } from "./editionText";

/** Tells which services run on a date, with a "?" where a holiday's times are not confirmed. */
async function calendarOf(weeks, ...exceptions) {
  const ids = Object.keys(weeks);
  const edition = await editionOf({
    trips: ids.map((id, line) => `${line} service_id=${id}: A 08:00, B 08:10`),
    files: {
      "calendar.txt": calendarRows(weeks, ["20260401", "20290331"]),
      "calendar_dates.txt": ["service_id,date,exception_type", ...exceptions].join("\n"),
    },
  });
  return (date) => {
    const { running, holidayUnconfirmed } = servicesOf(edition, parseDay(date));
    const patterns = edition.patterns.filter(({ services }) => running[services[0]]);
    const names = patterns.map(({ line }) => ids[edition.lines[line].id]);
    return names.join(" ") + (holidayUnconfirmed ? "?" : "");
  };
}

const WEEK = { weekday: "1111100", saturday: "0000010", sunday: "0000001" };
const THURSDAY = "2027-02-04";
const THURSDAY_HOLIDAY = "2027-02-11";
const SATURDAY_HOLIDAY = "2028-04-29";
const SUNDAY_HOLIDAY = "2027-03-21";
const HOLIDAYS = [THURSDAY_HOLIDAY, SATURDAY_HOLIDAY, SUNDAY_HOLIDAY];

test("calendar.txt gives the week, and calendar_dates.txt its exceptions", async () => {
  const on = await calendarOf(WEEK, "weekday,20260813,2", "saturday,20260813,1");
  const days = ["2026-08-13", "2026-08-14", "2026-08-15", "2026-08-16", "2026-03-31"];
  expect(days.map(on)).toEqual(["saturday", "weekday", "saturday", "sunday", ""]);
});

describe("a holiday that the feed doesn't list", () => {
  test("runs Sunday's service, unconfirmed, if listed holidays are changed", async () => {
    const on = await calendarOf(WEEK, "weekday,20261123,2", "sunday,20261123,1");
    expect(on("2026-11-23")).toBe("sunday");
    expect(on(THURSDAY)).toBe("weekday");
    expect(HOLIDAYS.map(on)).toEqual(["sunday?", "sunday?", "sunday"]);
    expect(on("2027-03-22")).toBe("sunday?");
  });

  test("is an ordinary day before the last listed date", async () => {
    const on = await calendarOf(WEEK, "weekday,20261123,2", "weekday,20270301,2");
    expect(on(THURSDAY_HOLIDAY)).toBe("weekday");
  });

  test.each([
    ["nothing", []],
    ["only days that are no holidays", ["weekday,20260813,2"]],
    ["a holiday with no change", ["weekday,20261123,1"]],
    ["only the New Year", ["weekday,20261231,2", "weekday,20270101,2"]],
  ])("is an ordinary day in a feed that lists %s", async (_, exceptions) => {
    const on = await calendarOf(WEEK, ...exceptions);
    expect(on(THURSDAY_HOLIDAY)).toBe("weekday");
  });
});

describe("standard Japanese service ids", () => {
  const USUAL = { "平日（月～金）": "1111100", 土曜: "0000010", "日曜・祝日": "0000001" };

  test.each([
    [USUAL, ["日曜・祝日", "日曜・祝日", "日曜・祝日"]],
    [{ "平日（月～土）": "1111110", 日曜: "0000001", 祝日: "0000000" }, ["祝日", "祝日", "祝日"]],
    [
      { "平日(月〜金)": "1111100", "土曜・日曜・祝日": "0000011" },
      Array(3).fill("土曜・日曜・祝日"),
    ],
    [{ "平日（月～金）": "1111100", "土曜・日曜": "0000011" }, ["", "土曜・日曜", "土曜・日曜"]],
    [{ 平日: "1111100", "日曜・祝日": "0000001" }, ["日曜・祝日", "日曜・祝日", "日曜・祝日"]],
  ])("%j imply national holidays", async (weeks, expected) => {
    const on = await calendarOf(weeks);
    expect(HOLIDAYS.map(on)).toEqual(expected);
    expect(on(THURSDAY)).toBe(Object.keys(weeks)[0]);
  });

  test("土曜 among ids of the feed's own is only a word", async () => {
    const on = await calendarOf({ 平日: "1111100", 土曜: "0000010", 休日: "0000001" });
    expect(HOLIDAYS.map(on)).toEqual(["平日", "土曜", "休日"]);
  });

  test("calendar_dates.txt wins", async () => {
    const on = await calendarOf(
      { ...USUAL, 正月: "0000000" },
      "平日（月～金）,20270211,1",
      "日曜・祝日,20270211,2",
      "日曜・祝日,20270223,2",
      "平日（月～金）,20270101,2",
      "正月,20270101,1",
    );
    expect([THURSDAY_HOLIDAY, "2027-02-23", "2027-01-01"].map(on)).toEqual([
      "平日（月～金）",
      "",
      "正月",
    ]);
  });

  test("need no confirming", async () => {
    const on = await calendarOf(USUAL, "平日（月～金）,20261123,2", "日曜・祝日,20261123,1");
    expect(on(THURSDAY_HOLIDAY)).toBe("日曜・祝日");
  });
});
