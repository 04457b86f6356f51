import Slider from "@react-native-community/slider";
import { MARGIN_MIN } from "@sorosoro/contract";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Text } from "@/components/ui/text/Text";
import { changeSettings, useSettings } from "@/store/settingsStore";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { SettingCard } from "./SettingCard";

export function MarginSetting(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { colors } = useTheme();
  const minutes = useSettings((settings) => settings.marginMin);

  function stepTo(marginMin: number): void {
    changeSettings({ marginMin });
    AccessibilityInfo.announceForAccessibility(t("common:spokenMinutes", { count: marginMin }));
  }

  return (
    <SettingCard
      title={t("margin.title")}
      value={
        <Text
          variant="heading"
          color="primary"
          role="status"
          aria-label={t("common:spokenMinutes", { count: minutes })}
        >
          {minutes}
          <Text variant="caption" weight="bold">{` ${t("margin.unit")}`}</Text>
        </Text>
      }
    >
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t("margin.less")}
          disc="muted"
          disabled={minutes <= MARGIN_MIN.min}
          onPress={() => stepTo(minutes - 1)}
        />
        {/* The slider speaks in per cent and takes no keys, so the buttons stand in for it. */}
        <View aria-hidden style={styles.track}>
          <Slider
            testID="margin-slider"
            tapToSeek
            step={1}
            minimumValue={MARGIN_MIN.min}
            maximumValue={MARGIN_MIN.max}
            value={minutes}
            onValueChange={(value) => changeSettings({ marginMin: Math.round(value) })}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t("margin.more")}
          disc="muted"
          disabled={minutes >= MARGIN_MIN.max}
          onPress={() => stepTo(minutes + 1)}
        />
      </View>
      <Text variant="caption" color="secondary">
        {t("margin.help")}
      </Text>
    </SettingCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
});
