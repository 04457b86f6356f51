import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";
import {
  ANDROID_APPEARANCE,
  androidText,
  askToNotify,
  mayNotify,
  type Notifications,
} from "@/services/notifications/notifications";
import type { AlertMessage, SetOffAlert } from "./setOffAlert";

/** Of the notification and its Android channel. */
const ID = "set-off";

/** The library refuses a time that is past, and iOS never fires one within the current second. */
const SOONEST_MS = 2000;

export function notificationAlert(
  notifications: Notifications,
  platform: "ios" | "android",
  openAppSettings: () => Promise<void>,
): SetOffAlert {
  return {
    async schedule(message) {
      if (platform === "android") {
        await notifications.createChannel({
          id: ID,
          name: message.channelName,
          importance: AndroidImportance.HIGH,
          sound: "default",
        });
      }
      await askToNotify(notifications);
      if (!(await mayNotify(notifications, ID))) return "refused";

      await notifications.createTriggerNotification(
        platform === "android" ? androidAlert(message) : iosAlert(message),
        {
          type: TriggerType.TIMESTAMP,
          // The time may have come while the permission prompt was up.
          timestamp: Math.max(message.at, Date.now() + SOONEST_MS),
          // Where the rider has not allowed exact alarms, the library sets an inexact one.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
      const { android } = await notifications.getNotificationSettings();
      return android.alarm === AndroidNotificationSetting.DISABLED ? "mayBeLate" : "onTime";
    },

    withdraw: () => notifications.cancelNotification(ID),

    async openSettings() {
      if (await mayNotify(notifications, ID)) await notifications.openAlarmPermissionSettings();
      else await openAppSettings();
    },
  };
}

function iosAlert({ title, body }: AlertMessage): Notification {
  // Time-sensitive, or a Focus or the scheduled summary would hold it until the bus has gone.
  return { id: ID, title, body, ios: { sound: "default", interruptionLevel: "timeSensitive" } };
}

function androidAlert({ title, body }: AlertMessage): Notification {
  return {
    id: ID,
    title: androidText(title),
    body: androidText(body),
    android: {
      ...ANDROID_APPEARANCE,
      channelId: ID,
      style: { type: AndroidStyle.BIGTEXT, text: androidText(body) },
    },
  };
}
