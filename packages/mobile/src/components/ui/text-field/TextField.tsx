import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useState } from "react";
// oxlint-disable-next-line no-restricted-imports -- This is its one wrapper.
import { TextInput, type TextInputProps, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { fontSizeAt } from "@/theme/typography";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

// A controlled value, or a length limit, breaks Japanese and Vietnamese composition.
interface Props extends Omit<TextInputProps, "value" | "maxLength" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  label: string;
  /** Says what the field is for in place of a visible label. */
  icon?: LucideIcon;
  /** Inside the field, after the text. */
  trailing?: ReactNode;
  error?: string;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  placeholder,
  defaultValue,
  ...props
}: Props): ReactNode {
  const { colors, stacked, textScale } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  // React Native writes a changed default into the field, as it does a controlled value.
  const [firstText] = useState(defaultValue);
  useAnnouncement(error);
  return (
    <View style={styles.whole}>
      {!icon && (
        <Text variant="caption" weight="bold" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.field, focused && styles.focused, error !== undefined && styles.wrong]}>
        {icon && !(stacked && trailing) && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          defaultValue={firstText}
          // A placeholder can't wrap, so at large text it would be cut.
          placeholder={stacked ? undefined : placeholder}
          placeholderTextColor={colors.secondary}
          {...props}
          allowFontScaling={false}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { fontSize: fontSizeAt("subheading", textScale) }]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error !== undefined && (
        <Text variant="caption" weight="medium" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { gap: SPACE.xs },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  trailing: { marginRight: -SPACE.md },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
