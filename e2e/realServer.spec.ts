import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import getPort from "get-port";
import { expect, test } from "./harness/app";

const SAMPLE_SERVER = path.join(import.meta.dirname, "../dev/server/sampleServer.ts");

let server: ChildProcess;
let url: string;

async function readiness() {
  if (server.exitCode !== null) throw new Error("The sample server ended. Is PostgreSQL running?");
  return fetch(`${url}/readyz`).then(({ status }) => status, String);
}

test.beforeAll(async () => {
  const port = await getPort({ host: "127.0.0.1" });
  url = `http://127.0.0.1:${port}`;
  server = spawn(process.execPath, ["--import", "tsx", SAMPLE_SERVER], {
    env: { ...process.env, PORT: String(port) },
    stdio: "inherit",
  });
  await expect.poll(readiness, { timeout: 100_000 }).toBe(200);
});

test.afterAll(async () => {
  if (server.kill()) await once(server, "exit");
});

test("from the home screen to a route, on the real server and the sample", async ({
  app,
  page,
}) => {
  await app.api.forwardTo(url);
  await app.open({ time: Date.now(), controls: { tabHidden: false } });
  await app.button("Dev controls").click();
  await page.getByRole("textbox", { name: /^Set Japan time/ }).fill("2026-12-03 8:00");
  await page.keyboard.press("Enter");
  await app.button("Close").click();

  await app.search("tokyo station");

  await expect(page.getByRole("heading", { name: /^Tokyo/ })).toBeVisible();
  const byTrain = app.button(/^Leave by 8:\d\d,/).filter({ hasText: "+ train" });
  await byTrain.first().click();
  await expect(app.button("Track on Lock Screen")).toBeVisible();
  await expect(app.text(/^Sample \d$/).first()).toBeVisible();
  await expect(app.text("渋谷").first()).toBeVisible();
});
