import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, type Tone, TONES } from "@/theme/tokens";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

interface Props {
  icon: LucideIcon;
  title: string;
  body?: ReactNode;
  tone?: Tone;
  /** Has the screen reader say the title, for the outcome of something that the rider did. */
  announce?: boolean;
  /** Announced in place of a title that would mislead by itself. */
  spoken?: string;
  /** The next steps, as buttons. */
  children?: ReactNode;
}

/** What stands in for content: an empty list or a failure, with what to do next. */
export function Notice({
  icon,
  title,
  body,
  tone = "primary",
  announce,
  spoken = title,
  children,
}: Props): ReactNode {
  const { colors, stacked } = useTheme();
  useAnnouncement(announce ? spoken : undefined);
  return (
    <Card style={[styles.card, !stacked && styles.roomy]}>
      <View style={[styles.disc, { backgroundColor: colors[TONES[tone].fill] }]}>
        <Icon icon={icon} size={28} color={TONES[tone].ink} />
      </View>
      <View role={announce ? "alert" : undefined} style={styles.words}>
        <Text variant="subheading" center={!stacked}>
          {title}
        </Text>
        {body !== undefined && (
          <Text color="secondary" center={!stacked}>
            {body}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingVertical: SPACE.xl },
  roomy: { paddingHorizontal: 20 },
  disc: { alignSelf: "center", padding: 18, borderRadius: RADIUS.pill },
  words: { gap: SPACE.sm },
});
