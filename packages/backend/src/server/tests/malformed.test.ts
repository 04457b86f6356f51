import { errorReplySchema } from "@sorosoro/contract";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { postJson, startTestServer } from "../../../test/testServer";
import { ENDPOINTS } from "../endpoints";
import { createTownDatabase, NOW, SEARCH } from "./town";

const RUNS = { seed: 7, numRuns: 100 };
const pathsThatTake = (part) => [...ENDPOINTS.keys()].filter((path) => ENDPOINTS.get(path)[part]);

let town;
let server;
let rideId;

beforeAll(async () => {
  town = await createTownDatabase();
  server = await startTestServer(town.database, { now: () => NOW });
  const { options } = await (await postJson(`${server.url}/routes`, SEARCH)).json();
  rideId = options[0].legs.find(({ mode }) => mode === "bus").rideId;
});
afterAll(async () => {
  await server.stop();
  await town.drop();
});

/** Whatever is sent gets an answer that fits the contract, or a 4xx in the usual shape. */
function expectAnswersOrRefusals(path, inputs, send) {
  const property = fc.asyncProperty(inputs, async (input) => {
    const reply = await send(server.url + path, input);
    expect(reply.status).toBeLessThan(500);
    (reply.ok ? ENDPOINTS.get(path).reply : errorReplySchema).parse(await reply.json());
  });
  return fc.assert(property, RUNS);
}

const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({
    unit: fc.constantFrom(..."\0'\"\\%_$:?;-/|,. 　ーっ駅丁目〒一0123é", "\ud800", "Castle"),
  }),
  fc.constantFrom("__proto__", "constructor", "-1", "1e999", "NaN", "99999999999999999999"),
);

/** The text with a stretch of it replaced. */
function damaged(text) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(6), awkwardText)
    .map(([at, length, other]) => text.slice(0, at) + other + text.slice(at + length));
}

const validBody = () => ({ ...SEARCH, rideId, rideIds: [rideId] });

describe.each(pathsThatTake("body"))("POST %s", (path) => {
  const headers = { "Content-Type": "application/json" };

  it("takes any bytes", async () => {
    const bodies = fc.oneof(fc.uint8Array(), fc.json(), damaged(JSON.stringify(validBody())));
    await expectAnswersOrRefusals(path, bodies, (url, body) =>
      fetch(url, { method: "POST", headers, body }),
    );
  });

  it("takes any value in any field", async () => {
    const fields = fc.constantFrom(...Object.keys(ENDPOINTS.get(path).body.shape), "__proto__");
    const values = fc.oneof(fc.jsonValue(), awkwardText, fc.constant(undefined));
    const bodies = fc
      .tuple(fields, values)
      .map(([field, value]) => ({ ...validBody(), [field]: value }));
    await expectAnswersOrRefusals(path, bodies, postJson);
  });
});

it.each(["/rides", "/trip-status", "/stop-timetable"])(
  "POST %s takes a damaged ride id",
  async (path) => {
    const bodies = damaged(rideId).map((id) => ({ rideId: id, rideIds: [rideId, id] }));
    await expectAnswersOrRefusals(path, bodies, postJson);
  },
);

it("POST /routes takes any place on Earth, at any time", async () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.oneof(
    fc.constantFrom(SEARCH.origin, SEARCH.destination),
    fc.record({ lat: degrees(90), lon: degrees(180) }),
  );
  const time = fc.oneof(
    fc.date({ min: new Date(0), max: new Date("9999"), noInvalidDate: true }),
    fc.constantFrom("1970-01-01T00:00+23:59", "9998-12-31T23:59:59.999-23:59", "2026-02-30T08:00Z"),
    damaged(SEARCH.departAt),
  );
  const when = fc.oneof(
    fc.record({ departAt: time, lastBus: fc.boolean() }),
    fc.record({ arriveBy: time }),
  );
  const bodies = fc
    .tuple(point, point, when)
    .map(([origin, destination, rest]) => ({ origin, destination, ...rest }));
  await expectAnswersOrRefusals("/routes", bodies, postJson);
});

it("POST /routes takes any headers", async () => {
  const names = fc.constantFrom(
    "Accept",
    "Accept-Encoding",
    "Content-Encoding",
    "Content-Type",
    "Origin",
  );
  const values = fc.oneof(
    fc.string(),
    fc.string().map((rest) => `application/json;${rest}`),
  );
  await expectAnswersOrRefusals("/routes", fc.dictionary(names, values), (url, headers) =>
    postJson(url, SEARCH, headers),
  );
});

it.each(pathsThatTake("query"))("GET %s takes any query", async (path) => {
  const names = fc.constantFrom("q", "q", "q[]", "language", "__proto__", "%");
  const values = fc.oneof(
    { weight: 5, arbitrary: awkwardText.map((text) => encodeURIComponent(text.toWellFormed())) },
    fc.constantFrom("%", "%E6%B8", "%8Fa%92J", "en"),
  );
  const queries = fc.array(
    fc.tuple(names, values).map((pair) => pair.join("=")),
    { maxLength: 2 },
  );
  await expectAnswersOrRefusals(path, queries, (url, pairs) => fetch(`${url}?${pairs.join("&")}`));
});
