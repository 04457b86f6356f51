import { parseDay } from "@sorosoro/contract";
import { writeFeed } from "../../../test/feedFiles";
import { readFeed } from "../readFeed";

export async function editionOf(sketch) {
  return (await readFeed(writeFeed(sketch))).edition;
}

function clock(seconds) {
  const parts = [seconds / 3600, (seconds / 60) % 60, seconds % 60];
  const text = parts.map((part) => String(Math.floor(part)).padStart(2, "0")).join(":");
  return text.replace(/:00$/, "");
}

/** An edition's trips as a sketch writes them, sorted: all, or those of a day's services. */
export function tripsOf(edition, day = undefined) {
  return edition.patterns
    .flatMap((pattern) =>
      [...pattern.starts].flatMap((start, trip) => {
        if (day && !day.running[pattern.services[trip]]) return [];
        if (day?.replacedLines?.has(pattern.line)) return [];
        const calls = [...pattern.poles].map((pole, call) => {
          const at = pattern.timings[trip] * pattern.poles.length + call;
          const times = new Set([pattern.arrivals[at], pattern.departures[at]]);
          const text = [...times].map((time) => clock(start + time)).join("-");
          return `${edition.poles[pole].id} ${text}`;
        });
        return `${edition.lines[pattern.line].id}: ${calls.join(", ")}`;
      }),
    )
    .sort();
}

/** Every trip that loaded editions run on a date. */
export function tripsOn(loaded, date) {
  return loaded
    .flatMap(({ edition, servicesOn }) => {
      const day = servicesOn(parseDay(date));
      return day ? tripsOf(edition, day) : [];
    })
    .sort();
}
