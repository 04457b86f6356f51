import escapeHtml from "escape-html";
import {
  AndroidVisibility,
  AuthorizationStatus,
  type ModuleWithStatics,
  type NotificationAndroid,
  type NotificationSettings,
} from "react-native-notify-kit";

/** The part of react-native-notify-kit that the display and the alert call. */
export interface Notifications extends Pick<
  ModuleWithStatics,
  | "cancelNotification"
  | "createChannel"
  | "createTriggerNotification"
  | "displayNotification"
  | "isChannelBlocked"
  | "openAlarmPermissionSettings"
> {
  requestPermission(
    ...wanted: Parameters<ModuleWithStatics["requestPermission"]>
  ): Promise<unknown>;
  getNotificationSettings(): Promise<{
    authorizationStatus: AuthorizationStatus;
    android: Pick<NotificationSettings["android"], "alarm">;
  }>;
}

export const ANDROID_APPEARANCE = {
  // app.config.ts makes this drawable.
  smallIcon: "notification_icon",
  pressAction: { id: "default" },
  visibility: AndroidVisibility.PUBLIC,
} as const satisfies NotificationAndroid;

/** On Android the library reads every text as HTML, and a stop's name may hold any character. */
export const androidText: (text: string) => string = escapeHtml;

/** Asks only a rider who has never answered: Android would show its prompt a second time. */
export async function askToNotify(notifications: Notifications): Promise<void> {
  const { authorizationStatus } = await notifications.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.NOT_DETERMINED) return;
  await notifications.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
}

export async function mayNotify(notifications: Notifications, channelId: string): Promise<boolean> {
  const { authorizationStatus } = await notifications.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifications.isChannelBlocked(channelId))
  );
}
