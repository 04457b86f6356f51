import type { RideDetail } from "@sorosoro/contract";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconLine } from "@/components/journey/IconLine";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Note } from "@/components/ui/note/Note";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { Touchable } from "@/components/ui/touchable/Touchable";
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

/** The stops between boarding and getting off, on request. */
export function RideStops(props: Props): ReactNode {
  const { t } = useTranslation("routeDetail");
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
        <IconLine icon={isOpen ? ChevronUp : ChevronDown} color="primary">
          <Text variant="caption" weight="bold" color="primary">
            {t("allStops")}
          </Text>
        </IconLine>
      </Touchable>
      {isOpen && (
        <View style={styles.list}>
          <StopList {...props} />
        </View>
      )}
    </>
  );
}

function StopList({ stops, isLoading, onRetry }: Props): ReactNode {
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
  toggle: { justifyContent: "center" },
  list: { gap: 6, paddingBottom: SPACE.sm },
  stop: { flexDirection: "row", gap: SPACE.sm },
});
