import type { Language } from "@sorosoro/contract";
import { createContext, type ReactNode, use } from "react";
// oxlint-disable-next-line no-restricted-imports -- This is its one wrapper.
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { i18n } from "@/i18n/i18n";
import { useTheme } from "@/theme/ThemeProvider";
import type { ColorName } from "@/theme/tokens";
import {
  fontSizeAt,
  TEXT_VARIANTS,
  type TextVariant,
  type Weight,
  WEIGHTS,
} from "@/theme/typography";

interface Props extends Omit<TextProps, "numberOfLines" | "allowFontScaling"> {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  center?: boolean;
  /** The screen reader's voice, for text that is not in the app's language. */
  language?: Language;
}

const InsideText = createContext(false);

/** All the app's text. It wraps and never truncates. Nested, it inherits what it doesn't set. */
export function Text({
  variant,
  weight,
  color,
  center,
  language,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const nested = use(InsideText);
  const type = variant ?? (nested ? undefined : "body");

  const look: TextStyle = nested
    ? {}
    : { color: colors.text, flexShrink: 1, maxWidth: "100%", fontVariant: ["tabular-nums"] };
  if (type) {
    look.fontSize = fontSizeAt(type, textScale);
    look.fontWeight = WEIGHTS[TEXT_VARIANTS[type].weight];
    // On a phone, a nested line height would replace the whole line's.
    if (!nested) look.lineHeight = Math.ceil(look.fontSize * TEXT_VARIANTS[type].leading);
  }
  if (weight) look.fontWeight = WEIGHTS[weight];
  if (color) look.color = colors[color];
  if (center) look.textAlign = "center";

  return (
    <NativeText
      accessibilityLanguage={language ?? i18n.language}
      {...props}
      // The system's text size is already in `fontSize`, with no cap. This would apply it twice.
      allowFontScaling={false}
      style={[look, style]}
    >
      {nested ? children : <InsideText value>{children}</InsideText>}
    </NativeText>
  );
}
