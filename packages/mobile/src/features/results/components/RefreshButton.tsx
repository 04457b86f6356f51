import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { useTheme } from "@/theme/ThemeProvider";

interface Props {
  isBusy: boolean;
  onPress: () => void;
}

/** The button stays in place under its spinner, so that a screen reader keeps its focus. */
export function RefreshButton({ isBusy, onPress }: Props): ReactNode {
  const { t } = useTranslation("results");
  const { colors } = useTheme();
  return (
    <View>
      <IconButton
        icon={RefreshCw}
        label={t("refresh")}
        color={isBusy ? "card" : "text"}
        aria-busy={isBusy}
        onPress={onPress}
      />
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors.primary} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
