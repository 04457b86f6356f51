import { focusManager } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { useSyncExternalStore } from "react";

// On Hermes, `Date` keeps the zone that the app was started in.
function isOnJapanTime(): boolean {
  return getCalendars()[0].timeZone === "Asia/Tokyo";
}

/** Whether the phone is set to Japan's zone, read again whenever the rider comes back to the app. */
export function useIsOnJapanTime(): boolean {
  return useSyncExternalStore(focusManager.subscribe, isOnJapanTime);
}
