import type { Instant } from "@sorosoro/contract";
import type { Edition, LoadedEdition } from "../feeds/edition";
import {
  type EditionNews,
  editionNews,
  type FreshTrips,
  freshTrips,
  MAX_AGE_MS,
} from "./editionNews";
import type { LiveMessage } from "./liveMessage";
import { type LiveTimes, NO_LIVE_TIMES } from "./liveTimes";

interface Match extends FreshTrips {
  loaded: LoadedEdition;
  messages: LiveMessage[];
  news: EditionNews;
}

export interface HeldLiveTimes {
  current(): LiveTimes;
  /** To be called when what `messagesOf` gives has changed. */
  refresh(): void;
}

/** Redoes no more of the previous match than has changed. */
function matchAt(
  now: Instant,
  loaded: LoadedEdition,
  messages: LiveMessage[],
  previous?: Match,
): Match {
  const isSameNews =
    previous?.loaded === loaded &&
    previous.messages.length === messages.length &&
    previous.messages.every((message, index) => message === messages[index]);
  if (isSameNews && now <= previous.freshUntil) return previous;
  const news = isSameNews ? previous.news : editionNews(loaded, messages);
  return { loaded, messages, news, ...freshTrips(news, now) };
}

function liveTimesOf(matches: ReadonlyMap<Edition, Match>): LiveTimes {
  if (matches.size === 0) return NO_LIVE_TIMES;
  return {
    trips: new Map([...matches.values()].flatMap(({ trips }) => [...trips])),
    alertsFor: (ride) => matches.get(ride.edition)?.news.alertsFor(ride) ?? [],
  };
}

/** Keeps the live times in step with the editions, the messages and the clock. */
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
      const match = matchAt(time, loaded, messages, previous.get(loaded.edition));
      matches.set(loaded.edition, match);
      const lapses = messages.map(({ createdAt }) => createdAt + MAX_AGE_MS);
      freshUntil = Math.min(freshUntil, match.freshUntil, ...lapses);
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
