import { formatInstant } from "@sorosoro/contract";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text/Text";
import type { TimePickerProps } from "@/services/time-picker/timePicker";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";
import { fontSizeAt } from "@/theme/typography";

const FIELDS = ["date", "time"] as const;

/** The browser's own date and time inputs, where a phone would show its pickers. */
export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation("searchTime");
  const { colors, scheme, textScale, stacked } = useTheme();
  // An input is blank while it is half typed, which no instant can express.
  const [draft, setDraft] = useState<{ date: string; time: string }>();
  const iso = formatInstant(value);
  const shown = draft ?? { date: iso.slice(0, 10), time: iso.slice(11, 16) };

  function edit(typed: typeof shown): void {
    const instant = Date.parse(`${typed.date}T${typed.time}+09:00`);
    setDraft(Number.isNaN(instant) ? typed : undefined);
    if (!Number.isNaN(instant)) onChange(instant);
  }

  return (
    <View style={[styles.fields, !stacked && styles.row]}>
      {FIELDS.map((field) => (
        <View key={field} style={styles.field}>
          <Text variant="caption" color="secondary">
            {t(field)}
          </Text>
          <input
            type={field}
            aria-label={t(field)}
            value={shown[field]}
            onChange={({ target }) => edit({ ...shown, [field]: target.value })}
            onBlur={() => setDraft(undefined)}
            style={{
              font: `bold min(${fontSizeAt("body", textScale)}px, 9vw) system-ui`,
              padding: SPACE.md,
              border: `1px solid ${colors.outline}`,
              borderRadius: RADIUS.tile,
              background: colors.card,
              color: colors.text,
              colorScheme: scheme,
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
  field: { flexGrow: 1, gap: SPACE.xs },
});
