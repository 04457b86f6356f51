import { create } from "zustand";
import { CURRENT_LOCATION, type Endpoint } from "@/lib/endpoint";

export type SearchEnd = "origin" | "destination";

/** The search on the home screen, which the results screen runs. It is never put in a URL. */
export const useSearch = create<Record<SearchEnd, Endpoint | undefined>>(() => ({
  origin: CURRENT_LOCATION,
  destination: undefined,
}));

/** Choosing the place that the other end holds swaps the two, so a search never goes nowhere. */
export function setEndpoint(end: SearchEnd, endpoint: Endpoint | undefined): void {
  const other = end === "origin" ? "destination" : "origin";
  useSearch.setState((search) => ({
    [end]: endpoint,
    [other]: endpoint && endpoint.id === search[other]?.id ? search[end] : search[other],
  }));
}

export function resetSearch(): void {
  useSearch.setState(useSearch.getInitialState());
}
