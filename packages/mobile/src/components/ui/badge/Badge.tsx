import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE, type Tone, TONES } from "@/theme/tokens";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "primary", icon }: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={13} color={ink} />}
      <Text variant="caption" weight="bold" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    borderRadius: RADIUS.card,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
