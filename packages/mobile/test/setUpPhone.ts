import { beforeEach, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import "@shopify/flash-list/jestSetup";
import "expo-router/testing-library";
import { NativeModules } from "react-native";
import { allowed, notifyKit, systemSettings, tripActivity } from "./nativeModules";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-localization", () => ({
  ...jest.requireActual<object>("expo-localization"),
  getCalendars: () => [{ timeZone: require("./nativeModules").systemSettings.timeZone }],
}));
// FlashList's set-up gives rows a size, but its mock of the list itself is undefined.
jest.dontMock("@shopify/flash-list");
// expo-router forces this mock, which lacks exports that the app uses.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

NativeModules.NotifeeApiModule = notifyKit;
// On Android the date picker looks for its dialogs as soon as it is imported.
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}
Object.assign(globalThis.expo.modules, { TripActivity: tripActivity });

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  Object.assign(systemSettings, allowed());
});
