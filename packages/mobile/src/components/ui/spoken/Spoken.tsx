import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLanguage } from "@/i18n/i18n";

interface Props extends ViewProps {
  /** What the screen reader says. Without it, it reads the text inside. */
  as?: string;
}

/** One stop for the screen reader, so that a name shown in two scripts is said once. */
export function Spoken({ as, ...props }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={as}
      accessibilityLanguage={useLanguage()}
      {...props}
    />
  );
}
