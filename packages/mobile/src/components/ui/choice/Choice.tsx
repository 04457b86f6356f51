import type { Language } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Text } from "../text/Text";
import { Touchable } from "../touchable/Touchable";

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Replaces the label and the detail for the screen reader. */
  spoken?: string;
  /** For a label that is not in the app's language. */
  language?: Language;
}

interface Props<Value> {
  /** Names the group to the screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** How many segments share a line. All of them, unless told. */
  columns?: number;
}

/** A segmented control, whose segments stack at large text. */
export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columns = options.length,
}: Props<Value>): ReactNode {
  const { stacked } = useTheme();
  const styles = useStyles();
  // Just too wide for one more to fit on the line; they then grow to fill it.
  const flexBasis = `${100 / ((stacked ? 1 : columns) + 1)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken}
            {...(option.language && { accessibilityLanguage: option.language })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, chosen && styles.chosen]}
          >
            <Text weight={chosen ? "bold" : "medium"} color={chosen ? "onPrimary" : "text"} center>
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text variant="caption" color={chosen ? "onPrimary" : "secondary"} center>
                {option.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.muted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
  },
  chosen: { backgroundColor: colors.primary },
}));
