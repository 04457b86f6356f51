import type { Place } from "@sorosoro/contract";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlaceRow } from "@/components/place/PlaceRow";
import { ListCard } from "@/components/ui/card/ListCard";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { useEndpointName } from "@/hooks/useEndpointName";
import type { Endpoint } from "@/lib/endpoint";
import { useSavedPlaces } from "@/store/savedPlacesStore";

export interface PlaceActions {
  onPick: (endpoint: Endpoint) => void;
  onSave: (place: Place) => void;
}

interface Props extends PlaceActions {
  places: readonly Place[];
  testID?: string;
}

/** Places to pick from. A long press saves one, and so does its star. */
export function PlaceChoices({ places, testID, onPick, onSave }: Props): ReactNode {
  const { t } = useTranslation("savedPlaces");
  const saved = useSavedPlaces((state) => state.places);
  const nameOf = useEndpointName();
  return (
    <ListCard>
      {places.map((place) => {
        const isSaved = saved.some(({ id }) => id === place.id);
        return (
          <PlaceRow
            key={place.id}
            testID={testID}
            place={place}
            onPress={() => onPick(place)}
            onLongPress={() => onSave(place)}
            actions={
              <IconButton
                icon={Star}
                label={t(isSaved ? "renameNamed" : "saveNamed", { name: nameOf(place).spoken })}
                color={isSaved ? "primary" : "secondary"}
                filled={isSaved}
                disc="none"
                onPress={() => onSave(place)}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}
