import { useLanguage } from "@/i18n/i18n";
import type { Endpoint } from "@/lib/endpoint";
import { stationWords } from "@/lib/journey/legWords";
import type { ShownName } from "@/lib/shownName";
import { useSavedPlaces } from "@/store/savedPlacesStore";
import { useEndpointName } from "./useEndpointName";

/** One end of a journey. A station is called one, since the stop beside it often has its name. */
export function useDoorName(endpoint: Endpoint): ShownName {
  const language = useLanguage();
  const name = useEndpointName()(endpoint);
  const hasLabel = useSavedPlaces(({ places }) => places.some(({ id }) => id === endpoint.id));
  return endpoint.kind === "station" && !hasLabel ? stationWords(endpoint, language) : name;
}
