import type { RouteOption } from "@sorosoro/contract";
import { router } from "expo-router";
import { create } from "zustand";
import type { Answer, Search } from "@/lib/journey/search";

export interface Journey {
  search: Search;
  answer: Answer;
  /** Absent on the map of a search that found no way. */
  option?: RouteOption;
}

/**
 * What the results hand to the screens that they open. Route parameters would put the rider's
 * places in a URL.
 */
export const useJourney = create<{ journey?: Journey; stationSearch?: Search }>(() => ({}));

export function showJourney(screen: "/route" | "/map", journey: Journey): void {
  useJourney.setState({ journey });
  router.navigate(screen);
}

export function showBusesToStation(stationSearch: Search): void {
  useJourney.setState({ stationSearch });
  router.navigate("/to-station");
}
