import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Text } from "../text/Text";
import { Touchable } from "../touchable/Touchable";

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one large target, and one stop for the screen reader. */
export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={stacked ? styles.stacked : styles.row}
    >
      <View style={!stacked && styles.words}>
        <Text weight={detail === undefined ? "regular" : "bold"}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>
          {value && <Check size={16} strokeWidth={3} color={colors.primary} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  stacked: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
