import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { startPublisher } from "../../../test/publisher";
import { downloadIfChanged, withLocalFile, withoutSecrets } from "../download";

vi.mock("node:timers/promises", () => ({ setTimeout: vi.fn() }));
beforeEach(() => void sleep.mockClear());

/** Answers each request with the next handler, and all later ones with the last. */
async function serve(...handlers) {
  const { url, files, requests, stop } = await startPublisher();
  onTestFinished(stop);
  const next = (_, response) => (handlers[requests.length - 1] ?? handlers.at(-1))(response);
  files.set("/files/feed.zip?key=1", next).set("/elsewhere", next);
  return { url: `${url}/files/feed.zip?key=1`, requests };
}

const answer =
  (status, headers = {}, body = "") =>
  (response) =>
    response.writeHead(status, headers).end(body);
const whole = answer(200, {}, "whole");
const text = (url, options = {}) => withLocalFile(url, (path) => readFile(path, "utf8"), options);

test("hands over a file named as the address ends, and then removes it", async () => {
  const { url } = await serve(answer(302, { location: "/elsewhere" }), whole);
  const path = await withLocalFile(url, async (file) => {
    expect(await readFile(file, "utf8")).toBe("whole");
    return file;
  });
  expect(basename(path)).toBe("feed.zip");
  expect(existsSync(path)).toBe(false);
});

test("asks only for a change, with what the server said last time", async () => {
  const modified = "Wed, 01 Apr 2026 00:00:00 GMT";
  const { url, requests } = await serve(
    answer(200, { etag: '"1"', "last-modified": modified }),
    answer(304),
  );
  const first = await downloadIfChanged(url, {});
  await first.discard();
  expect(await downloadIfChanged(url, first.validators)).toBeUndefined();
  expect(requests[1].headers).toMatchObject({
    "if-none-match": '"1"',
    "if-modified-since": modified,
  });
});

test.each([
  ["a server error", answer(503)],
  ["a dropped connection", (response) => response.destroy()],
  [
    "a reply that is cut short",
    (response) =>
      response
        .writeHead(200, { "content-length": 99 })
        .write("a longer part", () => response.destroy()),
  ],
])("tries again after %s", async (_, failure) => {
  const { url } = await serve(failure, failure, whole);
  expect(await text(url)).toBe("whole");
  expect(sleep.mock.calls).toEqual([[1000], [2000]]);
});

test("waits as long as Retry-After asks", async () => {
  const { url } = await serve(answer(429, { "retry-after": "90" }), whole);
  await text(url);
  expect(sleep.mock.calls).toEqual([[90_000]]);
});

test.each([
  ["a missing file", answer(404), 1],
  ["a request to come back in an hour", answer(503, { "retry-after": "3600" }), 1],
  ["a lasting error", answer(500), 4],
])("gives up on %s", async (_, failure, attempts) => {
  const { url, requests } = await serve(failure);
  await expect(text(url)).rejects.toThrow(/^the server answered \d{3}$/);
  expect(requests).toHaveLength(attempts);
});

test.each([
  ["before it answers", () => {}],
  ["in mid-file", (response) => response.write("part")],
])("gives up on a server that falls silent %s", async (_, handler) => {
  const { url } = await serve(handler);
  await expect(text(url, { timeoutMs: 200, retries: 0 })).rejects.toThrow("silent for 0.2 s");
});

test.each([
  ["announced", (response) => response.writeHead(200, { "content-length": 2 ** 21 }).write("x")],
  ["unannounced", (response) => response.write(Buffer.alloc(2 ** 21))],
])("stops at a file past the limit, %s", async (_, handler) => {
  const { url, requests } = await serve(handler);
  await expect(text(url, { maxBytes: 2 ** 20 })).rejects.toThrow("larger than the limit of 1 MB");
  expect(requests).toHaveLength(1);
});

test("an address is shown without its key or password", () => {
  expect(withoutSecrets("https://me:pw@bus.example/a.zip?key=1")).toBe("https://bus.example/a.zip");
  expect(withoutSecrets("feeds/#1.zip")).toBe("feeds/#1.zip");
});
