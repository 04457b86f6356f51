import { readdirSync } from "node:fs";
import { routesReplySchema } from "@sorosoro/contract";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { readCases, realDataPath } from "../../../test/realData";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson, startTestServer } from "../../../test/testServer";
import { importFeed } from "../../feeds/importFeed";

describe.each(["kumamoto", "tokyo"])("%s", (city) => {
  let store;
  let server;

  beforeAll(async () => {
    store = await createTestDatabase();
    const files = readdirSync(realDataPath("data/gtfs")).filter((file) =>
      file.startsWith(`${city}-`),
    );
    for (const file of files) await importFeed(store.database, realDataPath("data/gtfs", file));
    server = await startTestServer(store.database);
  });

  afterAll(async () => {
    await server?.stop();
    await store.drop();
  });

  test.each(readCases(`journeys-${city}.jsonl`))("$near", async (expected) => {
    const response = await postJson(`${server.url}/routes`, expected.request);
    const { options } = routesReplySchema.parse(await response.json());
    const recommended = options.filter(({ isTight }) => !isTight);
    const directArrivals = recommended
      .filter(({ legs }) => legs.filter(({ mode }) => mode !== "walk").length === 1)
      .map(({ arrive }) => arrive.slice(11, 16));

    expect(recommended[0]?.arrive ?? null).toBe(expected.earliestArrival);
    expect([...new Set(directArrivals)]).toEqual(expected.directArrivals);
  });
});
