import { type Instant, MINUTE_MS } from "@sorosoro/contract";
import { useEffect, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { now } from "@/store/clockStore";

/**
 * The time, moving once a minute and at each of `turns`, earliest first. A screen thus changes on
 * the very second of a live departure without being redrawn every second.
 */
export function useNowAtTurns(turns: readonly Instant[]): Instant {
  const minute = useNow(MINUTE_MS);
  const [latest, setLatest] = useState({ minute, turn: minute });
  const time = latest.minute === minute ? latest.turn : minute;
  const turn = turns.find((instant) => instant > time && instant < minute + MINUTE_MS);

  useEffect(() => {
    if (turn === undefined) return undefined;
    const timer = setTimeout(() => setLatest({ minute, turn }), turn - now());
    return () => clearTimeout(timer);
  }, [minute, turn]);

  return time;
}
