import { useIsOnJapanTime } from "@/hooks/useIsOnJapanTime";
import { useNow } from "@/hooks/useNow";
import { useLanguage } from "@/i18n/i18n";
import { useSettings } from "@/store/settingsStore";
import { type ActiveTrip, activeTripAt } from "../lib/activeTrip";
import type { TrackedTrip } from "../lib/trackedTrip";

/** Redraws its caller every second, so call it from small parts. */
export function useActiveTrip(trip: TrackedTrip): ActiveTrip {
  return activeTripAt(trip, useNow(1000), {
    marginMin: useSettings((settings) => settings.marginMin),
    language: useLanguage(),
    isOnJapanTime: useIsOnJapanTime(),
  });
}
