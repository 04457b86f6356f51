import { useTranslation } from "react-i18next";
import { useLanguage } from "@/i18n/i18n";
import { type Endpoint, isCurrentLocation } from "@/lib/endpoint";
import { type ShownName, shownName } from "@/lib/shownName";
import { useSavedPlaces } from "@/store/savedPlacesStore";

interface EndpointName extends ShownName {
  /** "From Work", "From current location" */
  from: string;
  spokenFrom: string;
}

/** Names the ends of a search as the rider does: by a saved place's label where there is one. */
export function useEndpointName(): (endpoint: Endpoint) => EndpointName {
  const { t } = useTranslation();
  const language = useLanguage();
  const { places } = useSavedPlaces();

  return (endpoint) => {
    if (isCurrentLocation(endpoint)) {
      const text = t("currentLocation");
      const from = t("fromCurrentLocation");
      return { text, spoken: text, from, spokenFrom: from };
    }
    const label = places.find(({ id }) => id === endpoint.id)?.label;
    const name = label
      ? { text: label, spoken: label }
      : shownName(endpoint.names, language, endpoint.name);
    return {
      ...name,
      from: t("fromPlace", { name: name.text }),
      spokenFrom: t("fromPlace", { name: name.spoken }),
    };
  };
}
