import type { Leg, RouteOption } from "@sorosoro/contract";
import BusFront from "lucide-react-native/icons/bus-front";
import TrainFront from "lucide-react-native/icons/train-front";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRideDetails } from "@/api/useRideDetails";
import { IconLine } from "@/components/journey/IconLine";
import { LineChip } from "@/components/journey/LineChip";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Badge } from "@/components/ui/badge/Badge";
import { Pill } from "@/components/ui/pill/Pill";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { joinWords, rideWords } from "@/lib/journey/legWords";
import { minutesLate } from "@/lib/journey/rides";
import { showStopTimetable } from "@/store/timetableRideStore";
import { SPACE } from "@/theme/tokens";
import { DriverSheet } from "./DriverSheet";
import { RideAlert } from "./RideAlert";
import { RideNotes } from "./RideNotes";
import { RideStops } from "./RideStops";

interface Props {
  option: RouteOption;
  ride: Leg;
  isChange: boolean;
}

export function TimelineRide({ option, ride, isChange }: Props): ReactNode {
  const { t } = useTranslation(["routeDetail", "stopTimetable"]);
  const [showsDriver, setShowsDriver] = useState(false);
  const details = useRideDetails(option);
  const { rideId, stopCount = 0, alerts = [] } = ride;
  const detail = details.data?.find((known) => known.rideId === rideId);

  return (
    <>
      <RideSummary ride={ride} />
      {alerts.map((alert, index) => (
        <RideAlert key={index} alert={alert} />
      ))}
      <RideNotes ride={ride} connection={isChange ? detail : undefined} />
      <View style={styles.actions}>
        {rideId !== undefined && stopCount > 1 && (
          <RideStops
            stops={detail?.stops}
            isLoading={details.isFetching}
            onRetry={() => void details.refetch()}
          />
        )}
        <View style={styles.flow}>
          {rideId !== undefined && (
            <Pill
              label={t("stopTimetable:title")}
              onPress={() => showStopTimetable({ ...ride, rideId })}
            />
          )}
          {ride.mode === "bus" && (
            <Pill label={t("driver.open")} onPress={() => setShowsDriver(true)} />
          )}
        </View>
      </View>
      {showsDriver && <DriverSheet ride={ride} onClose={() => setShowsDriver(false)} />}
    </>
  );
}

function RideSummary({ ride }: { ride: Leg }): ReactNode {
  const { t } = useTranslation("leg");
  const language = useLanguage();
  const { line, headsign, operator, bay, live } = rideWords(ride, language);
  const isTrain = ride.mode === "train";
  const stops =
    ride.stopCount !== undefined && t(isTrain ? "stations" : "stops", { count: ride.stopCount });
  const fare = ride.fareYen !== undefined && t("fare", { yen: ride.fareYen });
  const vehicle = new Set([t(isTrain ? "train" : "bus"), line.spoken]);
  const spoken = [...vehicle, headsign?.spoken, bay, live?.spoken, operator?.spoken, stops, fare];

  return (
    <Spoken as={joinWords(spoken, "phrase", language)} style={styles.summary}>
      <IconLine icon={isTrain ? TrainFront : BusFront} color="text">
        <LineChip line={line.text} />
        {headsign && <TwoScripts name={headsign} />}
      </IconLine>
      <View style={[styles.flow, styles.summary]}>
        {bay !== undefined && <Badge tone="neutral" label={bay} />}
        {live && <Badge tone={minutesLate(ride) === 0 ? "spare" : "tight"} label={live.text} />}
        <Text variant="caption" color="secondary">
          {joinWords([operator?.text, stops, fare], "fact", language)}
        </Text>
      </View>
    </Spoken>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: SPACE.xs },
  // Their touch targets already leave space around them.
  actions: { marginVertical: -SPACE.xs },
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
