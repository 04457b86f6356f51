import { expect, test } from "vitest";
import { anonymousPoint, estimatedWalkMetres } from "./geo";
import { nameIn } from "./names";
import { routesReplySchema, routesRequestSchema } from "./route";

const origin = { lat: 35.65905, lon: 139.70028 };
const ends = { origin, destination: { lat: 35.66277, lon: 139.73118 } };
const time = "2026-12-03T08:00:00+09:00";

test("a search takes a whole place, keeps only its position, and fills in the defaults", () => {
  const place = { ...origin, id: "home", kind: "address", name: "Home" };
  expect(routesRequestSchema.parse({ ...ends, origin: place })).toEqual({
    ...ends,
    walkSpeedMpm: 80,
    marginMin: 3,
    language: "ja",
  });
});

test.each([
  [{ departAt: "2026-12-03T08:00+09:00" }, true],
  [{ departAt: "2026-12-02T23:00:00.123Z", lastBus: true }, true],
  [{ departAt: "2026-12-03T08:00:00" }, false],
  [{ departAt: "2026-02-30T08:00:00+09:00" }, false],
  [{ departAt: time, arriveBy: time }, false],
  [{ walkSpeedMpm: 0 }, false],
  [{ marginMin: 11 }, false],
])("a search with %j is valid: %s", (fields, isValid) => {
  expect(routesRequestSchema.safeParse({ ...ends, ...fields }).success).toBe(isValid);
});

test("a reply needs no more than its coverage", () => {
  expect(routesReplySchema.parse({ coverage: "none" })).toEqual({
    coverage: "none",
    stops: [],
    options: [],
  });
});

test("a place leaves the phone as two five-decimal numbers", () => {
  expect(anonymousPoint({ lat: 35.659_054_9, lon: 139.700_275_1, name: "Home" })).toEqual(origin);
});

test("a walk with no streets is the great circle × 1.3", () => {
  expect(estimatedWalkMetres({ lat: 35, lon: 135 }, { lat: 35.01, lon: 135 })).toBe(1446);
});

test("a name falls back from Vietnamese to English to Japanese", () => {
  const ja = "渋谷駅";
  expect(nameIn({ ja, en: "Shibuya Station", vi: "Ga Shibuya" }, "vi")).toBe("Ga Shibuya");
  expect(nameIn({ ja, en: "Shibuya Station" }, "vi")).toBe("Shibuya Station");
  expect(nameIn({ ja, vi: "Ga Shibuya" }, "en")).toBe(ja);
});
