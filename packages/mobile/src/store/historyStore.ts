import { dateTimeSchema, formatInstant } from "@sorosoro/contract";
import { z } from "zod";
import { type Endpoint, endpointSchema } from "@/lib/endpoint";
import { soundRecords, storedState } from "./storedState";
import { now } from "./clockStore";

const MAX_RECENT_SEARCHES = 10;

const recentSearchSchema = z.object({
  id: z.string(),
  origin: endpointSchema,
  destination: endpointSchema,
  searchedAt: dateTimeSchema,
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;

/** Newest first. */
export const useHistory = storedState<{ searches: RecentSearch[] }>({
  name: "history",
  version: 1,
  schema: z.object({ searches: soundRecords(recentSearchSchema) }),
  initial: { searches: [] },
});

export function rememberSearch(origin: Endpoint, destination: Endpoint): void {
  const id = JSON.stringify([origin.id, destination.id]);
  const search = { id, origin, destination, searchedAt: formatInstant(now()) };
  useHistory.setState(({ searches }) => ({
    searches: [search, ...searches.filter((old) => old.id !== id)].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function clearHistory(): void {
  useHistory.setState({ searches: [] });
}
