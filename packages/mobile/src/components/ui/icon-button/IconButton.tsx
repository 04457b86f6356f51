import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, RADIUS, SPACE } from "@/theme/tokens";
import { Icon } from "../icon/Icon";
import { Touchable, type TouchableProps } from "../touchable/Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  /** What the screen reader says. */
  label: string;
  color?: ColorName;
  /** The colour of the disc behind the icon. */
  disc?: ColorName | "none";
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = "text",
  disc = "card",
  filled,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, disc !== "none" && { backgroundColor: colors[disc] }, style]}
    >
      <Icon icon={icon} color={props.disabled ? "outline" : color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    padding: SPACE.md,
  },
});
