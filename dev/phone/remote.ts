import type { Language } from "@sorosoro/contract";
import type { Controls } from "./controlsSchema";

/** `window.sorosoro`: changes the scene without leaving the screen that is showing. */
export interface Remote {
  control(change: Partial<Controls>): void;
  setLanguage(language: Language): void;
}

declare global {
  interface Window {
    sorosoro: Remote;
  }
}
