export type CountdownPart = { value: number; unit: "day" | "hour" | "minute" | "second" };

/** The two largest units of the time that is left. It rounds down: never more time than there is. */
export function countdownParts(remainingMs: number): CountdownPart[] {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  const day: CountdownPart = { value: Math.floor(seconds / 86_400), unit: "day" };
  const hour: CountdownPart = { value: Math.floor(seconds / 3600) % 24, unit: "hour" };
  const minute: CountdownPart = { value: Math.floor(seconds / 60) % 60, unit: "minute" };
  if (day.value > 0) return [day, hour];
  if (hour.value > 0) return [hour, minute];
  return [minute, { value: seconds % 60, unit: "second" }];
}
