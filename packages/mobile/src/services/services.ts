import type { AxiosInstance } from "axios";
import { createContext, use } from "react";
import type { Locator } from "./location/locator";
import type { StreetMap } from "./map/mapScene";
import type { Network } from "./network/network";
import type { OnNotificationTap } from "./notifications/notificationTaps";
import type { SetOffAlert } from "./set-off-alert/setOffAlert";
import type { TextSize } from "./text-size/textSize";
import type { TimePicker } from "./time-picker/timePicker";
import type { TripDisplay } from "./trip-display/tripDisplay";

/** Everything outside the app that it talks to. The entry point chooses the implementations. */
export interface Services {
  api: AxiosInstance;
  locator: Locator;
  network: Network;
  onNotificationTap: OnNotificationTap;
  setOffAlert: SetOffAlert;
  /** Without one, the map is drawn as a diagram. */
  StreetMap?: StreetMap;
  textSize: TextSize;
  TimePicker: TimePicker;
  tripDisplay: TripDisplay;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs AppProviders above it");
  return services;
}
