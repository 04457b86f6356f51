import { type Place, PLACE_QUERY_LENGTH } from "@sorosoro/contract";
import { router, useLocalSearchParams } from "expo-router";
import Info from "lucide-react-native/icons/info";
import Search from "lucide-react-native/icons/search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useDebounce } from "use-debounce";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Note } from "@/components/ui/note/Note";
import { Screen } from "@/components/ui/screen/Screen";
import { TextField } from "@/components/ui/text-field/TextField";
import { LabelSheet } from "@/features/saved-places/components/LabelSheet";
import { useOnline } from "@/hooks/useOnline";
import type { Endpoint } from "@/lib/endpoint";
import { rememberSearch } from "@/store/historyStore";
import { setEndpoint, useSearch } from "@/store/searchStore";
import { useTheme } from "@/theme/ThemeProvider";
import { queryState } from "../lib/placeQuery";
import { FoundPlaces } from "./FoundPlaces";
import { Suggestions } from "./Suggestions";

const DEBOUNCE_MS = 300;

export function PlaceSearchView(): ReactNode {
  const { t } = useTranslation(["placeSearch", "common"]);
  // `next=results`: the rider has asked for a search already, and only this end is missing.
  const params = useLocalSearchParams<{ end?: string; next?: string }>();
  const end = params.end === "origin" ? "origin" : "destination";
  const online = useOnline();
  const { stacked } = useTheme();

  const field = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [query, debounce] = useDebounce(text.trim(), DEBOUNCE_MS);
  const [saving, setSaving] = useState<Place>();
  const typed = queryState(text);

  function pick(endpoint: Endpoint): void {
    setEndpoint(end, endpoint);
    const { origin, destination } = useSearch.getState();
    if (params.next === "results" && origin && destination) {
      rememberSearch(origin, destination);
      router.replace("/results");
    } else {
      router.dismissTo("/");
    }
  }

  function clear(): void {
    field.current?.clear();
    field.current?.focus();
    setText("");
  }

  return (
    <Screen
      // At large text one line of heading is all that fits above the field and the keyboard.
      eyebrow={stacked ? undefined : t(`${end}.name`)}
      title={t(stacked ? `${end}.name` : `${end}.question`)}
      pinned={
        <TextField
          ref={field}
          // Turning the phone can move the field into the scroller, which mounts it afresh.
          defaultValue={text}
          autoFocus
          role="searchbox"
          icon={Search}
          label={t("field")}
          placeholder={t("field")}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setText}
          onSubmitEditing={() => debounce.flush()}
          trailing={
            text !== "" && <IconButton icon={X} label={t("clear")} disc="none" onPress={clear} />
          }
        />
      }
    >
      {typed === "ready" && queryState(query) === "ready" ? (
        <FoundPlaces query={query} onPick={pick} onSave={setSaving} />
      ) : (
        <>
          {!online && <Note announce tone="tight" icon={WifiOff} text={t("common:offline")} />}
          {(typed === "tooShort" || typed === "tooLong") && queryState(query) === typed && (
            <Note announce icon={Info} text={t(typed, PLACE_QUERY_LENGTH)} />
          )}
          <Suggestions end={end} onPick={pick} onSave={setSaving} />
        </>
      )}
      {saving && <LabelSheet place={saving} onClose={() => setSaving(undefined)} />}
    </Screen>
  );
}
