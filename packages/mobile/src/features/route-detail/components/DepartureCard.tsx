import { type Instant, type RouteOption, setOffTime, tripStateAt } from "@sorosoro/contract";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card/Card";
import { Emphasis } from "@/components/ui/emphasis/Emphasis";
import { Text } from "@/components/ui/text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { clockTime, dayAndTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { minuteWords } from "@/lib/journey/legWords";
import { expectedDeparture, firstRide, isWalkEstimated, minutesLate } from "@/lib/journey/rides";
import { useSettings } from "@/store/settingsStore";
import { SPACE, type Tone, TONES } from "@/theme/tokens";
import { Countdown } from "./Countdown";

interface Props {
  option: RouteOption;
  now: Instant;
}

/** How long is left to leave; then "Leave now"; then that the bus has gone. */
export function DepartureCard({ option, now }: Props): ReactNode {
  const { t } = useTranslation("routeDetail", { keyPrefix: "countdown" });
  const language = useLanguage();
  const marginMin = useSettings((settings) => settings.marginMin);
  const leaveBy = Date.parse(option.leaveBy);
  const departs = expectedDeparture(option);
  const state = tripStateAt(now, leaveBy, departs);

  if (state === "leaveNow") {
    const isLate = (minutesLate(firstRide(option)) ?? 0) > 0;
    const detail = t(isLate ? "busLate" : "busLeaves", {
      time: clockTime(departs),
      minutes: minuteWords(option.walkToStopMin, language, isWalkEstimated(option)).text,
    });
    return <Verdict tone="tight" headline={t("leaveNow")} detail={detail} />;
  }
  if (state !== "pending") {
    const detail = t("wasDue", { time: dayAndTime(departs, now, language) });
    return <Verdict tone="neutral" headline={t("departed")} detail={detail} />;
  }

  const setOff = setOffTime(leaveBy, marginMin);
  const isTight = now > setOff;
  const { ink, fill } = TONES[isTight ? "tight" : "primary"];
  const time = clockTime(setOff);
  const minutes = minuteWords(marginMin, language).text;
  return (
    <Card fill={fill} style={styles.card}>
      <Text variant="caption" weight="medium" color="secondary">
        {t("leaveBy", { time: dayAndTime(leaveBy, now, language) })}
      </Text>
      <Countdown to={leaveBy} color={ink} />
      <Text>
        {isTight ? (
          t("tight", { minutes })
        ) : (
          <Emphasis sentence={t("setOff", { time, minutes })} strong={time} />
        )}
      </Text>
    </Card>
  );
}

interface VerdictProps {
  tone: Tone;
  headline: string;
  detail: string;
}

function Verdict({ tone, headline, detail }: VerdictProps): ReactNode {
  useAnnouncement(useIsFocused() ? headline : undefined);
  return (
    <Card fill={TONES[tone].fill} style={styles.card}>
      <Text variant="numeral" color={TONES[tone].ink} role="alert">
        {headline}
      </Text>
      <Text>{detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
});
