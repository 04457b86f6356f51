import { type EmptyReason, type Instant, setOffTime } from "@sorosoro/contract";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Footprints from "lucide-react-native/icons/footprints";
import Hourglass from "lucide-react-native/icons/hourglass";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Phone from "lucide-react-native/icons/phone";
import RouteOff from "lucide-react-native/icons/route-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { LinkButton } from "@/components/journey/LinkButton";
import { Button } from "@/components/ui/button/Button";
import { Emphasis } from "@/components/ui/emphasis/Emphasis";
import { Notice } from "@/components/ui/notice/Notice";
import { Text } from "@/components/ui/text/Text";
import { clockTime, dayAndTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { wholeWalkWords } from "@/lib/journey/legWords";
import type { Answer, Search } from "@/lib/journey/search";
import { LEAVE_NOW, leaveAt, type SearchTime } from "@/lib/journey/searchTime";
import { openInMapApp } from "@/services/handoff/openInMapApp";
import { useSettings } from "@/store/settingsStore";
import { useTheme } from "@/theme/ThemeProvider";
import { emptyReason, isMissed, nearestBusWords } from "../lib/emptyReason";
import { StationChoices } from "./StationChoices";

const ICONS: Record<EmptyReason, LucideIcon> = {
  no_stops: MapPinOff,
  timetable_expired: CalendarX,
  no_departures: Hourglass,
  booking_required: Phone,
  no_connection: RouteOff,
  short_walk: Footprints,
};

interface Props {
  search: Search;
  answer: Answer;
  now: Instant;
  onSearchAt: (time: SearchTime) => void;
}

/** An empty list: the true reason, and what the rider can do next. */
export function NoBuses({ search, answer, now, onSearchAt }: Props): ReactNode {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const marginMin = useSettings((settings) => settings.marginMin);
  const { stacked } = useTheme();

  const { reason, nextOption, booking, walk, stations = [] } = answer.reply;
  const phone = booking?.phone;
  const why = emptyReason(answer.reply, search.time, now, language);

  return (
    <>
      <Notice
        announce
        icon={ICONS[reason ?? "no_stops"]}
        title={t("empty.title")}
        body={why}
        spoken={why}
      >
        {nextOption && (
          <Text center={!stacked}>
            <Emphasis
              sentence={nearestBusWords(nextOption, search.time, now, language)}
              strong={dayAndTime(nextOption.busDepart, now, language)}
            />
          </Text>
        )}
        {walk && <Text center={!stacked}>{wholeWalkWords(walk, language)}</Text>}
        <LinkButton
          label={t("empty.openMapApp")}
          open={() => openInMapApp(answer.from, search.onward?.point ?? answer.to)}
        />
        {nextOption && isMissed(nextOption, now) && (
          <Button
            variant="secondary"
            label={t("allMissed.searchNow")}
            onPress={() => onSearchAt(LEAVE_NOW)}
          />
        )}
        {nextOption && !isMissed(nextOption, now) && (
          <Button
            variant="secondary"
            label={t("empty.seeBuses", { time: clockTime(nextOption.busDepart) })}
            onPress={() =>
              onSearchAt(leaveAt(setOffTime(Date.parse(nextOption.leaveBy), marginMin)))
            }
          />
        )}
        {phone ? (
          <LinkButton
            variant="secondary"
            icon={Phone}
            label={t("empty.call", { phone })}
            open={() => Linking.openURL(`tel:${phone.normalize("NFKC").replace(/[^\d+]/g, "")}`)}
          />
        ) : null}
      </Notice>
      {stations.length > 0 && !search.onward && (
        <StationChoices stations={stations} search={search} destinationPoint={answer.to} />
      )}
    </>
  );
}
