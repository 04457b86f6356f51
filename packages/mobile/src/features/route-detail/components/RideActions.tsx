import type { Leg } from "@sorosoro/contract";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon/Icon";
import { Text } from "@/components/ui/text/Text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable/Touchable";
import { showStopTimetable } from "@/store/timetableRideStore";
import { SPACE } from "@/theme/tokens";
import { DriverSheet } from "./DriverSheet";

interface Props {
  ride: Leg;
  /** The stops on the way, shown on request. */
  stops: ReactNode;
}

export function RideActions({ ride, stops }: Props): ReactNode {
  const { t } = useTranslation(["routeDetail", "stopTimetable"]);
  const [showsStops, setShowsStops] = useState(false);
  const [showsDriver, setShowsDriver] = useState(false);
  const { rideId, stopCount = 0 } = ride;

  return (
    <>
      <View style={styles.actions}>
        {rideId !== undefined && stopCount > 1 && (
          <Action
            label={t("stops")}
            hint={showsStops ? ChevronUp : ChevronDown}
            aria-expanded={showsStops}
            onPress={() => setShowsStops(!showsStops)}
          />
        )}
        {rideId !== undefined && (
          <Action
            label={t("stopTimetable:title")}
            onPress={() => showStopTimetable({ ...ride, rideId })}
          />
        )}
        {ride.mode === "bus" && (
          <Action label={t("driver.open")} onPress={() => setShowsDriver(true)} />
        )}
      </View>
      {showsStops && stops}
      {showsDriver && <DriverSheet ride={ride} onClose={() => setShowsDriver(false)} />}
    </>
  );
}

interface ActionProps extends TouchableProps {
  label: string;
  hint?: LucideIcon;
}

function Action({ label, hint, ...props }: ActionProps): ReactNode {
  return (
    <Touchable {...props} style={styles.action}>
      <Text variant="caption" weight="bold" color="primary">
        {label}
      </Text>
      {hint && <Icon icon={hint} size={14} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Their touch targets already leave space above and below.
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, marginVertical: -SPACE.sm },
  action: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingVertical: SPACE.md,
  },
});
