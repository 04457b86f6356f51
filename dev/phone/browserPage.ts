import { i18n } from "@/i18n/i18n";
import { changeSettings } from "@/store/settingsStore";
import { useControls } from "./controls";
import type { Remote } from "./remote";

/** What a page needs that a phone doesn't: its language, and a handle for tests and the console. */
export function setUpBrowserPage(): void {
  i18n.on("languageChanged", (language) => {
    document.documentElement.lang = language;
  });
  const remote: Remote = {
    control: (change) => useControls.setState(change),
    setLanguage: (language) => changeSettings({ language }),
  };
  window.sorosoro = remote;
}
