import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PlaceRow } from "@/components/place/PlaceRow";
import { ListCard } from "@/components/ui/card/ListCard";
import { Section } from "@/components/ui/section/Section";
import { Text } from "@/components/ui/text/Text";
import { useHistory } from "@/store/historyStore";
import { useSavedPlaces } from "@/store/savedPlacesStore";
import type { SearchEnd } from "@/store/searchStore";
import { SPACE } from "@/theme/tokens";
import { recentPlaces } from "../lib/recentPlaces";
import { CurrentLocationChoice } from "./CurrentLocationChoice";
import { type PlaceActions, PlaceChoices } from "./PlaceChoices";

/** What is offered before typing. None of it needs a connection. */
export function Suggestions({ end, onPick, onSave }: PlaceActions & { end: SearchEnd }): ReactNode {
  const { t } = useTranslation(["placeSearch", "savedPlaces"]);
  const saved = useSavedPlaces((state) => state.places);
  const recent = recentPlaces(useHistory().searches, saved);
  return (
    <>
      {end === "origin" && <CurrentLocationChoice onPick={onPick} />}
      {saved.length > 0 && (
        <Section title={t("savedPlaces:title")}>
          <ListCard>
            {saved.map(({ id, label, place }) => (
              <PlaceRow key={id} place={place} label={label} onPress={() => onPick(place)} />
            ))}
          </ListCard>
        </Section>
      )}
      {recent.length > 0 && (
        <Section title={t("recent")}>
          <PlaceChoices places={recent} onPick={onPick} onSave={onSave} />
        </Section>
      )}
      {saved.length + recent.length === 0 && (
        <Text variant="caption" color="secondary" center style={styles.hint}>
          {t("hint")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACE.md },
});
