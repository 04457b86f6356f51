import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, RADIUS, SPACE } from "@/theme/tokens";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "../touchable/Touchable";

interface Props extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: LucideIcon;
  ink?: ColorName;
  fill?: ColorName;
}

/** A minor button. It is drawn smaller than the area that takes the tap. */
export function Pill({ label, icon, ink = "primary", fill = "tint", ...props }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && !stacked && <Icon icon={icon} size={15} color={ink} />}
        <Text variant="caption" weight="bold" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceProps extends Omit<Props, "ink" | "fill"> {
  isSelected: boolean;
}

/** One of a row of alternatives on the screen's ground. Goes in a `radiogroup`. */
export function ChoicePill({ isSelected, ...props }: ChoiceProps): ReactNode {
  return (
    <Pill
      role="radio"
      aria-checked={isSelected}
      ink={isSelected ? "card" : "text"}
      fill={isSelected ? "text" : "card"}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: SPACE.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
