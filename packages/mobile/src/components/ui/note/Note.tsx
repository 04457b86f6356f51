import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, type Tone, TONES } from "@/theme/tokens";
import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
  announce?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A tinted strip that qualifies the content around it. */
export function Note({ icon, text, tone = "neutral", announce, action }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  const { ink, fill } = TONES[tone];
  useAnnouncement(announce ? text : undefined);
  return (
    <View style={[styles.note, !stacked && styles.row, { backgroundColor: colors[fill] }]}>
      {!stacked && <Icon icon={icon} size={18} color={ink} />}
      <Text
        variant="caption"
        weight="medium"
        color={ink}
        role={announce ? "alert" : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "flex-start", paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flexGrow: 1, paddingVertical: SPACE.md },
});
