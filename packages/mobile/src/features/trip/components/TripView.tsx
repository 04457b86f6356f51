import { router } from "expo-router";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TimesFootnote } from "@/components/journey/TimesFootnote";
import { GoHome } from "@/components/navigation/GoHome";
import { JapanTimeNote } from "@/components/time/JapanTimeNote";
import { Button } from "@/components/ui/button/Button";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Note } from "@/components/ui/note/Note";
import { Screen } from "@/components/ui/screen/Screen";
import { ContinueButton } from "@/features/route-detail/components/ContinueButton";
import { Timeline } from "@/features/route-detail/components/Timeline";
import { useDoorName } from "@/hooks/useDoorName";
import { useLanguage } from "@/i18n/i18n";
import { isCurrentLocation } from "@/lib/endpoint";
import { joinWords } from "@/lib/journey/legWords";
import { now } from "@/store/clockStore";
import { useTripMap } from "../hooks/useTripMap";
import type { TrackedTrip } from "../lib/trackedTrip";
import { endTrip, useTracking } from "../store/tripStore";
import { TripStatus } from "./TripStatus";

/** A trip is deleted at its arrival time, but stays on an open screen: the bus may be running late. */
export function TripView(): ReactNode {
  const { trip } = useTracking();
  const [openedAt] = useState(now);
  const [shown, setShown] = useState<TrackedTrip>();
  if (trip && trip !== shown && Date.parse(trip.option.arrive) > openedAt) setShown(trip);
  return shown ? <TripDetail trip={shown} isTracked={trip !== null} /> : <GoHome />;
}

function leave(): void {
  endTrip();
  router.dismissTo("/");
}

function TripDetail({ trip, isTracked }: { trip: TrackedTrip; isTracked: boolean }): ReactNode {
  const { t } = useTranslation(["trip", "common", "leg", "map"]);
  const language = useLanguage();
  const { option, origin, destination, onward } = trip;
  const title = useDoorName(destination);
  const map = useTripMap(trip);
  const summary = [
    t("title"),
    option.fareYen !== undefined && t("leg:fare", { yen: option.fareYen }),
  ];

  return (
    <Screen
      title={title.text}
      spokenTitle={title.spoken}
      eyebrow={joinWords(summary, "fact", language)}
      actions={
        <IconButton
          icon={MapIcon}
          label={t("map:title")}
          disabled={map.isLocating}
          onPress={map.open}
        />
      }
      footer={<Button variant="secondary" label={t(isTracked ? "stop" : "done")} onPress={leave} />}
    >
      {map.problem && (
        <Note
          announce
          tone="tight"
          icon={LocateOff}
          text={t(`common:location.${map.problem}.title`)}
        />
      )}
      <TripStatus tracked={trip} />
      <JapanTimeNote />
      <Timeline option={option} origin={origin} destination={destination} />
      <TimesFootnote options={[option]} />
      {onward && !isCurrentLocation(destination) && (
        <ContinueButton station={destination} destination={onward.point} />
      )}
    </Screen>
  );
}
