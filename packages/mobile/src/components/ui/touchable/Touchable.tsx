import type { ReactNode } from "react";
import {
  // oxlint-disable-next-line no-restricted-imports -- This is its one wrapper.
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { i18n } from "@/i18n/i18n";
import { TOUCH_TARGET } from "@/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: a button to the screen reader, thumb-sized, dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={i18n.language}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
