import { create } from "zustand";
import { CURRENT_LOCATION, type Endpoint } from "@/lib/endpoint";

export type SearchEnd = "origin" | "destination";

/** The search on the home screen, which the results screen runs. It is never put in a URL. */
export const useSearch = create<Record<SearchEnd, Endpoint | undefined>>(() => ({
  origin: CURRENT_LOCATION,
  destination: undefined,
}));

export function setEndpoint(end: SearchEnd, endpoint: Endpoint | undefined): void {
  useSearch.setState({ [end]: endpoint });
}
