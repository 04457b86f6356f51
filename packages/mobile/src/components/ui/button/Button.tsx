import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { type ColorName, SPACE, TONES } from "@/theme/tokens";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "../touchable/Touchable";

type Variant = "primary" | "secondary" | "danger" | "plain";

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  primary: { ink: "onPrimary", fill: "primary" },
  secondary: TONES.primary,
  danger: TONES.danger,
  plain: { ink: "primary" },
};

const HEIGHT = 52;

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  /** `plain` is a link-like word with no pill around it. */
  variant?: Variant;
}

export function Button({ label, icon, variant = "primary", style, ...props }: Props): ReactNode {
  const { colors, stacked } = useTheme();
  const { fill } = LOOKS[variant];
  const ink = props.disabled ? "secondary" : LOOKS[variant].ink;
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        fill && [styles.pill, { backgroundColor: colors[props.disabled ? "muted" : fill] }],
        style,
      ]}
    >
      {icon && !stacked && <Icon icon={icon} size={18} color={ink} />}
      <Text weight="bold" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
  },
  // Half the least height, so that a label of several lines gets a rounded box and not an oval.
  pill: { minHeight: HEIGHT, borderRadius: HEIGHT / 2, padding: SPACE.md },
});
