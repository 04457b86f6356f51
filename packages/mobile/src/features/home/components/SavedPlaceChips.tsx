import type { Place } from "@sorosoro/contract";
import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button/Button";
import { Card } from "@/components/ui/card/Card";
import { Icon } from "@/components/ui/icon/Icon";
import { Section } from "@/components/ui/section/Section";
import { Text } from "@/components/ui/text/Text";
import type { SavedPlace } from "@/store/savedPlacesStore";
import { useTheme } from "@/theme/ThemeProvider";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";

interface Props {
  places: readonly SavedPlace[];
  onPick: (place: Place) => void;
}

export function SavedPlaceChips({ places, onPick }: Props): ReactNode {
  const { t } = useTranslation(["home", "savedPlaces"]);
  const { stacked } = useTheme();
  return (
    <Section
      title={t("savedPlaces:title")}
      action={
        <Button
          variant="plain"
          label={t("edit")}
          aria-label={t("editSavedPlaces")}
          onPress={() => router.navigate("/saved-places")}
          style={styles.edit}
        />
      }
    >
      <View style={styles.chips}>
        {places.map(({ id, label, place }) => (
          <Card
            key={id}
            accessibilityHint={t("searchesHint")}
            onPress={() => onPick(place)}
            style={styles.chip}
          >
            {!stacked && <Icon icon={Star} size={16} color="primary" />}
            <Text weight="bold">{label}</Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  edit: { justifyContent: "flex-end" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingVertical: SPACE.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
});
