import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import type { LocationAccess, Locator } from "./locator";

// Asked for 10 m, iOS holds back its answer for 10 s wherever it can't reach that, as indoors. Asked
// for 100 m, it gives the first fix that is that good. Android would then leave the satellites out.
const ACCURACY = Platform.OS === "ios" ? Location.Accuracy.Balanced : Location.Accuracy.High;

function precisionOf({
  ios,
  android,
}: Location.LocationPermissionResponse): "precise" | "approximate" {
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
}

async function access(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "off";
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted) return precisionOf(permission);
  return permission.canAskAgain ? "unasked" : "denied";
}

export const deviceLocator: Locator = {
  access,

  async requestAccess() {
    // Asking a rider who chose "approximate" would show Android's upgrade prompt at every search.
    const known = await access();
    if (known !== "unasked") return known;
    const permission = await Location.requestForegroundPermissionsAsync();
    return permission.granted ? precisionOf(permission) : "denied";
  },

  async position() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: ACCURACY });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },

  async openSettings() {
    // Android keeps the master switch on a page of its own. iOS has no public link to that page.
    if (Platform.OS === "android" && (await access()) === "off") {
      await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
    } else {
      await Linking.openSettings();
    }
  },
};
