import { DAY_S } from "@sorosoro/contract";

export type CountdownPart = { value: number; unit: "day" | "hour" | "minute" | "second" };

/**
 * The two largest units of the time that is left. The second that has begun is not counted, so a
 * tick gives the same reading whether it is punctual or a little late.
 */
export function countdownParts(remainingMs: number): CountdownPart[] {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000) - 1);
  const day: CountdownPart = { value: Math.floor(seconds / DAY_S), unit: "day" };
  const hour: CountdownPart = { value: Math.floor(seconds / 3600) % 24, unit: "hour" };
  const minute: CountdownPart = { value: Math.floor(seconds / 60) % 60, unit: "minute" };
  if (day.value > 0) return [day, hour];
  if (hour.value > 0) return [hour, minute];
  return [minute, { value: seconds % 60, unit: "second" }];
}
