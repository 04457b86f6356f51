import { parseDay, startOfDay } from "@sorosoro/contract";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Unanswered } from "@/components/journey/Unanswered";
import { GoHome } from "@/components/navigation/GoHome";
import { JapanTimeNote } from "@/components/time/JapanTimeNote";
import { Note } from "@/components/ui/note/Note";
import { Screen } from "@/components/ui/screen/Screen";
import { SwitchRow } from "@/components/ui/switch-row/SwitchRow";
import { Text } from "@/components/ui/text/Text";
import { calendarDate } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords, rideWords } from "@/lib/journey/legWords";
import { type KnownRide, useTimetableRide } from "@/store/timetableRideStore";
import { useStopTimetable } from "../api/useStopTimetable";
import { departuresOf } from "../lib/timetableGrid";
import { TimetableGrid } from "./TimetableGrid";

export function StopTimetableView(): ReactNode {
  const { ride } = useTimetableRide();
  return ride ? <StopTimetable ride={ride} /> : <GoHome />;
}

function StopTimetable({ ride }: { ride: KnownRide }): ReactNode {
  const { t } = useTranslation(["stopTimetable", "leg", "results"]);
  const language = useLanguage();
  const scroller = useRef<ScrollView>(null);
  const [onlyMyWay, setOnlyMyWay] = useState(true);
  const { data: timetable, error, refetch } = useStopTimetable({ rideId: ride.rideId });

  const { from, to, bay } = rideWords(ride, language);
  const departures = timetable ? departuresOf(timetable) : [];
  const myWay = departures.filter(({ goesThere }) => goesThere);
  const date = timetable && calendarDate(startOfDay(parseDay(timetable.date)), language);

  return (
    <Screen
      scrollRef={scroller}
      title={from.text}
      spokenTitle={from.spoken}
      eyebrow={joinWords([t("title"), date, bay], "fact", language)}
      pinned={
        <>
          {timetable?.holidayUnconfirmed && (
            <Note icon={CalendarDays} tone="tight" text={t("leg:holidayUnconfirmed")} />
          )}
          {myWay.length < departures.length && (
            <SwitchRow
              label={t("onlyMyWay", { stop: to.text })}
              value={onlyMyWay}
              onChange={setOnlyMyWay}
            />
          )}
        </>
      }
    >
      {timetable ? (
        <>
          <JapanTimeNote />
          <TimetableGrid
            key={String(onlyMyWay)}
            ride={ride}
            departures={onlyMyWay ? myWay : departures}
            onOpenAt={(y) => scroller.current?.scrollTo({ y, animated: false })}
          />
          <Text variant="caption" color="secondary" center>
            {joinWords([t("results:scheduled"), from.japanese], "fact", language)}
          </Text>
        </>
      ) : (
        <Unanswered
          error={error}
          words={{ waiting: t("loading"), failed: t("failed") }}
          onRetry={() => void refetch()}
        />
      )}
    </Screen>
  );
}
