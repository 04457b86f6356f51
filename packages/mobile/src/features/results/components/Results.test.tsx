import { beforeEach, expect, jest, test } from "@jest/globals";
import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import type React from "react";
import { AccessibilityInfo, Linking, NativeModules, Platform, RefreshControl } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { timelineSteps } from "@/features/route-detail/lib/timelineSteps";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import { handoffLinks } from "@/services/handoff/handoffLinks";
import { GoogleMap } from "@/services/map/GoogleMap";
import type { Services } from "@/services/services";
import { useJourney } from "@/store/journeyStore";
import { useSearch } from "@/store/searchStore";
import { changeSettings } from "@/store/settingsStore";
import { useTimetableRide } from "@/store/timetableRideStore";
import { passTime, renderApp } from "../../../../test/renderApp";
import { at, byBus, byBusAndTrain, HOME, iso, MARKET, POLES } from "../../../../test/routeOptions";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual<typeof React>("react");
  class StandInMap extends Component<React.PropsWithChildren> {
    animateToRegion() {}
    override render() {
      return this.props.children;
    }
  }
  const parts = { Marker: "Marker", Polyline: "Polyline", PROVIDER_GOOGLE: "google" };
  return { __esModule: true, default: StandInMap, ...parts };
});
jest.mock("@/features/route-detail/lib/timelineSteps", () => {
  const real = jest.requireActual<{ timelineSteps: typeof timelineSteps }>(
    "@/features/route-detail/lib/timelineSteps",
  );
  return { timelineSteps: jest.fn(real.timelineSteps) };
});

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const replies: Record<string, unknown> = {};

function openResults(services?: Partial<Services>) {
  return renderApp({ url: "/results", replies, services });
}

async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await passTime(10);
}

beforeEach(() => {
  useSearch.setState({ origin: CURRENT_LOCATION, destination: MARKET });
  replies["/routes"] = { coverage: "ok", options: [byBusAndTrain(at("8:17"))] };
});

test("results and Leave now are announced; the countdown is silent and redraws only itself", async () => {
  await openResults();
  await tap(/^Leave by 8:12, walk 5 minutes to stop, bus 8:17, arrive 8:44/);
  expect(screen.getByLabelText("Train, Oedo Line, for Ryogoku, Toei Subway, 5 stops")).toBeTruthy();

  jest.mocked(timelineSteps).mockClear();
  await passTime(18_000);
  expect(screen.getByText("41")).toBeTruthy();
  expect(timelineSteps).not.toHaveBeenCalled();

  jest.setSystemTime(at("8:11:30"));
  await passTime(45_000);
  expect(announce.mock.calls.flat()).toEqual(["1 route found", "Leave now"]);
});

test.each(["/results", "/to-station", "/route", "/map", "/stop-timetable"])(
  "%s, opened with nothing to show, leads home",
  async (url) => {
    useSearch.setState({ destination: undefined });
    useJourney.setState({}, true);
    useTimetableRide.setState({}, true);
    expect((await renderApp({ url })).getPathname()).toBe("/");
  },
);

test("a pull, and a new walking speed, each search again", async () => {
  await openResults();
  replies["/routes"] = { coverage: "ok", options: [byBus(at("8:20"), at("8:44"))] };
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await passTime(10);
  expect(screen.getByRole("button", { name: /bus 8:20/ })).toBeTruthy();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);

  replies["/routes"] = { coverage: "ok", options: [byBus(at("8:30"), at("8:54"))] };
  act(() => changeSettings({ walkSpeedMpm: 60 }));
  await passTime(10);
  expect(screen.getByRole("button", { name: /bus 8:30/ })).toBeTruthy();
});

test("a drag holds the rows still, but one that never ends doesn't freeze them", async () => {
  await renderApp({ url: "/results", replies, now: at("8:08:55") });
  jest.setSystemTime(at("8:09:25"));
  fireEvent(screen.getByRole("button", { name: /bus 8:17/ }), "scrollBeginDrag");

  await passTime(6000);
  expect(screen.getByRole("button", { name: /bus 8:17/ })).toBeTruthy();
  await passTime(5000);
  expect(screen.queryByRole("button", { name: /bus 8:17/ })).toBeNull();
});

test("the time is picked with the phone's own picker, in Japan time", async () => {
  await openResults();
  await tap("Set time", "radio");

  const picked = { timestamp: at("9:30"), utcOffset: 540 };
  if (Platform.OS === "ios") {
    const wheels = screen.UNSAFE_getByType(DateTimePicker);
    expect(wheels.props.timeZoneName).toBe("Asia/Tokyo");
    fireEvent(wheels, "valueChange", { nativeEvent: picked }, new Date(picked.timestamp));
  } else {
    const { open } = NativeModules.RNCTimePicker;
    open.mockResolvedValue({ action: "timeSetAction", ...picked });
    await tap(/^Time/);
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ timeZoneName: "Asia/Tokyo" }));
  }
  await tap("Search");
  expect(screen.getByRole("radio", { name: "Leave at 9:30", checked: true })).toBeTruthy();
});

test("with no map app, the handoff opens its web page; with no browser, it says so", async () => {
  replies["/routes"] = { coverage: "ok", reason: "short_walk" };
  const openURL = jest.mocked(Linking.openURL).mockRejectedValue(new Error("No app"));
  await openResults();
  expect(announce).toHaveBeenLastCalledWith("It’s close enough to walk.");
  await tap("Open in map app");

  const { apps, page } = handoffLinks(HOME, MARKET, Platform.OS);
  expect(openURL.mock.calls.flat()).toEqual(apps);
  expect(openBrowserAsync).toHaveBeenCalledWith(page);

  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error("No browser"));
  await tap("Open in map app");
  expect(announce).toHaveBeenLastCalledWith("Couldn’t open it on this device.");
});

test("a build with a key draws the way on Google's map, and moves it to a stop", async () => {
  const move = jest.spyOn(MapView.prototype, "animateToRegion");
  await openResults({ StreetMap: GoogleMap });
  await tap("Map");
  const map = screen.UNSAFE_getByType(MapView);
  expect(map.props.provider).toBe("google");

  fireEvent(map, "mapReady");
  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(5);
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(6);

  await tap(/^Aoyama Gakuin/);
  expect(move.mock.lastCall?.[0].longitude).toBeCloseTo((HOME.lon + POLES.aoyama.lon) / 2, 6);
});

test("the diagram, the driver's card and the timetable draw on a phone", async () => {
  const names = { ja: "都01" };
  replies["/stop-timetable"] = {
    names: POLES.aoyama.names,
    date: "2026-12-03",
    lines: [{ lineNames: names, headsignNames: { ja: "" }, operatorNames: names }],
    departures: [{ depart: iso("8:17"), line: 0, goesThere: true }],
  };
  await openResults();
  await tap(/^Leave by/);

  await tap("Show the driver");
  expect(screen.getByLabelText(/^ろっぽんぎえきまえで降ります/).props.accessibilityLanguage).toBe(
    "ja",
  );
  await tap("Close");

  await tap("Timetable");
  expect(screen.getByRole("button", { name: "8:17, 都01, Next, Yours" })).toBeTruthy();
  await tap("Back");

  await tap("Map");
  const diagram = screen.getByLabelText("A map of the places listed below");
  const layout = { width: 300, height: 300 };
  fireEvent(
    diagram.find(({ props }) => props.onLayout),
    "layout",
    { nativeEvent: { layout } },
  );
  expect(diagram.findAll(({ props }) => props.points, { deep: false })).toHaveLength(5);
});
