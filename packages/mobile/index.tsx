import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApiClient } from "@/api/client";
import { App } from "@/App";
import { checkedApiUrl } from "@/config/apiUrl";
import { deviceLocator } from "@/services/location/deviceLocator";
import { GoogleMap } from "@/services/map/GoogleMap";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import type { Services } from "@/services/services";
import { deviceTextSize } from "@/services/text-size/deviceTextSize";
import { DeviceTimePicker } from "@/services/time-picker/DeviceTimePicker";
import { deviceTracking } from "@/services/trip-display/deviceTracking";

const services: Services = {
  api: createApiClient(checkedApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__)),
  locator: deviceLocator,
  network: deviceNetwork,
  // With no key, Google's map view crashes the app.
  StreetMap: Constants.expoConfig?.extra?.hasMapsKey ? GoogleMap : undefined,
  textSize: deviceTextSize,
  TimePicker: DeviceTimePicker,
  ...deviceTracking(),
};

registerRootComponent(() => <App services={services} />);
