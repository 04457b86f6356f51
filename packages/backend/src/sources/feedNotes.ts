import { type Day, formatDay, japanDay } from "@sorosoro/contract";
import { type DatedEdition, isInForce } from "../feeds/succession";
import type { FeedSourceRow } from "./models";

const NOTICE_DAYS = 14;
/** A sync is meant to run daily, so a silence this long means that it has stopped. */
const LONGEST_SILENCE_DAYS = 7;

/** Looks day by day, so that a gap between one edition and the next is found too. */
function periodNote(editions: DatedEdition[], today: Day): string | undefined {
  const days = Array.from({ length: NOTICE_DAYS + 2 }, (_, ahead) => today + ahead);
  const gap = days.find((day) => !editions.some((each) => isInForce(each, editions, day)));
  if (gap === undefined) return undefined;
  const next = editions.find(({ firstDay }) => firstDay > gap);
  if (gap === today)
    return next ? `nothing runs before ${formatDay(next.firstDay)}` : "has run out";
  const left = gap - 1 - today;
  const when = ["today", "tomorrow"][left] ?? `in ${left} days`;
  return `runs out ${when}${next ? `, until ${formatDay(next.firstDay)}` : ""}`;
}

/** What an operator should see to. `editions` are in the order in which they begin. */
export function feedNotes(
  editions: DatedEdition[],
  source: FeedSourceRow | undefined,
  today: Day,
): string[] {
  const syncedOn = source?.syncedAt ? japanDay(source.syncedAt.getTime()) : today;
  return [
    periodNote(editions, today),
    source?.problem && `last sync: ${source.problem}`,
    today - syncedOn > LONGEST_SILENCE_DAYS && `not synced since ${formatDay(syncedOn)}`,
    !source?.credit.licence && "no licence recorded: see credit",
  ].filter((note) => typeof note === "string");
}
