import { useLocales } from "expo-localization";
import { useEffect, useLayoutEffect, useState } from "react";
// oxlint-disable-next-line no-restricted-imports -- Start-up loads every store that is kept.
import { useTracking } from "@/features/trip/store/tripStore";
import { chooseLanguage } from "@/i18n/chooseLanguage";
import { i18n } from "@/i18n/i18n";
import { clockStore } from "@/store/clockStore";
import { useHistory } from "@/store/historyStore";
import { useSavedPlaces } from "@/store/savedPlacesStore";
import { useSettings } from "@/store/settingsStore";

const STORED = [clockStore, useHistory, useSavedPlaces, useSettings, useTracking];

/** Reads what is kept on the device and follows the language setting. True once screens may show. */
export function useStartUp(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void Promise.all(STORED.map((store) => store.load())).then(() => setLoaded(true));
  }, []);

  const language = chooseLanguage(
    useSettings((settings) => settings.language),
    useLocales().map(({ languageCode }) => languageCode),
  );
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return loaded;
}
