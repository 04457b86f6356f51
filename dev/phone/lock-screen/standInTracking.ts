import { androidAlert, iosAlert } from "@/services/set-off-alert/notificationAlert";
import type { TrackingServices } from "@/services/trip-display/deviceTracking";
import { liveActivityDisplay } from "@/services/trip-display/liveActivityDisplay";
import { notificationDisplay } from "@/services/trip-display/notificationDisplay";
import type { DisplayResult, TripCard } from "@/services/trip-display/tripDisplay";
import { useControls } from "../controls";
import type { HeldBySystem } from "./heldBySystem";
import {
  allowInSettings,
  standInActivities,
  standInNotifications,
  useSystem,
} from "./standInSystem";

const CALLS_KEPT = 20;

const DISPLAYS = {
  ios: liveActivityDisplay(standInActivities, "/trip", allowInSettings),
  android: notificationDisplay(standInNotifications, allowInSettings),
};
const ALERTS = {
  ios: iosAlert(standInNotifications, standInActivities, allowInSettings),
  android: androidAlert(standInNotifications, allowInSettings),
};

const tapListeners = new Set<() => void>();

export function tapNotification(): void {
  for (const listener of tapListeners) listener();
}

function record(call: HeldBySystem["calls"][number]): void {
  useSystem.setState(({ calls }) => ({ calls: [...calls, call].slice(-CALLS_KEPT) }));
}

async function show(call: "start" | "update", card: TripCard): Promise<DisplayResult> {
  record(call);
  const { lockScreen } = useControls.getState();
  return lockScreen === "none" ? { status: "noLockScreen" } : DISPLAYS[lockScreen][call](card);
}

/** Records the app's calls, and runs its real adapters on a stand-in for the chosen system. */
export const standInTracking: TrackingServices = {
  tripDisplay: {
    start: (card) => show("start", card),
    update: (card) => show("update", card),
    async end() {
      record("end");
      await Promise.all(Object.values(DISPLAYS).map((display) => display.end()));
    },
    openSettings: allowInSettings,
  },
  setOffAlert: {
    async schedule(message) {
      const { lockScreen } = useControls.getState();
      return lockScreen === "none" ? "unsupported" : ALERTS[lockScreen].schedule(message);
    },
    withdraw: () => ALERTS.ios.withdraw(),
    openSettings: allowInSettings,
  },
  onNotificationTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
