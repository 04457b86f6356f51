import { expect, test } from "vitest";
import { at, byBus, byBusAndTrain, POLES } from "../../../../test/routeOptions";
import { spokenOption } from "./spokenOption";

const option = byBus(at("8:17:50"), at("8:40"), { from: { ...POLES.aoyama, bay: "2" } });
const tight = { option, comfort: "tight", slackMin: 1 } as const;

test("the times come first, then line, headsign, stop, bay and tightness", () => {
  expect(spokenOption(tight, 3, at("8:11"), "en")).toBe(
    "Leave by 8:12, walk 5 minutes to stop, bus 8:17, arrive 8:40. 都01, for Shimbashi, from Aoyama Gakuin, Bay 2. Tight, 1 minute to spare",
  );
});

test("in Japanese, names are spoken from their readings", () => {
  const spoken = spokenOption(tight, 3, at("8:11"), "ja");
  expect(spoken).toContain("しんばしえきまえゆき、あおやまがくいんまえから乗車、2番のりば");
  expect(spoken).not.toMatch(/新橋|青山/);
});

test("whatever a row shows in a badge is also said", () => {
  const last = { ...byBusAndTrain(at("8:17"), { signalDriver: true }), isLast: true, fareYen: 430 };
  const judged = { option: last, comfort: "recommended", slackMin: 9 } as const;
  expect(spokenOption(judged, 3, at("8:03"), "en")).toMatch(
    /Set off at 8:09\. Includes a train\. 1 change\. Last bus\. Signal the driver\. ¥430$/,
  );
});
