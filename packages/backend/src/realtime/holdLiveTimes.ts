import type { Instant } from "@sorosoro/contract";
import type { Edition, LoadedEdition } from "../feeds/edition";
import { type EditionNews, editionNews, MAX_AGE_MS } from "./editionNews";
import type { LiveMessage } from "./liveMessage";
import { type LiveTimes, NO_LIVE_TIMES } from "./liveTimes";

interface Match {
  loaded: LoadedEdition;
  messages: LiveMessage[];
  news: EditionNews;
}

export interface HeldLiveTimes {
  current(): LiveTimes;
  /** To be called when what `messagesOf` gives has changed. */
  refresh(): void;
}

function stillHolds(match: Match, loaded: LoadedEdition, messages: LiveMessage[]): boolean {
  return (
    match.loaded === loaded &&
    match.messages.length === messages.length &&
    match.messages.every((message, index) => message === messages[index])
  );
}

function liveTimesOf(matches: ReadonlyMap<Edition, Match>): LiveTimes {
  if (matches.size === 0) return NO_LIVE_TIMES;
  return {
    trips: new Map([...matches.values()].flatMap(({ news }) => [...news.trips])),
    alertsFor: (ride) => matches.get(ride.edition)?.news.alertsFor(ride) ?? [],
  };
}

/** Matches an edition again only when it, its messages or their freshness have changed. */
export function holdLiveTimes(
  editions: () => readonly LoadedEdition[],
  messagesOf: (feedId: string) => LiveMessage[],
  now: () => Instant,
): HeldLiveTimes {
  let matchedEditions: readonly LoadedEdition[] = [];
  let matches = new Map<Edition, Match>();
  let liveTimes = NO_LIVE_TIMES;
  let freshUntil = Infinity;

  function refresh(): void {
    const time = now();
    const previous = matches;
    matchedEditions = editions();
    matches = new Map();
    freshUntil = Infinity;
    for (const loaded of matchedEditions) {
      // The addresses may hang on one feed while its twin's edition is the one in use.
      const messages = [...new Set(loaded.sameTimetable.flatMap(messagesOf))].filter(
        ({ createdAt }) => time - createdAt <= MAX_AGE_MS,
      );
      if (messages.length === 0) continue;
      const held = previous.get(loaded.edition);
      const holds = held && stillHolds(held, loaded, messages) && time <= held.news.freshUntil;
      const news = holds ? held.news : editionNews(loaded, messages, time);
      matches.set(loaded.edition, { loaded, messages, news });
      freshUntil = Math.min(freshUntil, news.freshUntil);
    }
    liveTimes = liveTimesOf(matches);
  }

  return {
    refresh,
    current() {
      if (editions() !== matchedEditions || now() > freshUntil) refresh();
      return liveTimes;
    },
  };
}
