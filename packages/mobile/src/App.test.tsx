import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { AccessibilityInfo, Linking, Modal, Platform } from "react-native";
import { deviceLocator } from "@/services/location/deviceLocator";
import { savePlace, useSavedPlaces } from "@/store/savedPlacesStore";
import { resetSearch } from "@/store/searchStore";
import { useSettings } from "@/store/settingsStore";
import { awayFromApp, passTime, renderApp } from "../test/renderApp";
import { HOME, MARKET } from "../test/routeOptions";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: {} })),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
const location = jest.mocked(Location);

const button = (name: string | RegExp) => screen.getByRole("button", { name });
const labels = () => useSavedPlaces.getState().places.map(({ label }) => label);

async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await passTime(0);
}

beforeEach(resetSearch);

it("finds a place, saves it by a long press and makes it the destination", async () => {
  await renderApp({ replies: { "/places": { places: [MARKET] } } });
  expect(button("Search")).toBeDisabled();

  await press("To: Choose a destination");
  const field = screen.getByLabelText("Station, bus stop or address");
  fireEvent.changeText(field, "tsukiji");
  await passTime(300);
  await passTime(1);
  // Writing text back into the field would end a Japanese or Vietnamese composition.
  expect(field.props).toMatchObject({ autoFocus: true, defaultValue: "" });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("1 place found");

  fireEvent(button(/^Tsukiji/), "longPress");
  fireEvent.changeText(screen.getByLabelText("Label"), "Work");
  await press("Save");
  await press(/^Tsukiji/);

  expect(button("To: Work")).toBeOnTheScreen();
  expect(button("Search")).toBeEnabled();
});

it("says so when the device loses its connection, and looks again on return to the app", async () => {
  await renderApp({ url: "/place-search" });
  const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls.slice(-1);

  act(() => report({ isConnected: null } as NetInfoState));
  expect(screen.queryByText(/No connection/)).toBeNull();
  act(() => report({ isConnected: false } as NetInfoState));
  expect(screen.getByText("No connection – check your network")).toBeOnTheScreen();

  await awayFromApp(() => expect(NetInfo.refresh).not.toHaveBeenCalled());
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("lets a screen reader move, rename and delete saved places by named actions", async () => {
  await renderApp({ url: "/saved-places" });
  await act(async () => {
    savePlace(HOME, "Flat");
    savePlace(MARKET, "Work");
  });
  await passTime(100);
  const perform = async (actionName: string) => {
    fireEvent(button(/^Work/), "accessibilityAction", { nativeEvent: { actionName } });
    await passTime(100);
  };

  await perform("moveUp");
  expect(labels()).toEqual(["Work", "Flat"]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Work is now number 1 of 2",
  );

  await perform("rename");
  // Android's back button.
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(screen.queryByLabelText("Label")).toBeNull();

  await perform("delete");
  expect(labels()).toEqual(["Flat"]);
});

it("applies the system's text size once, and takes the margin from the slider", async () => {
  const textSize = { scale: () => 3, subscribe: () => () => {} };
  await renderApp({ url: "/settings", services: { textSize } });
  expect(screen.getByText("Walking speed")).toHaveStyle({ fontSize: 45 });
  expect(screen.getByText("Walking speed")).toHaveProp("allowFontScaling", false);

  fireEvent(screen.getByTestId("margin-slider", { hidden: true }), "valueChange", 7);
  await press("Privacy");

  expect(useSettings.getState().marginMin).toBe(7);
  expect(screen.getByText("Sorosoro never keeps where you are")).toBeOnTheScreen();
});

describe("the device's location", () => {
  function phoneHas(permission: object, switchedOn = true) {
    const response = permission as Location.LocationPermissionResponse;
    location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
    location.getForegroundPermissionsAsync.mockResolvedValue(response);
    location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  }

  it.each<[string, object, boolean]>([
    ["precise", { granted: true, ios: { accuracy: "full" } }, true],
    ["approximate", { granted: true, ios: { accuracy: "reduced" } }, true],
    ["approximate", { granted: true, android: { accuracy: "coarse" } }, true],
    ["denied", { granted: false, canAskAgain: false }, true],
    ["off", { granted: true }, false],
  ])("is %s with %j, and brings no prompt", async (expected, permission, switchedOn) => {
    phoneHas(permission, switchedOn);
    expect(await deviceLocator.requestAccess()).toBe(expected);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("is asked for when needed, and not when its status is read", async () => {
    phoneHas({ granted: false, canAskAgain: true });
    expect(await deviceLocator.access()).toBe("unasked");
    expect(await deviceLocator.requestAccess()).toBe("denied");
    expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("is asked for no finer than iOS can give at once indoors", async () => {
    await deviceLocator.position();
    expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy[Platform.OS === "ios" ? "Balanced" : "High"],
    });
  });

  it("leads to the settings page that has its switch", async () => {
    phoneHas({ granted: true }, false);
    await deviceLocator.openSettings();
    expect(
      Platform.OS === "android" ? Linking.sendIntent : Linking.openSettings,
    ).toHaveBeenCalled();
  });
});
