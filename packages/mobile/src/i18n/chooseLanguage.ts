import { type Language, languageSchema } from "@sorosoro/contract";
import type { Settings } from "@/store/settingsStore";

/** "system" is the first of the device's languages that the app speaks, or else English. */
export function chooseLanguage(
  setting: Settings["language"],
  deviceLanguages: readonly (string | null)[],
): Language {
  if (setting !== "system") return setting;
  return deviceLanguages.flatMap((code) => languageSchema.safeParse(code).data ?? [])[0] ?? "en";
}
