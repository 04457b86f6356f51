import { requireNativeModule } from "expo";
import { createURL, openSettings } from "expo-linking";
import { Platform } from "react-native";
import notifee from "react-native-notify-kit";
import { watchNotificationTaps } from "@/services/notifications/notificationTaps";
import type { Services } from "@/services/services";
import { androidAlert, iosAlert } from "@/services/set-off-alert/notificationAlert";
import { liveActivityDisplay, type TripActivityModule } from "./liveActivityDisplay";
import { notificationDisplay } from "./notificationDisplay";

export type TrackingServices = Pick<Services, "tripDisplay" | "setOffAlert" | "onNotificationTap">;

/** The real Lock Screen, alert and taps of the phone that the app is running on. */
export function deviceTracking(): TrackingServices {
  const onNotificationTap = watchNotificationTaps();
  if (Platform.OS === "android") {
    return {
      tripDisplay: notificationDisplay(notifee, openSettings),
      setOffAlert: androidAlert(notifee, openSettings),
      onNotificationTap,
    };
  }
  const activity = requireNativeModule<TripActivityModule>("TripActivity");
  return {
    tripDisplay: liveActivityDisplay(activity, createURL("trip"), openSettings),
    setOffAlert: iosAlert(notifee, activity, openSettings),
    onNotificationTap,
  };
}
