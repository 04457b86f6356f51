import type { Instant } from "@sorosoro/contract";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { clockStore, now } from "@/store/clockStore";

/**
 * The server-corrected time. It moves at each multiple of `everyMs`, so that it turns with the
 * minute, and at once on return to the app or when the clock is corrected.
 */
export function useNow(everyMs: number): Instant {
  const [time, setTime] = useState(now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function schedule(): void {
      timer = setTimeout(tick, everyMs - (now() % everyMs));
    }
    function tick(): void {
      clearTimeout(timer);
      setTime(now());
      schedule();
    }
    schedule();
    const unsubscribe = clockStore.subscribe(tick);
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") tick();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appState.remove();
    };
  }, [everyMs]);

  return time;
}
