import { japanClock, nameIn } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge/Badge";
import { Text } from "@/components/ui/text/Text";
import { Touchable } from "@/components/ui/touchable/Touchable";
import { LineChip } from "@/features/results/components/LineChip";
import { TwoScripts } from "@/features/results/components/TwoScripts";
import { headsignWords, joinWords } from "@/features/results/lib/legWords";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { type ShownName, shownName } from "@/lib/shownName";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { fontSizeAt } from "@/theme/typography";
import type { Departure, TimetableHour } from "../lib/timetableGrid";

interface Props {
  hour: TimetableHour;
  /** Where the rider gets off. */
  to: ShownName;
  /** Departures, by index. */
  marks: Partial<Record<"next" | "own" | "selected", number>>;
  onSelect: (index: number) => void;
}

/** One hour's minutes. The line of the one that is tapped shows under them. */
export function HourRow({ hour, to, marks, onSelect }: Props): ReactNode {
  const { t } = useTranslation("stopTimetable");
  const language = useLanguage();
  const { textScale, stacked } = useTheme();
  const styles = useStyles();
  const selected = hour.departures.find(({ index }) => index === marks.selected);
  const hourWidth = fontSizeAt("subheading", textScale) * 1.5 + 2 * SPACE.sm;

  function remarks({ index, goesThere }: Departure, stop: string): Remark[] {
    const all: (Remark | false)[] = [
      index === marks.next && { label: t("next"), tone: "spare" },
      index === marks.own && { label: t("own"), tone: "primary" },
      !goesThere && { label: t("elsewhere", { stop }), tone: "tight" },
    ];
    return all.filter((remark) => remark !== false);
  }

  function spoken(departure: Departure): string {
    const { lineNames, headsignNames } = departure.line;
    const parts = [
      clockTime(departure.time),
      shownName(lineNames, language).spoken,
      headsignWords(headsignNames, language)?.spoken,
      ...remarks(departure, to.spoken).map(({ label }) => label),
    ];
    return joinWords(parts, "phrase", language);
  }

  return (
    <View style={!stacked && styles.row}>
      <View aria-hidden style={[styles.hour, !stacked && { width: hourWidth }]}>
        <Text variant="subheading" color="primary" center={!stacked}>
          {stacked ? clockTime(hour.start) : japanClock(hour.start).hour()}
        </Text>
      </View>
      <View style={[styles.body, !stacked && styles.grow]}>
        <View style={styles.minutes}>
          {hour.departures.map((departure) => {
            const { index, time, goesThere } = departure;
            const minute = japanClock(time).format("mm");
            const ink = goesThere ? "text" : "secondary";
            return (
              <Touchable
                key={index}
                aria-label={spoken(departure)}
                onPress={() => onSelect(index)}
                style={[
                  styles.minute,
                  index === marks.own && styles.own,
                  departure === selected && styles.selected,
                ]}
              >
                <Text
                  weight={goesThere ? "bold" : "regular"}
                  color={departure === selected ? "onPrimary" : ink}
                >
                  {goesThere ? minute : `(${minute})`}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {selected && <DepartureLine departure={selected} remarks={remarks(selected, to.text)} />}
      </View>
    </View>
  );
}

interface Remark {
  label: string;
  tone: Tone;
}

/** For the eye alone: each minute's own label says the same. */
function DepartureLine(props: { departure: Departure; remarks: Remark[] }): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const { time, line } = props.departure;
  const headsign = headsignWords(line.headsignNames, language);
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.flow}>
        <Text weight="bold">{clockTime(time)}</Text>
        <LineChip line={nameIn(line.lineNames, language)} />
        {headsign && <TwoScripts name={headsign} />}
      </View>
      <View style={styles.flow}>
        {props.remarks.map((remark) => (
          <Badge key={remark.label} {...remark} />
        ))}
        <Text variant="caption" color="secondary">
          {nameIn(line.operatorNames, language)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row" },
  hour: { paddingVertical: 14, paddingHorizontal: SPACE.sm, backgroundColor: colors.tint },
  body: { padding: SPACE.xs },
  grow: { flex: 1 },
  minutes: { flexDirection: "row", flexWrap: "wrap" },
  minute: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.card,
  },
  own: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  line: { gap: SPACE.xs, padding: SPACE.sm },
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
}));
