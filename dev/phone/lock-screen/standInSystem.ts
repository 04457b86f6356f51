import { MINUTE_MS } from "@sorosoro/contract";
import { AppState } from "react-native";
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";
import { z } from "zod";
import type { Notifications } from "@/services/notifications/notifications";
import type { TripActivityModule } from "@/services/trip-display/liveActivityDisplay";
import type { TripCard } from "@/services/trip-display/tripDisplay";
import { storedState } from "@/store/storedState";
import { useControls } from "../controls";
import type { HeldBySystem } from "./heldBySystem";

const ACTIVITY_BYTES = 4096;
const ENDED_ACTIVITY_MS = 240 * MINUTE_MS;

export const useSystem = storedState<HeldBySystem>({
  name: "devSystem",
  version: 1,
  schema: z.custom<HeldBySystem>(),
  initial: { activities: [], notifications: [], calls: [] },
});

// Another system is another phone, with nothing on it yet.
useControls.subscribe((controls, before) => {
  if (before.lockScreen !== "none" && controls.lockScreen !== before.lockScreen) {
    useSystem.setState({ activities: [], notifications: [] });
  }
});

function isAllowed(): boolean {
  return useControls.getState().lockScreenAccess !== "refused";
}

function hasExactAlarms(): boolean {
  const { lockScreen, lockScreenAccess } = useControls.getState();
  return lockScreen === "ios" || lockScreenAccess !== "inexactAlarms";
}

/** ActivityKit as the Swift module presents it, with its limits. */
export const standInActivities: TripActivityModule = {
  isAllowed,
  async show(cardJson) {
    if (AppState.currentState === "background")
      throw new Error("The app is not in the foreground.");
    if (new TextEncoder().encode(cardJson).length > ACTIVITY_BYTES) throw new Error("Over 4 KB.");
    const card: TripCard = JSON.parse(cardJson);
    const dismissAt = Math.min(card.removeAt, Date.now() + ENDED_ACTIVITY_MS);
    useSystem.setState({ activities: [{ card, dismissAt }] });
    return `activity-${Date.now()}`;
  },
  async remove() {
    useSystem.setState({ activities: [] });
  },
  async pinAlert(id, at) {
    const held = useSystem.getState().notifications.find((each) => each.notification.id === id);
    if (held) post(held.notification, at);
  },
};

function without(id: string | undefined): HeldBySystem["notifications"] {
  return useSystem.getState().notifications.filter(({ notification }) => notification.id !== id);
}

function post(notification: Notification, postedAt: number): string {
  useSystem.setState({ notifications: [...without(notification.id), { notification, postedAt }] });
  return String(notification.id);
}

export const standInNotifications: Notifications = {
  createChannel: async ({ id }) => id,
  isChannelBlocked: async () => false,
  requestPermission: async () => {},
  getNotificationSettings: async () => ({
    authorizationStatus: AuthorizationStatus[isAllowed() ? "AUTHORIZED" : "DENIED"],
    android: { alarm: AndroidNotificationSetting[hasExactAlarms() ? "ENABLED" : "DISABLED"] },
  }),
  displayNotification: async (notification) => post(notification, Date.now()),
  async createTriggerNotification(notification, trigger) {
    if (trigger.type !== TriggerType.TIMESTAMP || trigger.timestamp <= Date.now()) {
      throw new Error("A trigger must be a time in the future.");
    }
    // Android may hold an inexact alarm for three quarters of its wait, up to an hour. This one does.
    const latest = Math.min(0.75 * (trigger.timestamp - Date.now()), 60 * MINUTE_MS);
    return post(notification, trigger.timestamp + (hasExactAlarms() ? 0 : latest));
  },
  cancelNotification: async (id) => useSystem.setState({ notifications: without(id) }),
  openAlarmPermissionSettings: allowInSettings,
};

/** As if the rider went to the system settings and allowed everything there. */
export async function allowInSettings(): Promise<void> {
  useControls.setState({ lockScreenAccess: "allowed" });
}
