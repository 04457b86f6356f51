import type { Place } from "@sorosoro/contract";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/ui/button/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { TextField } from "@/components/ui/text-field/TextField";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { shownName } from "@/lib/shownName";
import { savePlace, useSavedPlaces } from "@/store/savedPlacesStore";
import { SPACE } from "@/theme/tokens";
import {
  labelLength,
  labelProblem,
  MAX_LABEL_LENGTH,
  suggestedLabel,
  tidyLabel,
} from "../lib/label";

interface Props {
  place: Place;
  onClose: () => void;
}

/** Asks for a label and saves the place under it, or renames one that is saved. */
export function LabelSheet({ place, onClose }: Props): ReactNode {
  const { t } = useTranslation("savedPlaces");
  const name = shownName(place.names, useLanguage(), place.name);
  const saved = useSavedPlaces(({ places }) => places.find(({ id }) => id === place.id));
  const initial = saved?.label ?? suggestedLabel(name.text);

  const field = useRef<TextInput>(null);
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const problem = labelProblem(text);
  // An empty field is no mistake while the rider is still replacing the suggestion.
  const shownProblem = problem === "empty" && !submitted ? undefined : problem;

  function submit(): void {
    setSubmitted(true);
    if (problem) return;
    savePlace(place, tidyLabel(text));
    onClose();
  }

  return (
    <Sheet
      title={t(saved ? "rename" : "saveTitle")}
      holdOpen={text !== initial}
      onClose={onClose}
      // Android raises no keyboard for a field that takes focus before its dialog has a window.
      onShow={() => field.current?.focus()}
    >
      <TextField
        ref={field}
        label={t("label.field")}
        placeholder={t("label.example")}
        defaultValue={initial}
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        error={shownProblem && t(`label.${shownProblem}`, { max: MAX_LABEL_LENGTH })}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <View style={styles.under}>
        <Text variant="caption" color="secondary" aria-label={name.spoken}>
          {name.text}
        </Text>
        <Text variant="caption" color={problem === "tooLong" ? "danger" : "secondary"}>
          {labelLength(text)}/{MAX_LABEL_LENGTH}
        </Text>
      </View>
      <Button label={t("save")} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  under: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
  },
});
