import type { Leg, RouteOption } from "@sorosoro/contract";
import BusFront from "lucide-react-native/icons/bus-front";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRideDetails } from "@/api/useRideDetails";
import { IconLine } from "@/components/journey/IconLine";
import { LineChip } from "@/components/journey/LineChip";
import { Badge } from "@/components/ui/badge/Badge";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { joinWords, rideWords } from "@/lib/journey/legWords";
import { minutesLate } from "@/lib/journey/rides";
import { RideActions } from "./RideActions";
import { RideAlert } from "./RideAlert";
import { RideNotes } from "./RideNotes";
import { RideStops } from "./RideStops";

interface Props {
  option: RouteOption;
  ride: Leg;
  isChange: boolean;
}

export function TimelineRide({ option, ride, isChange }: Props): ReactNode {
  const details = useRideDetails(option);
  const { rideId, alerts = [] } = ride;
  const detail = details.data?.find((known) => known.rideId === rideId);

  return (
    <>
      <RideSummary ride={ride} />
      {alerts.map((alert, index) => (
        <RideAlert key={index} alert={alert} />
      ))}
      <RideNotes ride={ride} connection={isChange ? detail : undefined} />
      <RideActions
        ride={ride}
        stops={
          <RideStops
            stops={detail?.stops}
            isLoading={details.isFetching}
            onRetry={() => void details.refetch()}
          />
        }
      />
    </>
  );
}

function RideSummary({ ride }: { ride: Leg }): ReactNode {
  const { t } = useTranslation("leg");
  const language = useLanguage();
  const { line, headsign, operator, live } = rideWords(ride, language);
  const isTrain = ride.mode === "train";
  const stops =
    ride.stopCount !== undefined && t(isTrain ? "stations" : "stops", { count: ride.stopCount });
  const fare = ride.fareYen !== undefined && t("fare", { yen: ride.fareYen });
  const vehicle = new Set([t(isTrain ? "train" : "bus"), line.spoken]);
  const spoken = [...vehicle, headsign?.spoken, live?.spoken, operator?.spoken, stops, fare];

  return (
    <IconLine
      keepsIcon
      icon={isTrain ? TrainFront : BusFront}
      color="text"
      spoken={joinWords(spoken, "phrase", language)}
    >
      <LineChip line={line.text} />
      {headsign && <Text>{headsign.text}</Text>}
      {headsign?.japanese !== undefined && (
        <Text variant="caption" color="secondary" language="ja">
          {headsign.japanese}
        </Text>
      )}
      <Text variant="caption" color="secondary" style={styles.ownLine}>
        {joinWords([stops, fare, operator?.text], "fact", language)}
      </Text>
      {live && <Badge tone={minutesLate(ride) === 0 ? "spare" : "tight"} label={live.text} />}
    </IconLine>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: "100%" },
});
