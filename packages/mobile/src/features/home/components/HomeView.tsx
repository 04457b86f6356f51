import type { Place } from "@sorosoro/contract";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import Signpost from "lucide-react-native/icons/signpost";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Notice } from "@/components/ui/notice/Notice";
import { Screen } from "@/components/ui/screen/Screen";
import { TripBanner } from "@/features/trip/components/TripBanner";
import { useLocationAccess } from "@/hooks/useLocationAccess";
import { useStartSearch } from "@/hooks/useStartSearch";
import { CURRENT_LOCATION, isCurrentLocation } from "@/lib/endpoint";
import { useHistory } from "@/store/historyStore";
import { useSavedPlaces } from "@/store/savedPlacesStore";
import { useSearch } from "@/store/searchStore";
import { RecentSearches } from "./RecentSearches";
import { SavedPlaceChips } from "./SavedPlaceChips";
import { SearchCard } from "./SearchCard";

export function HomeView(): ReactNode {
  const { t } = useTranslation(["home", "common", "savedPlaces", "settings"]);
  const { places } = useSavedPlaces();
  const { searches } = useHistory();
  const search = useSearch();
  const { access } = useLocationAccess();
  const startSearch = useStartSearch();

  const canLocate = access !== "denied" && access !== "off";
  const origin = isCurrentLocation(search.origin) && !canLocate ? undefined : search.origin;

  function goTo(place: Place): void {
    // The form may still hold this morning's search from Home when the rider taps Home tonight.
    startSearch(!origin || origin.id === place.id ? CURRENT_LOCATION : origin, place);
  }

  return (
    <Screen
      home
      title={t("common:appName")}
      actions={
        <>
          <IconButton
            icon={Star}
            label={t("savedPlaces:title")}
            onPress={() => router.navigate("/saved-places")}
          />
          <IconButton
            icon={Settings}
            label={t("settings:title")}
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      <TripBanner />
      <SearchCard origin={origin} destination={search.destination} onSearch={startSearch} />
      {places.length > 0 && <SavedPlaceChips places={places} onPick={goTo} />}
      {searches.length > 0 && <RecentSearches searches={searches} onPick={startSearch} />}
      {places.length + searches.length === 0 && !search.destination && (
        <Notice icon={Signpost} title={t("empty.title")} body={t("empty.hint")} />
      )}
    </Screen>
  );
}
