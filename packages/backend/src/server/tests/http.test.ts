import { once } from "node:events";
import { gzipSync } from "node:zlib";
import { Validator } from "@seriousme/openapi-schema-validator";
import { routesReplySchema } from "@sorosoro/contract";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { postJson, startTestServer } from "../../../test/testServer";
import { createLogger } from "../logger";
import { postHead, rawRequest } from "./rawRequest";
import { createTownDatabase, NOW, SEARCH } from "./town";

const APP_ORIGIN = "https://app.example";
let town;
let server;

beforeAll(async () => {
  town = await createTownDatabase();
  server = await startTestServer(town.database, { environment: { CORS_ORIGINS: APP_ORIGIN } });
});
afterAll(async () => {
  await server.stop();
  await town.drop();
});

async function startAnother(options) {
  const another = await startTestServer(town.database, options);
  onTestFinished(another.stop);
  return another;
}

const get = (path, headers) => fetch(server.url + path, { headers });
const search = (headers) => postJson(`${server.url}/routes`, SEARCH, headers);

describe("replies", () => {
  it.each(["/healthz", "/places?q=Castle", "/nowhere"])(
    "%s has the security headers",
    async (path) => {
      const headers = Object.fromEntries((await get(path)).headers);
      expect(headers).toMatchObject({
        "cache-control": "no-store",
        "content-security-policy": expect.stringContaining("default-src 'none'"),
        "referrer-policy": "no-referrer",
        "strict-transport-security": expect.stringContaining("max-age=31536000"),
        "x-content-type-options": "nosniff",
      });
      expect(headers).not.toHaveProperty("x-powered-by");
      expect(headers).not.toHaveProperty("etag");
    },
  );

  it.each([
    ["gzip, deflate, br", "br"],
    ["gzip", "gzip"],
  ])("are compressed for a caller that accepts %s", async (codings, coding) => {
    const [packed, plain] = await Promise.all(
      [codings, `${coding};q=0`].map((accepted) => search({ "Accept-Encoding": accepted })),
    );
    expect(packed.headers.get("Content-Encoding")).toBe(coding);
    expect(packed.headers.get("Content-Type")).toBe("application/json; charset=utf-8");
    expect(packed.headers.get("Vary")).toContain("Accept-Encoding");
    expect(plain.headers.get("Content-Encoding")).toBeNull();
    expect(packed.headers.get("Content-Length") * 3).toBeLessThan(
      +plain.headers.get("Content-Length"),
    );
    const { options } = routesReplySchema.parse(await packed.json());
    expect(options).toHaveLength(6);
    expect((await plain.json()).options).toEqual(options);
  });
});

describe("a caller's mistake", () => {
  const json = { "Content-Type": "application/json" };
  const body = JSON.stringify(SEARCH);

  it.each([
    [404, "not_found", "/route", { headers: json, body }],
    [405, "method_not_allowed", "/places", { headers: json, body }],
    [405, "method_not_allowed", "/routes", { method: "GET" }],
    [400, "invalid_json", "/routes", { headers: json, body: body.slice(0, -1) }],
    [400, "invalid_request", "/routes", { headers: json, body: "{}" }],
    [413, "too_large", "/routes", { headers: json, body: body.padEnd(16 * 1024 + 1) }],
    [415, "unsupported_media_type", "/routes", { body }],
    [
      415,
      "unsupported_media_type",
      "/routes",
      { headers: { "Content-Type": "application/json; charset=shift_jis" }, body },
    ],
    [
      415,
      "unsupported_media_type",
      "/routes",
      { headers: { ...json, "Content-Encoding": "gzip" }, body: gzipSync(body) },
    ],
  ])("is a %i, %s, at %s", async (status, code, path, request) => {
    const reply = await fetch(server.url + path, { method: "POST", ...request });
    expect(reply.status).toBe(status);
    expect(await reply.json()).toEqual({ error: { code, message: expect.any(String) } });
  });

  it("is refused at once if it announces a huge body", async () => {
    const { socket } = rawRequest(server.url, postHead("/routes", 1e9));
    expect(String(await once(socket, "data"))).toContain("HTTP/1.1 413");
    socket.destroy();
  });

  it("is refused if it sends a large body unannounced", async () => {
    const stream = new Blob([body.padEnd(20_000)]).stream();
    const request = { method: "POST", headers: json, body: stream, duplex: "half" };
    expect((await fetch(`${server.url}/routes`, request)).status).toBe(413);
  });
});

describe("CORS", () => {
  const allowed = (reply) => reply.headers.get("Access-Control-Allow-Origin");

  it("lets a configured origin search, and no other", async () => {
    const preflight = await fetch(`${server.url}/routes`, {
      method: "OPTIONS",
      headers: { Origin: APP_ORIGIN, "Access-Control-Request-Method": "POST" },
    });
    expect([preflight.status, allowed(preflight)]).toEqual([204, APP_ORIGIN]);
    expect(allowed(await search({ Origin: APP_ORIGIN }))).toBe(APP_ORIGIN);
    expect(allowed(await search({ Origin: `${APP_ORIGIN}.example` }))).toBeNull();
  });

  it("is off until an origin is configured", async () => {
    const { url } = await startAnother();
    expect(allowed(await postJson(`${url}/routes`, SEARCH, { Origin: APP_ORIGIN }))).toBeNull();
  });
});

describe("the rate limit", () => {
  async function statusesFrom(environment, forwardedFor) {
    const { url } = await startAnother({
      environment: { RATE_LIMIT_PER_MIN: "2", ...environment },
    });
    const statuses = [];
    for (const addresses of forwardedFor) {
      const reply = await postJson(`${url}/routes`, SEARCH, { "X-Forwarded-For": addresses });
      statuses.push(reply.status);
    }
    return statuses;
  }

  it("says when to come back, and spares the health checks", async () => {
    const { url } = await startAnother({ environment: { RATE_LIMIT_PER_MIN: "1" } });
    await postJson(`${url}/routes`, SEARCH);
    const refused = await fetch(`${url}/places?q=Castle`);
    expect([refused.status, (await refused.json()).error.code]).toEqual([429, "rate_limited"]);
    expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
    expect((await fetch(`${url}/healthz`)).status).toBe(200);
    expect((await fetch(`${url}/readyz`)).status).toBe(200);
  });

  it("ignores a forged address when there is no proxy", async () => {
    const forged = ["192.0.2.1", "192.0.2.2", "192.0.2.3"];
    expect(await statusesFrom({}, forged)).toEqual([200, 200, 429]);
  });

  it.each(["1", "true", "127.0.0.1"])(
    "believes only the proxy when TRUST_PROXY=%s",
    async (TRUST_PROXY) => {
      const forged = [1, 2, 3].map((host) => `192.0.2.${host}, 198.51.100.7`);
      const statuses = await statusesFrom({ TRUST_PROXY }, [...forged, "198.51.100.8"]);
      expect(statuses).toEqual([200, 200, 429, 200]);
    },
  );

  it.each([
    ["ports", ["192.0.2.1:5001", "192.0.2.1:5002", "192.0.2.1"]],
    ["the addresses of one IPv6 network", ["2001:db8::1", "[2001:db8::2]:5001", "2001:db8::3"]],
  ])("counts one caller across %s", async (_what, addresses) => {
    expect(await statusesFrom({ TRUST_PROXY: "1" }, addresses)).toEqual([200, 200, 429]);
  });
});

describe("/openapi.json", () => {
  it("is valid OpenAPI, and every path in it is served", async () => {
    const description = await (await get("/openapi.json")).json();
    expect(await new Validator().validate(description)).toEqual({ valid: true });
    const { schema } = description.paths["/routes"].post.requestBody.content["application/json"];
    expect(schema.required).toEqual(["origin", "destination"]);

    for (const [path, methods] of Object.entries(description.paths)) {
      const reply = await (methods.post ? postJson(server.url + path, {}) : get(path));
      expect([200, 400], path).toContain(reply.status);
    }
  });
});

describe("what an operator sees", () => {
  it("is a line of JSON for each request", async () => {
    const lines = [];
    const logger = createLogger("info", { write: (line) => lines.push(JSON.parse(line)) });
    const { url } = await startAnother({ logger });
    await postJson(`${url}/routes`, SEARCH);
    await expect
      .poll(() => lines.find(({ msg }) => msg === "request"))
      .toMatchObject({ level: "info", path: "/routes", status: 200, ms: expect.any(Number) });
  });

  it("is latency, failures and each feed's dates, on the metrics port alone", async () => {
    const { url, metricsUrl } = await startAnother({
      now: () => NOW,
      environment: { METRICS_PORT: "0" },
    });
    await postJson(`${url}/routes`, SEARCH);
    await postJson(`${url}/routes`, {});
    expect((await fetch(`${url}/metrics`)).status).toBe(404);

    const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
    expect(metrics.split("\n")).toEqual(
      expect.arrayContaining([
        'sorosoro_request_duration_seconds_count{path="/routes",status="200"} 1',
        'sorosoro_request_duration_seconds_count{path="/routes",status="400"} 1',
        'sorosoro_feed_age_days{feed="town"} 32',
        'sorosoro_feed_days_left{feed="town"} 28',
        'sorosoro_task_failures_total{task="timetable"} 0',
        expect.stringMatching(/^process_resident_memory_bytes \d+/),
      ]),
    );
  });
});
