import type { Instant } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { useNow } from "@/hooks/useNow";
import { type ColorName, SPACE } from "@/theme/tokens";
import { countdownParts } from "../lib/countdownParts";

interface Props {
  to: Instant;
  color: ColorName;
}

/** The only part of a screen that redraws every second. It is spoken to the minute, when asked. */
export function Countdown({ to, color }: Props): ReactNode {
  const { t } = useTranslation("routeDetail", { keyPrefix: "countdown" });
  const parts = countdownParts(to - useNow(1000));
  const amount = parts
    .flatMap(({ value, unit }) =>
      unit === "second" || value === 0 ? [] : t(`spoken.${unit}`, { count: value }),
    )
    .join(" ");

  return (
    <Spoken
      role="timer"
      as={amount ? t("spokenLeft", { amount }) : t("underAMinute")}
      style={[styles.flow, styles.parts]}
    >
      {parts.map(({ value, unit }, index) => (
        <View key={unit} style={styles.flow}>
          <Text variant="display" color={color}>
            {index > 0 && unit !== "hour" ? String(value).padStart(2, "0") : value}
          </Text>
          <Text weight="bold" color={color}>
            {t(`units.${unit}`)}
          </Text>
        </View>
      ))}
    </Spoken>
  );
}

const styles = StyleSheet.create({
  flow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 3,
    maxWidth: "100%",
  },
  parts: { columnGap: SPACE.sm },
});
