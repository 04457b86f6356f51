import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/tokens";

interface Props {
  line: string;
  greyed?: boolean;
}

/** A line's name, light on dark as on the front of the bus. */
export function LineChip({ line, greyed }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: greyed ? colors.secondary : colors.text }]}>
      <Text weight="bold" color="card">
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", borderRadius: RADIUS.chip, paddingHorizontal: SPACE.sm },
});
