import { registerRootComponent } from "expo";
import { createApiClient } from "@/api/client";
import { App } from "@/App";
import { checkedApiUrl } from "@/config/apiUrl";
import { deviceLocator } from "@/services/location/deviceLocator";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import type { Services } from "@/services/services";
import { deviceTextSize } from "@/services/text-size/deviceTextSize";

const services: Services = {
  api: createApiClient(checkedApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__)),
  locator: deviceLocator,
  network: deviceNetwork,
  textSize: deviceTextSize,
};

registerRootComponent(() => <App services={services} />);
