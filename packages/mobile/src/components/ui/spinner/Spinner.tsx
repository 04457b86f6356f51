import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";
import { Text } from "../text/Text";

interface Props extends Pick<ViewProps, "tabIndex"> {
  label: string;
}

export function Spinner({ label, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} {...props} style={styles.spinner}>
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
