import { AndroidImportance, AndroidStyle, type Notification } from "react-native-notify-kit";
import {
  ANDROID_APPEARANCE,
  androidText,
  askToNotify,
  mayNotify,
  type Notifications,
} from "@/services/notifications/notifications";
import type { DisplayResult, TripCard, TripDisplay } from "./tripDisplay";

/** Of the notification and its channel. One id, so a new trip can only replace the old. */
const ID = "tracked-trip";

/** The Android display: an ongoing notification that the system counts down and takes away. */
export function notificationDisplay(
  notifications: Notifications,
  openSettings: () => Promise<void>,
): TripDisplay {
  async function update(card: TripCard): Promise<DisplayResult> {
    await notifications.createChannel({
      id: ID,
      name: card.channelName,
      // Anything lower counts as silent, which many phones hide from the Lock Screen.
      importance: AndroidImportance.DEFAULT,
      visibility: ANDROID_APPEARANCE.visibility,
      badge: false,
      lights: false,
      vibration: false,
    });
    if (!(await mayNotify(notifications, ID))) return { status: "refused" };
    const activityId = await notifications.displayNotification(ongoingNotification(card));
    return { status: "shown", activityId };
  }

  return {
    async start(card) {
      await askToNotify(notifications);
      return update(card);
    },
    update,
    end: () => notifications.cancelNotification(ID),
    openSettings,
  };
}

function ongoingNotification(card: TripCard): Notification {
  const { countdown } = card;
  const leaveBy = countdown && `${countdown.leaveBy.label} ${countdown.leaveBy.clock}`;
  const departs = countdown && `${countdown.departs.label} ${countdown.departs.clock}`;
  return {
    id: ID,
    title: row(card.notice, countdown?.setOff, leaveBy),
    body: row(departs, card.line, card.stop),
    ...(countdown && { subtitle: row(countdown.timerLabel) }),
    android: {
      ...ANDROID_APPEARANCE,
      channelId: ID,
      style: { type: AndroidStyle.BIGTEXT, text: row(card.summary) },
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // A duration, though the library calls it a timestamp. Zero would mean never.
      timeoutAfter: Math.max(1, card.removeAt - Date.now()),
      ...(countdown && {
        timestamp: countdown.departs.at,
        showTimestamp: true,
        showChronometer: true,
        chronometerDirection: "down",
      }),
    },
  };
}

function row(...parts: (string | undefined)[]): string {
  return androidText(parts.filter(Boolean).join(" · "));
}
