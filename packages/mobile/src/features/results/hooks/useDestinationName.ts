import { useEndpointName } from "@/hooks/useEndpointName";
import { useLanguage } from "@/i18n/i18n";
import { isCurrentLocation } from "@/lib/endpoint";
import type { ShownName } from "@/lib/shownName";
import { stationWords } from "../lib/legWords";
import type { Search } from "../lib/search";

/** Where a search's buses go. A station that the app suggested is called a station. */
export function useDestinationName({ destination, onward }: Search): ShownName {
  const language = useLanguage();
  const endpointName = useEndpointName();
  return onward && !isCurrentLocation(destination)
    ? stationWords(destination, language)
    : endpointName(destination);
}
