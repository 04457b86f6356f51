import { japanClock, nameIn } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LineChip } from "@/components/journey/LineChip";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Badge } from "@/components/ui/badge/Badge";
import { Text } from "@/components/ui/text/Text";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { headsignWords } from "@/lib/journey/legWords";
import type { ShownName } from "@/lib/shownName";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";
import { fontSizeAt } from "@/theme/typography";
import { departureRemarks, type MarkedDeparture } from "../lib/departureWords";
import type { Departure, TimetableHour } from "../lib/timetableGrid";
import { MinuteButton } from "./MinuteButton";

/** Room for two bold digits, in ems. */
const HOUR_EM = 1.5;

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
  const language = useLanguage();
  const { textScale, stacked } = useTheme();
  const styles = useStyles();
  const selected = hour.departures.find(({ index }) => index === marks.selected);
  const width = fontSizeAt("subheading", textScale) * HOUR_EM + 2 * SPACE.sm;

  function marked(departure: Departure, stop: string): MarkedDeparture {
    const { index } = departure;
    return { departure, stop, isNext: index === marks.next, isOwn: index === marks.own };
  }

  return (
    <View style={!stacked && styles.row}>
      <View aria-hidden style={[styles.hour, !stacked && { width }]}>
        <Text variant="subheading" color="primary" center={!stacked}>
          {stacked ? clockTime(hour.start) : japanClock(hour.start).hour()}
        </Text>
      </View>
      <View style={[styles.body, !stacked && styles.grow]}>
        <View style={styles.minutes}>
          {hour.departures.map((departure) => (
            <MinuteButton
              key={departure.index}
              {...marked(departure, to.spoken)}
              isSelected={departure === selected}
              language={language}
              onSelect={onSelect}
            />
          ))}
        </View>
        {selected && <DepartureLine {...marked(selected, to.text)} />}
      </View>
    </View>
  );
}

/** For the eye alone: each minute's own label says the same. */
function DepartureLine(marked: MarkedDeparture): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const { time, line } = marked.departure;
  const headsign = headsignWords(line.headsignNames, language);
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.flow}>
        <Text weight="bold">{clockTime(time)}</Text>
        <LineChip line={nameIn(line.lineNames, language)} />
        {headsign && <TwoScripts name={headsign} />}
      </View>
      <View style={styles.flow}>
        {departureRemarks(marked, language).map((remark) => (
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
  line: { gap: SPACE.xs, padding: SPACE.sm },
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
}));
