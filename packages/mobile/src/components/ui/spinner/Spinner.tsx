import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";
import { Text } from "../text/Text";

export function Spinner({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="secondary" center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { gap: SPACE.lg, paddingVertical: SPACE.xxl * 2 },
});
