import { type Instant, type RouteOption, setOffTime } from "@sorosoro/contract";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import BusFront from "lucide-react-native/icons/bus-front";
import Footprints from "lucide-react-native/icons/footprints";
import MapPin from "lucide-react-native/icons/map-pin";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconLine } from "@/components/journey/IconLine";
import { LineChip } from "@/components/journey/LineChip";
import { Badge } from "@/components/ui/badge/Badge";
import { Card } from "@/components/ui/card/Card";
import { Emphasis } from "@/components/ui/emphasis/Emphasis";
import { Icon } from "@/components/ui/icon/Icon";
import { Text } from "@/components/ui/text/Text";
import { clockTime, otherDay } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { durationWords, joinWords, minuteWords, rideWords } from "@/lib/journey/legWords";
import type { JudgedOption } from "@/lib/journey/optionGroups";
import { firstRide, isWalkEstimated, minutesBetween, ridesOf } from "@/lib/journey/rides";
import { useSettings } from "@/store/settingsStore";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, SPACE } from "@/theme/tokens";
import { optionTags } from "../lib/optionTags";
import { spokenOption } from "../lib/spokenOption";

interface Props extends JudgedOption {
  now: Instant;
  /** The option to take, which is outlined. */
  isBest: boolean;
  onOpen: (option: RouteOption) => void;
}

export const OptionRow = memo(function OptionRow({
  now,
  isBest,
  onOpen,
  ...judged
}: Props): ReactNode {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const marginMin = useSettings((settings) => settings.marginMin);
  const { stacked } = useTheme();
  const styles = useStyles();

  const { option, comfort, slackMin } = judged;
  const greyed = comfort !== "recommended";
  const ink = greyed ? "secondary" : "text";
  const { line, headsign, from, bay } = rideWords(firstRide(option), language);
  const walk = minuteWords(option.walkToStopMin, language, isWalkEstimated(option)).text;
  const hasWalk = option.walkToStopMin > 0;
  const walkKey = stacked ? "row.walkWithoutIcon" : "row.walk";
  const sign = joinWords([from.japanese, bay], "fact", language);
  const departs = clockTime(option.busDepart);
  const setOff = clockTime(setOffTime(Date.parse(option.leaveBy), marginMin));
  const verdicts = {
    recommended: { tone: "spare", label: t("row.setOff", { time: setOff }) },
    tight: { tone: "tight", label: t("row.tight", { count: slackMin }) },
    missed: { tone: "danger", label: t("row.missed") },
  } as const;

  return (
    <Card
      fill={greyed ? "muted" : "card"}
      aria-label={spokenOption(judged, marginMin, now, language)}
      onPress={() => onOpen(option)}
      style={[styles.card, isBest && styles.best]}
    >
      <View style={stacked ? styles.stackedTimes : styles.times}>
        <BigTime
          label={t("row.leaveBy")}
          time={option.leaveBy}
          now={now}
          color={greyed ? ink : "primary"}
        >
          {!stacked && <Icon icon={ArrowRight} size={16} color="secondary" />}
        </BigTime>
        <View style={styles.arrive}>
          <BigTime label={t("row.arrive")} time={option.arrive} now={now} color={ink} />
        </View>
        <View style={[styles.wraps, !stacked && styles.verdict]}>
          <Badge {...verdicts[comfort]} />
        </View>
      </View>
      <IconLine icon={hasWalk ? Footprints : MapPin} color={ink}>
        <Text color={ink}>
          <Emphasis
            sentence={t(hasWalk ? walkKey : "row.noWalk", { minutes: walk, stop: from.text })}
            strong={walk}
          />
        </Text>
        {sign !== "" && (
          <Text variant="caption" color="secondary">
            {sign}
          </Text>
        )}
      </IconLine>
      <IconLine keepsIcon icon={BusFront} color={ink}>
        <LineChip line={line.text} greyed={greyed} />
        <Text color={ink}>
          <Emphasis sentence={t("row.departs", { time: departs })} strong={departs} />
        </Text>
        {headsign && <Text color={ink}>{headsign.text}</Text>}
      </IconLine>
      <Particulars option={option} />
    </Card>
  );
});

interface BigTimeProps {
  label: string;
  time: string;
  now: Instant;
  color: ColorName;
  /** Follows the numerals on their line. */
  children?: ReactNode;
}

function BigTime({ label, time, now, color, children }: BigTimeProps): ReactNode {
  const styles = useStyles();
  const day = otherDay(time, now, useLanguage());
  return (
    <View style={styles.wraps}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={styles.numerals}>
        <Text variant="numeral" color={color}>
          {clockTime(time)}
        </Text>
        {children}
      </View>
      {day !== undefined && (
        <Text variant="caption" weight="bold" color={color}>
          {day}
        </Text>
      )}
    </View>
  );
}

/** The whole way: its length, changes and fare, and whatever is unusual. */
function Particulars({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation(["results", "leg"]);
  const language = useLanguage();
  const styles = useStyles();

  const changes = ridesOf(option).length - 1;
  const tags = optionTags(option, language);
  const facts = joinWords(
    [
      durationWords(minutesBetween(option.leaveBy, option.arrive), language),
      changes > 0 ? t("row.changes", { count: changes }) : t("row.direct"),
      option.fareYen !== undefined && t("leg:fare", { yen: option.fareYen }),
    ],
    "fact",
    language,
  );

  return (
    <View style={styles.particulars}>
      {option.hasTrain && <Badge label={t("row.train")} />}
      <Text variant="caption" weight="medium" color="secondary">
        {facts}
      </Text>
      {tags.map(({ text, tone }) => (
        <Badge key={text} label={text} tone={tone} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 6,
    paddingVertical: SPACE.md,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: "transparent",
  },
  best: { borderColor: colors.primary },
  times: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, rowGap: SPACE.xs },
  numerals: { flexDirection: "row", alignItems: "center", gap: 6 },
  verdict: { alignSelf: "center" },
  stackedTimes: { alignItems: "flex-start", gap: SPACE.xs },
  wraps: { maxWidth: "100%" },
  arrive: { flexGrow: 1, maxWidth: "100%" },
  particulars: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
}));
