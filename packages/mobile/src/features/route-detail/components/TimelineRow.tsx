import type { Instant } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Badge } from "@/components/ui/badge/Badge";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords } from "@/lib/journey/legWords";
import type { ShownName } from "@/lib/shownName";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { fontSizeAt, TEXT_VARIANTS } from "@/theme/typography";

const NODE = 14;
/** Room for "23:59" in bold, in ems. */
const TIME_EM = 3.1;

interface Props {
  time: Instant;
  /** Given where the date changes. */
  day?: string;
  name: ShownName;
  /** Where at this stop to board. */
  bay?: string;
  /** The line down to the next place. */
  rail?: "solid" | "dotted";
  children: ReactNode;
}

export function TimelineRow({ time, day, name, bay, rail, children }: Props): ReactNode {
  const language = useLanguage();
  const { colors, textScale, stacked } = useTheme();
  const styles = useStyles();
  const fontSize = fontSizeAt("body", textScale);
  // Each node sits level with the first line of its text, and the rail reaches down to the next.
  const drop = (fontSize * TEXT_VARIANTS.body.leading - NODE) / 2;

  return (
    <View role="listitem" style={[styles.row, stacked && styles.wide]}>
      {!stacked && (
        <View aria-hidden style={[styles.time, { width: fontSize * TIME_EM }]}>
          <Text weight="bold">{clockTime(time)}</Text>
        </View>
      )}
      <View aria-hidden style={[styles.rail, { top: drop }]}>
        <View style={[styles.node, !rail && styles.lastNode]} />
        {rail === "solid" && <View style={styles.solid} />}
        {rail === "dotted" && (
          <View style={styles.grow}>
            <Svg width={NODE} height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1={NODE / 2}
                x2={NODE / 2}
                y1={5}
                y2="100%"
                stroke={colors.outline}
                strokeWidth={3}
                strokeDasharray="0.1 7"
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
      </View>
      <View style={[styles.content, rail && styles.spaced]}>
        <Spoken as={joinWords([clockTime(time), day, name.spoken, bay], "phrase", language)}>
          {stacked && <Text weight="heavy">{clockTime(time)}</Text>}
          <View style={styles.place}>
            <TwoScripts name={name} weight="bold" />
            {bay !== undefined && <Badge tone="neutral" label={bay} />}
          </View>
          {day !== undefined && (
            <Text variant="caption" weight="bold" color="primary">
              {day}
            </Text>
          )}
        </Spoken>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: SPACE.sm },
  wide: { marginHorizontal: -SPACE.sm, gap: SPACE.xs },
  time: { alignItems: "flex-end" },
  rail: { width: NODE },
  solid: { flex: 1, width: 4, alignSelf: "center", backgroundColor: colors.primary },
  grow: { flex: 1 },
  node: { height: NODE, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.primary },
  lastNode: { backgroundColor: colors.primary },
  place: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: SPACE.md },
}));
