import type { ReactNode } from "react";
import { GoHome } from "@/components/navigation/GoHome";
import { useJourney } from "@/store/journeyStore";
import { Results } from "./Results";

/** The buses to a station on the way. Going back leads to the other stations. */
export function StationResultsView(): ReactNode {
  const search = useJourney(({ stationSearch }) => stationSearch);
  return search ? <Results {...search} /> : <GoHome />;
}
