import type { RideDetail } from "@sorosoro/contract";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Note } from "@/components/ui/note/Note";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords } from "@/lib/journey/legWords";
import { shownName } from "@/lib/shownName";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";

interface Props {
  stops: RideDetail["stops"] | undefined;
  isLoading: boolean;
  onRetry: () => void;
}

/** The stops between boarding and getting off. */
export function RideStops({ stops, isLoading, onRetry }: Props): ReactNode {
  const { t } = useTranslation(["routeDetail", "common"]);
  const language = useLanguage();
  const { stacked } = useTheme();

  if (!stops && isLoading) {
    return (
      <Text variant="caption" color="secondary">
        {t("stopsLoading")}
      </Text>
    );
  }
  if (!stops) {
    const retry = { label: t("common:retry"), onPress: onRetry };
    return <Note announce icon={CloudAlert} text={t("stopsFailed")} action={retry} />;
  }
  return stops.slice(1, -1).map(({ names, time }, index) => {
    const name = shownName(names, language);
    return (
      <Spoken
        key={index}
        as={joinWords([clockTime(time), name.spoken], "phrase", language)}
        style={!stacked && styles.stop}
      >
        <View>
          <Text variant="caption" weight="bold" color="secondary">
            {clockTime(time)}
          </Text>
        </View>
        <TwoScripts variant="caption" name={name} />
      </Spoken>
    );
  });
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: SPACE.sm },
});
