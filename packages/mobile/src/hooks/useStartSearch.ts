import { router } from "expo-router";
import { type Endpoint, isCurrentLocation } from "@/lib/endpoint";
import { rememberSearch } from "@/store/historyStore";
import { type SearchEnd, setEndpoint, useSearch } from "@/store/searchStore";
import { useLocationAccess } from "./useLocationAccess";

function askFor(end: SearchEnd): void {
  setEndpoint(end, undefined);
  router.navigate({ pathname: "/place-search", params: { end, next: "results" } });
}

/** Opens a search's results, by way of the place search if one of its ends can't be had. */
export function useStartSearch(): (origin: Endpoint, destination: Endpoint) => void {
  const location = useLocationAccess();

  return async (origin, destination) => {
    useSearch.setState({ origin, destination });
    if ([origin, destination].some(isCurrentLocation) && !(await location.request())) {
      return askFor(isCurrentLocation(origin) ? "origin" : "destination");
    }
    rememberSearch(origin, destination);
    router.navigate("/results");
  };
}
