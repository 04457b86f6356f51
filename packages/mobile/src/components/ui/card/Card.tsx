import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, RADIUS, SPACE } from "@/theme/tokens";
import { Touchable } from "../touchable/Touchable";

interface Props extends ViewProps {
  fill?: ColorName;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ fill = "card", onPress, style, ...props }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  const styles = useStyles();
  const look = [styles.card, stacked && styles.narrow, { backgroundColor: colors[fill] }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, boxShadow: `0 2px 8px ${colors.shadow}` },
  narrow: { padding: SPACE.md },
}));
