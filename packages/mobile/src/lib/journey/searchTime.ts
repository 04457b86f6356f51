import { formatInstant, type Instant, MINUTE_MS, type RoutesRequest } from "@sorosoro/contract";

export type SearchTime =
  | { kind: "now" }
  | { kind: "lastBus" }
  | { kind: "leaveAt" | "arriveBy"; at: Instant };

export const LEAVE_NOW: SearchTime = { kind: "now" };
export const LAST_BUS: SearchTime = { kind: "lastBus" };

export function wholeMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function leaveAt(instant: Instant): SearchTime {
  return { kind: "leaveAt", at: wholeMinute(instant) };
}

/** "Now" sends no time at all: the server's clock is the one to trust. */
export function requestTime(
  time: SearchTime,
): Pick<RoutesRequest, "departAt" | "arriveBy" | "lastBus"> {
  switch (time.kind) {
    case "now":
      return {};
    case "lastBus":
      return { lastBus: true };
    case "leaveAt":
      return { departAt: formatInstant(time.at) };
    case "arriveBy":
      return { arriveBy: formatInstant(time.at) };
  }
}

export function listsLatestFirst({ kind }: SearchTime): boolean {
  return kind === "arriveBy" || kind === "lastBus";
}
