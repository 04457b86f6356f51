import { jest } from "@jest/globals";
import type { TripActivityModule } from "@/services/trip-display/liveActivityDisplay";

/** The rider's choices in the system settings. Every test starts with all of them allowed. */
export const systemSettings = allowed();

export function allowed() {
  return {
    liveActivities: true,
    authorizationStatus: 1,
    channelBlocked: false,
    exactAlarms: true,
    timeZone: "Asia/Tokyo",
  };
}

export const tripActivity = {
  isAllowed: () => systemSettings.liveActivities,
  show: jest.fn<TripActivityModule["show"]>(async () => "activity-1"),
  remove: jest.fn<TripActivityModule["remove"]>(async () => {}),
  pinAlert: jest.fn<TripActivityModule["pinAlert"]>(async () => {}),
} satisfies TripActivityModule;

async function notificationSettings() {
  const { authorizationStatus, exactAlarms } = systemSettings;
  return { authorizationStatus, android: { alarm: Number(exactAlarms) }, ios: {} };
}

const recorded = () => jest.fn<(...parameters: unknown[]) => Promise<unknown>>(async () => null);

/** Only the native half of react-native-notify-kit, so that its own validation runs on every call. */
export const notifyKit = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: notificationSettings,
  isChannelBlocked: async () => systemSettings.channelBlocked,
  requestPermission: jest.fn(notificationSettings),
  getInitialNotification: recorded(),
  createChannel: recorded(),
  displayNotification: recorded(),
  createTriggerNotification: recorded(),
  cancelNotification: recorded(),
  cancelAllNotificationsWithIds: recorded(),
  openAlarmPermissionSettings: recorded(),
};
