import type { Instant } from "@sorosoro/contract";
import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
} from "react-native-notify-kit";
import {
  ANDROID_APPEARANCE,
  androidText,
  askToNotify,
  mayNotify,
  type Notifications,
} from "@/services/notifications/notifications";
import type { TripActivityModule } from "@/services/trip-display/liveActivityDisplay";
import type { SetOffAlert } from "./setOffAlert";

/** Of the notification and its Android channel. */
const ID = "set-off";

/** The library refuses a time that is past, and iOS never fires one within the current second. */
const SOONEST_MS = 2000;

/** The time may have come while the permission prompt was up. */
function soonest(at: Instant): Instant {
  return Math.max(at, Date.now() + SOONEST_MS);
}

export function iosAlert(
  notifications: Notifications,
  activity: TripActivityModule,
  openSettings: () => Promise<void>,
): SetOffAlert {
  return {
    async schedule({ at, title, body }) {
      await askToNotify(notifications);
      if (!(await mayNotify(notifications, ID))) return "refused";

      const timestamp = soonest(at);
      await notifications.createTriggerNotification(
        // Time-sensitive, or a Focus or the scheduled summary would hold it until the bus has gone.
        { id: ID, title, body, ios: { sound: "default", interruptionLevel: "timeSensitive" } },
        { type: TriggerType.TIMESTAMP, timestamp },
      );
      // The library sets a local time, which moves with the zone. Its intervals can only repeat.
      await activity.pinAlert(ID, timestamp);
      return "onTime";
    },
    withdraw: () => notifications.cancelNotification(ID),
    openSettings,
  };
}

export function androidAlert(
  notifications: Notifications,
  openAppSettings: () => Promise<void>,
): SetOffAlert {
  return {
    async schedule({ at, removeAt, title, body, channelName }) {
      await notifications.createChannel({
        id: ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: "default",
      });
      await askToNotify(notifications);
      if (!(await mayNotify(notifications, ID))) return "refused";

      await notifications.createTriggerNotification(
        {
          id: ID,
          title: androidText(title),
          body: androidText(body),
          android: {
            ...ANDROID_APPEARANCE,
            channelId: ID,
            style: { type: AndroidStyle.BIGTEXT, text: androidText(body) },
            timeoutAfter: removeAt - at,
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: soonest(at),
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
