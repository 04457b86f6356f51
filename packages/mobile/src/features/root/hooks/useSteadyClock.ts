import { useEffect } from "react";
import { AppState } from "react-native";
import { clockStore } from "@/store/clockStore";

/** The system's own time-keeping moves the clock by less than this. */
const SET_BACK_MS = 2000;

/** What the phone's clock says of the moment when the steady one started. */
function clockOrigin(): number {
  return Date.now() - performance.now();
}

/**
 * Makes up for a phone's clock that was put back while the rider was out of the app, which would
 * promise them time that they don't have. One that was put forward looks like sleep, during which
 * the steady clock stops, so that is left to the server's next reply.
 */
export function useSteadyClock(): void {
  useEffect(() => {
    let origin = clockOrigin();
    // A correction from the server has every earlier change in it.
    const unsubscribe = clockStore.subscribe(() => (origin = clockOrigin()));
    const appState = AppState.addEventListener("change", () => {
      const setBackMs = Math.round(origin - clockOrigin());
      origin = clockOrigin();
      if (setBackMs < SET_BACK_MS) return;
      clockStore.setState(({ offsetMs }) => ({ offsetMs: offsetMs + setBackMs }));
    });
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, []);
}
