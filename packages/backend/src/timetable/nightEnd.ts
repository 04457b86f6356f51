import { DAY_S } from "@sorosoro/contract";

/** 4:00 is after the last night bus and before the first of the morning. */
const NIGHT_ENDS_S = 4 * 3600;

/** When "tonight" ends, for a time in a schedule's seconds. */
export function nightEndAfter(seconds: number): number {
  return seconds < NIGHT_ENDS_S ? NIGHT_ENDS_S : DAY_S + NIGHT_ENDS_S;
}
