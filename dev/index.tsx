import { App } from "@sorosoro/mobile/src/App";
import { registerRootComponent } from "expo";
import { type ReactNode, use } from "react";
import { Platform } from "react-native";
import type { Services } from "@/services/services";
import { DeviceTimePicker } from "@/services/time-picker/DeviceTimePicker";
import { setUpBrowserPage } from "./phone/browserPage";
import { BrowserTimePicker } from "./phone/BrowserTimePicker";
import { useControls } from "./phone/controls";
import { createDevApi } from "./phone/devApi";
import { useSystem } from "./phone/lock-screen/standInSystem";
import { standInTracking } from "./phone/lock-screen/standInTracking";
import { ControlsTab } from "./phone/panel/ControlsTab";
import { standInLocator } from "./phone/standInLocator";
import { standInNetwork } from "./phone/standInNetwork";
import { standInTextSize } from "./phone/standInTextSize";

const services: Services = {
  api: createDevApi(),
  locator: standInLocator,
  network: standInNetwork,
  textSize: standInTextSize,
  TimePicker: Platform.OS === "web" ? BrowserTimePicker : DeviceTimePicker,
  ...standInTracking,
};

const controlsLoaded = Promise.all([useControls.load(), useSystem.load()]);

function DevApp(): ReactNode {
  use(controlsLoaded);
  return (
    <App services={services}>
      <ControlsTab />
    </App>
  );
}

if (Platform.OS === "web") setUpBrowserPage();
registerRootComponent(DevApp);
