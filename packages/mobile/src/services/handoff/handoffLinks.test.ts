import { expect, test } from "vitest";
import { HOME, MARKET } from "../../../test/routeOptions";
import { handoffLinks } from "./handoffLinks";

const page =
  "https://www.google.com/maps/dir/?api=1&origin=35.66012,139.70639&destination=35.66549,139.76871&travelmode=transit";

test("Android's map app takes the web link itself", () => {
  expect(handoffLinks(HOME, MARKET, "android")).toEqual({ apps: [page], page });
});

test("iOS tries Google Maps, then Apple Maps", () => {
  expect(handoffLinks(HOME, MARKET, "ios")).toEqual({
    apps: [
      "comgooglemaps://?saddr=35.66012,139.70639&daddr=35.66549,139.76871&directionsmode=transit",
      "https://maps.apple.com/?saddr=35.66012,139.70639&daddr=35.66549,139.76871&dirflg=r",
    ],
    page,
  });
});
