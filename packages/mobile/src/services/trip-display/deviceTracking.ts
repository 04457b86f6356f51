import { requireNativeModule } from "expo";
import { createURL, openSettings } from "expo-linking";
import { Platform } from "react-native";
import notifee from "react-native-notify-kit";
import { watchNotificationTaps } from "@/services/notifications/notificationTaps";
import type { Services } from "@/services/services";
import { notificationAlert } from "@/services/set-off-alert/notificationAlert";
import { liveActivityDisplay, type TripActivityModule } from "./liveActivityDisplay";
import { notificationDisplay } from "./notificationDisplay";

export type TrackingServices = Pick<Services, "tripDisplay" | "setOffAlert" | "onNotificationTap">;

/** The real Lock Screen, alert and taps of the phone that the app is running on. */
export function deviceTracking(): TrackingServices {
  const isIos = Platform.OS === "ios";
  return {
    tripDisplay: isIos
      ? liveActivityDisplay(
          requireNativeModule<TripActivityModule>("TripActivity"),
          createURL("trip"),
          openSettings,
        )
      : notificationDisplay(notifee, openSettings),
    setOffAlert: notificationAlert(notifee, isIos ? "ios" : "android", openSettings),
    onNotificationTap: watchNotificationTaps(),
  };
}
