import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Text } from "@/components/ui/text/Text";
import { Touchable } from "@/components/ui/touchable/Touchable";
import { useLanguage } from "@/i18n/i18n";
import { joinWords } from "@/lib/journey/legWords";
import type { ShownName } from "@/lib/shownName";
import { MapMarkIcon } from "@/services/map/MapMarkShape";
import type { MapMark } from "@/services/map/mapScene";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE } from "@/theme/tokens";

interface Props {
  mark: MapMark;
  name: ShownName;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Names a mark. Names are in this list and not on the map, so that they grow with the text size. */
export function MapPlace({ mark, name, detail, isSelected, onPress }: Props): ReactNode {
  const language = useLanguage();
  const { stacked } = useTheme();
  return (
    <Touchable
      aria-label={joinWords([name.spoken, detail], "phrase", language)}
      onPress={onPress}
      style={[styles.place, !stacked && styles.row]}
    >
      <MapMarkIcon mark={mark} isSelected={isSelected} />
      <View style={!stacked && styles.grow}>
        <TwoScripts name={name} weight="bold" />
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { paddingVertical: SPACE.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  grow: { flex: 1 },
});
