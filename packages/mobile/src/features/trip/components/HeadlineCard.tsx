import type { LucideIcon } from "lucide-react-native";
import Bus from "lucide-react-native/icons/bus";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Footprints from "lucide-react-native/icons/footprints";
import MapPin from "lucide-react-native/icons/map-pin";
import Timer from "lucide-react-native/icons/timer";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge/Badge";
import { Card } from "@/components/ui/card/Card";
import { Icon } from "@/components/ui/icon/Icon";
import { Text } from "@/components/ui/text/Text";
import { disruptionWords } from "@/lib/journey/disruptionWords";
import { joinWords } from "@/lib/journey/legWords";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, SPACE, TONES } from "@/theme/tokens";
import type { ActiveTrip } from "../lib/activeTrip";
import { tripHeadline, type TripPhase, tripPhase } from "../lib/tripHeadline";

const LOOKS: Record<TripPhase, { icon: LucideIcon; ink: ColorName; fill: ColorName }> = {
  wait: { icon: Timer, ink: "onPrimary", fill: "primary" },
  setOff: { icon: Footprints, ink: "onPrimary", fill: "spare" },
  leaveNow: { icon: Footprints, ink: "onPrimary", fill: "tight" },
  departed: { icon: Bus, ...TONES.primary },
  underWay: { icon: MapPin, ...TONES.primary },
  disrupted: { icon: TriangleAlert, ink: "onPrimary", fill: "danger" },
};

interface Props {
  trip: ActiveTrip;
  /** Makes it a button, which also flags any trouble further along the trip. */
  onOpen?: () => void;
}

export function HeadlineCard({ trip, onOpen }: Props): ReactNode {
  const { t } = useTranslation("trip");
  const { stacked } = useTheme();
  const phase = tripPhase(trip);
  const { icon, ink, fill } = LOOKS[phase];
  const { title, details } = tripHeadline(trip);
  const spoken = tripHeadline(trip, "spoken");
  const trouble = onOpen && phase !== "disrupted" ? trip.disruption : undefined;
  const spokenTrouble = trouble && disruptionWords(trouble, trip.language, "spoken").title;

  return (
    <Card
      accessible
      testID={onOpen && "trip-banner"}
      role={onOpen ? "button" : "group"}
      aria-label={joinWords(
        [spoken.title, spokenTrouble, ...spoken.details],
        "sentence",
        trip.language,
      )}
      accessibilityHint={onOpen && t("open")}
      fill={fill}
      onPress={onOpen}
      style={styles.card}
    >
      {!stacked && <Icon icon={icon} size={26} color={ink} />}
      <View style={styles.words}>
        <Text variant="heading" color={ink}>
          {title}
        </Text>
        <View style={styles.details}>
          {details.map((detail, index) => (
            <Text key={index} variant="caption" weight="medium" color={ink}>
              {detail}
            </Text>
          ))}
        </View>
        {trouble && (
          <View style={styles.trouble}>
            <Badge
              tone="tight"
              icon={stacked ? undefined : TriangleAlert}
              label={disruptionWords(trouble, trip.language).title}
            />
          </View>
        )}
      </View>
      {onOpen && !stacked && <Icon icon={ChevronRight} color={ink} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  words: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  trouble: { alignItems: "flex-start", marginTop: SPACE.sm },
});
