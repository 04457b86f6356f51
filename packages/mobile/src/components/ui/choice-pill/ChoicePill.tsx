import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Text } from "../text/Text";
import { Touchable } from "../touchable/Touchable";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a row of alternatives in a `radiogroup`. It is drawn smaller than the area that takes the tap. */
export function ChoicePill({ label, isSelected, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.text : colors.card }]}>
        <Text variant="caption" weight="bold" color={isSelected ? "card" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: SPACE.xs },
  pill: {
    flexDirection: "row",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
