import { execFile } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { startDatabaseProxy } from "../../../test/databaseProxy";
import { buildElsewhere, startServerProcess } from "../../../test/serverProcess";
import { createTestDatabase } from "../../../test/testDatabase";
import { postJson } from "../../../test/testServer";
import { postHead, rawRequest } from "./rawRequest";
import { SEARCH, townFeed } from "./town";

let built;
let store;

beforeAll(async () => {
  [built, store] = await Promise.all([buildElsewhere(), createTestDatabase()]);
  await store.database.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  await run(["data.js", "import", townFeed()]);
});
afterAll(() => Promise.all([built.remove(), store.drop()]));

function run([program, ...words], environment) {
  return promisify(execFile)(process.execPath, [join(built.folder, program), ...words], {
    cwd: built.folder,
    env: { DATABASE_URL: store.url, PORT: "0", ...environment },
  });
}

async function start() {
  const server = await startServerProcess(built.folder, { DATABASE_URL: store.url });
  onTestFinished(server.stop);
  return server;
}

describe("the build, away from the repository and its packages", () => {
  it("answers from the feed that its own data command imported", async () => {
    const { url } = await start();
    expect((await (await postJson(`${url}/routes`, SEARCH)).json()).options).toHaveLength(6);
    expect((await (await fetch(`${url}/places?q=Castle`)).json()).places[0].name).toBe("Castle");
    expect((await fetch(`${url}/sources`, { headers: { Accept: "text/html" } })).status).toBe(200);
    expect((await fetch(`${url}/openapi.json`)).status).toBe(200);
  });

  it("on SIGTERM takes no new caller, finishes the search in flight, logs it and exits", async () => {
    const server = await start();
    const body = JSON.stringify(SEARCH);
    const inFlight = rawRequest(server.url, postHead("/routes", body.length) + body.slice(0, 20));
    const isListening = async () =>
      (await rawRequest(server.url, "GET /healthz HTTP/1.0\r\n\r\n").reply) !== "";
    expect(await isListening()).toBe(true);

    const exitStatus = server.stop();
    await expect.poll(isListening, { timeout: 5000 }).toBe(false);
    inFlight.socket.write(body.slice(20));

    const [head, reply] = (await inFlight.reply).split("\r\n\r\n");
    expect(head).toContain("200 OK");
    expect(JSON.parse(reply).options).toHaveLength(6);
    expect(await exitStatus).toBe(0);
    const log = server.output().trim().split("\n").map(JSON.parse);
    expect(log.at(-1)).toMatchObject({ path: "/routes", status: 200 });
  });

  it("on SIGTERM answers every caller that had connected, though not yet accepted", async () => {
    const server = await start();
    const body = JSON.stringify(SEARCH);
    const request = postHead("/routes", body.length) + body;
    const callers = Array.from({ length: 30 }, () => rawRequest(server.url, request));
    await Promise.all(callers.map(({ socket }) => once(socket, "connect")));
    expect(await server.stop()).toBe(0);
    for (const { reply } of callers) expect(await reply).toContain("200 OK");
  });

  it("refuses plain HTTP beyond loopback, in one line", async () => {
    await expect(run(["server.js"], { HOST: "0.0.0.0" })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^HOST must be 127\.0\.0\.1 without TLS.*\n$/),
    });
  });

  it.each([[["server.js"]], [["data.js", "status"]]])(
    "%s says in one line that PostgreSQL is missing",
    async (command) => {
      const proxy = await startDatabaseProxy(store.url);
      onTestFinished(proxy.stop);
      proxy.cut();
      await expect(run(command, { DATABASE_URL: proxy.url })).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^Can't use PostgreSQL at 127\.0\.0\.1.*DATABASE_URL.*\n$/),
      });
    },
  );
});
