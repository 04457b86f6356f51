import { type RouteOption, setOffTime } from "@sorosoro/contract";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import Locate from "lucide-react-native/icons/locate";
import MapIcon from "lucide-react-native/icons/map";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { outdateSearches } from "@/api/useRouteSearch";
import { DisruptionNotice } from "@/components/journey/DisruptionNotice";
import { StaleLiveNote } from "@/components/journey/StaleLiveNote";
import { TimesFootnote } from "@/components/journey/TimesFootnote";
import { GoHome } from "@/components/navigation/GoHome";
import { JapanTimeNote } from "@/components/time/JapanTimeNote";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Note } from "@/components/ui/note/Note";
import { Screen } from "@/components/ui/screen/Screen";
import { Section } from "@/components/ui/section/Section";
import { TrackButton } from "@/features/trip/components/TrackButton";
import { useDoorName } from "@/hooks/useDoorName";
import { useIsCrowded } from "@/hooks/useIsCrowded";
import { dayAndTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { isCurrentLocation } from "@/lib/endpoint";
import { disruptionOf, isLost } from "@/lib/journey/disruption";
import { joinWords } from "@/lib/journey/legWords";
import { expectedDeparture } from "@/lib/journey/rides";
import { type Journey, showJourney, useJourney } from "@/store/journeyStore";
import { useSettings } from "@/store/settingsStore";
import { useTheme } from "@/theme/ThemeProvider";
import { useLiveOption } from "../hooks/useLiveOption";
import { useNowAtTurns } from "../hooks/useNowAtTurns";
import { ContinueButton } from "./ContinueButton";
import { DepartureCard } from "./DepartureCard";
import { NextBus } from "./NextBus";
import { Timeline } from "./Timeline";

export function RouteDetailView(): ReactNode {
  const journey = useJourney((state) => state.journey);
  if (!journey?.option) return <GoHome />;
  return <RouteDetail key={journey.option.id} {...journey} option={journey.option} />;
}

function RouteDetail(journey: Journey & { option: RouteOption }): ReactNode {
  const { t } = useTranslation(["routeDetail", "common", "leg", "map"]);
  const language = useLanguage();
  const { stacked } = useTheme();
  const isCrowded = useIsCrowded();
  const queryClient = useQueryClient();
  const { marginMin, walkSpeedMpm } = useSettings();
  const { origin, destination, onward } = journey.search;
  const title = useDoorName(destination);

  const { option, statuses, checkedAt = journey.answer.searchedAt } = useLiveOption(journey.option);
  const leaveBy = Date.parse(option.leaveBy);
  const departs = expectedDeparture(option);
  const now = useNowAtTurns([setOffTime(leaveBy, marginMin), leaveBy, departs]);
  const disruption = disruptionOf(option, statuses, walkSpeedMpm, now);
  const canBeTaken = now < departs && !isLost(disruption?.kind);

  function searchAgain(): void {
    outdateSearches(queryClient);
    router.back();
  }

  const timeline = <Timeline option={option} origin={origin} destination={destination} />;
  const trackButton = canBeTaken && (
    <TrackButton {...journey.search} option={option} checkedAt={checkedAt} />
  );
  const summary = [
    t("arrive", { time: dayAndTime(option.arrive, now, language) }),
    option.fareYen !== undefined && t("leg:fare", { yen: option.fareYen }),
  ];
  return (
    <Screen
      title={title.text}
      spokenTitle={title.spoken}
      eyebrow={joinWords(summary, "fact", language)}
      titleLast={isCrowded}
      actions={
        <IconButton
          icon={MapIcon}
          label={t("map:title")}
          onPress={() => showJourney("/map", journey)}
        />
      }
      footer={!stacked && trackButton}
    >
      {disruption && (
        <DisruptionNotice announce disruption={disruption} onSearchAgain={searchAgain} />
      )}
      {!isLost(disruption?.kind) && <DepartureCard option={option} now={now} />}
      {/* A footer scrolls at large text, which would put this many screens down. */}
      {stacked && trackButton}
      {!canBeTaken && <NextBus after={journey.search} now={now} />}
      {canBeTaken && option.isLast && <Note icon={Moon} tone="tight" text={t("isLast")} />}
      {journey.answer.isApproximate && (
        <Note icon={Locate} tone="tight" text={t("common:location.approximate")} />
      )}
      <StaleLiveNote option={option} checkedAt={checkedAt} now={now} />
      <JapanTimeNote />
      {canBeTaken ? timeline : <Section title={t("chosenRoute")}>{timeline}</Section>}
      <TimesFootnote options={[option]} />
      {onward && !isCurrentLocation(destination) && (
        <ContinueButton station={destination} destination={onward.point} />
      )}
    </Screen>
  );
}
