import { type Day, formatDay, parseDay } from "@sorosoro/contract";

/** A kind of GTFS field, as the reference writes it or as a spreadsheet saves it. */
export interface FieldType<Value> {
  /** Completes "… is not". */
  expected: string;
  parse(text: string): Value | undefined;
}

const LAST_HOUR = 71;
const LARGEST_INT32 = 2 ** 31 - 1;

function twoDigits(text: string, at: number, max: number): number {
  const tens = text.charCodeAt(at) - 48;
  const units = text.charCodeAt(at + 1) - 48;
  const value = 10 * tens + units;
  return tens >= 0 && units >= 0 && units <= 9 && value <= max ? value : NaN;
}

/** Seconds after the service day's midnight. */
export const TIME: FieldType<number> = {
  expected: "a time such as 08:05:00",
  parse(text) {
    // A large feed has two million of these, nearly all as 08:05:00.
    if (text.length === 8 && text[2] === ":" && text[5] === ":") {
      const minutes = twoDigits(text, 0, LAST_HOUR) * 60 + twoDigits(text, 3, 59);
      const time = minutes * 60 + twoDigits(text, 6, 59);
      return Number.isNaN(time) ? undefined : time;
    }
    // To Excel, 24:20 is 0:20 on the first day of 1900.
    const match = /^(?:1900\/1\/([12]) )?(\d\d?):([0-5]\d)(?::([0-5]\d))?(?: ?([AP])M)?$/i.exec(
      text,
    );
    if (!match) return undefined;
    const [, days = 0, hour, minutes, seconds = 0, half] = match;
    if (half && Number(hour) > 12) return undefined;
    const hourOfDay = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
    const hours = Number(days) * 24 + hourOfDay;
    return hours > LAST_HOUR ? undefined : hours * 3600 + Number(minutes) * 60 + Number(seconds);
  },
};

/** Only with the year first: 4/1/2026 could be either of two days. */
export const DATE: FieldType<Day> = {
  expected: "a date such as 20260401",
  parse(text) {
    const match =
      /^([1-9]\d{3})(\d\d)(\d\d)(?:\.0+)?$/.exec(text) ??
      /^([1-9]\d{3})[-/.年](\d\d?)[-/.月](\d\d?)日?(?: 0?0:00(?::00)?)?$/.exec(text);
    if (!match) return undefined;
    const date = `${match[1]}-${match[2].padStart(2, "0")}-${match[3].padStart(2, "0")}`;
    const day = parseDay(date);
    return formatDay(day) === date ? day : undefined;
  },
};

function numberFrom(min: number, max: number, expected: string): FieldType<number> {
  return {
    expected,
    parse(text) {
      const hasThousands = text.includes(",") && /^\d{1,3}(,\d{3})+(\.\d+)?$/.test(text);
      const value = Number(hasThousands ? text.replaceAll(",", "") : text);
      return value >= min && value <= max ? value : undefined;
    },
  };
}

export function wholeNumber(min: number, max: number): FieldType<number> {
  const range = max === LARGEST_INT32 ? `of ${min} or more` : `from ${min} to ${max}`;
  const { expected, parse } = numberFrom(min, max, `a whole number ${range}`);
  return {
    expected,
    parse(text) {
      const value = parse(text);
      return Number.isInteger(value) ? value : undefined;
    },
  };
}

export const COUNT = wholeNumber(0, LARGEST_INT32);
export const FLAG = wholeNumber(0, 1);
export const LATITUDE = numberFrom(-90, 90, "a latitude");
export const LONGITUDE = numberFrom(-180, 180, "a longitude");

export const YEN: FieldType<number> = {
  expected: "a price in whole yen",
  parse: (text) => COUNT.parse(text.replaceAll(/^[¥\\](?=\d)|(?<=\d)円$/g, "")),
};
