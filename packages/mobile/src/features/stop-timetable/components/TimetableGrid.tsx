import { japanDay, type Leg, MINUTE_MS } from "@sorosoro/contract";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card/Card";
import { Text } from "@/components/ui/text/Text";
import { useNow } from "@/hooks/useNow";
import { useLanguage } from "@/i18n/i18n";
import { rideWords } from "@/lib/journey/legWords";
import { themedStyles } from "@/theme/themedStyles";
import { SPACE } from "@/theme/tokens";
import { type Departure, nextDeparture, ownDeparture, timetableHours } from "../lib/timetableGrid";
import { HourRow } from "./HourRow";

/** A sliver of the hour before shows that there is more above. */
const PEEK = SPACE.xl;

interface Props {
  ride: Leg;
  departures: readonly Departure[];
  /** Told how far down the screen the hour of the next bus is, once that is known. */
  onOpenAt: (y: number) => void;
}

/** Hours down the side and minutes across, as on the pole. */
export function TimetableGrid({ ride, departures, onOpenAt }: Props): ReactNode {
  const { t } = useTranslation("stopTimetable");
  const styles = useStyles();
  const { to } = rideWords(ride, useLanguage());

  const next = nextDeparture(departures, useNow(MINUTE_MS))?.index;
  const scheduled = Date.parse(ride.live?.scheduledDepart ?? ride.depart);
  const own = ownDeparture(departures, scheduled, ride.lineNames?.ja)?.index;
  const [selected, setSelected] = useState(next ?? own);

  const [gridTop, setGridTop] = useState(0);
  const [hourTop, setHourTop] = useState<number>();
  const openAt = useEffectEvent(onOpenAt);
  useEffect(() => {
    if (hourTop) openAt(gridTop + hourTop - PEEK);
  }, [gridTop, hourTop]);

  return (
    <Card style={styles.grid} onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.y)}>
      {timetableHours(departures).map((hour, row) => (
        <View
          key={hour.start}
          style={row > 0 && styles.ruled}
          onLayout={({ nativeEvent: { layout } }) => {
            const isSelected = hour.departures.some(({ index }) => index === selected);
            if (isSelected) setHourTop((top) => top ?? layout.y);
          }}
        >
          {row > 0 && japanDay(hour.start) > japanDay(hour.start - 1) && (
            <Text variant="caption" weight="bold" color="secondary" style={styles.midnight}>
              {t("afterMidnight")}
            </Text>
          )}
          <HourRow hour={hour} to={to} marks={{ next, own, selected }} onSelect={setSelected} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { padding: 0, overflow: "hidden" },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  midnight: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.muted,
  },
}));
