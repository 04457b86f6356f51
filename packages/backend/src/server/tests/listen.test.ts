import { once } from "node:events";
import { get } from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import express from "express";
import { generate } from "selfsigned";
import { describe, expect, it, onTestFinished } from "vitest";
import { writeFiles } from "../../../test/feedFiles";
import { readSettings } from "../../core/settings";
import { listen } from "../listen";
import { postHead, rawRequest } from "./rawRequest";

async function startEcho(options) {
  const echo = (request, response) =>
    text(request).then(
      (body) => response.end(`got ${body}`),
      () => {},
    );
  const listener = await listen(express().use(echo), { host: "127.0.0.1", port: 0, ...options });
  onTestFinished(listener.stop);
  return listener;
}

describe("with a certificate", async () => {
  const { cert, private: key } = await generate([{ name: "commonName", value: "localhost" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  });
  const folder = writeFiles({ "cert.pem": cert, "key.pem": key }, "tls");
  const files = { TLS_CERT_FILE: join(folder, "cert.pem"), TLS_KEY_FILE: join(folder, "key.pem") };
  const settings = readSettings({ ...files, PORT: "0" });

  it("may listen on any HOST", () => {
    expect(readSettings({ ...files, HOST: "0.0.0.0" }).host).toBe("0.0.0.0");
  });

  it("completes a verified handshake", async () => {
    const { url } = await startEcho(settings);
    const [reply] = await once(get(url, { ca: cert, agent: false }), "response");
    expect([reply.socket.authorized, reply.socket.getProtocol()]).toEqual([true, "TLSv1.3"]);
    expect(await text(reply)).toBe("got ");
  });

  it("refuses plain HTTP, and TLS before 1.2", async () => {
    const { url } = await startEcho(settings);
    await expect(fetch(url.replace("https", "http"))).rejects.toThrow();
    const old = {
      ca: cert,
      minVersion: "TLSv1",
      maxVersion: "TLSv1.1",
      ciphers: "DEFAULT@SECLEVEL=0",
    };
    await expect(once(get(url, old), "response")).rejects.toThrow(/protocol version/);
  });

  it("drops a caller that never shakes hands", async () => {
    const { url } = await startEcho({ ...settings, requestTimeoutMs: 100 });
    expect(await rawRequest(url, "").reply).toBe("");
  });
});

describe("listen", () => {
  it.each([
    ["headers that stop coming", "POST /routes HTTP/1.1\r\nHost: loc", 408, "timeout"],
    ["a body that stops coming", `${postHead("/routes", 100)}{`, 408, "timeout"],
    ["a space in the URL", "GET /places?q=a b HTTP/1.1\r\n\r\n", 400, "invalid_http"],
    ["an endless URL", `GET /${"a".repeat(17_000)}`, 431, "too_large"],
  ])("answers %s with the usual error, and closes", async (_what, bytes, status, code) => {
    const { url } = await startEcho({ requestTimeoutMs: 300 });
    const [head, body] = (await rawRequest(url, bytes).reply).split("\r\n\r\n");
    expect(head).toContain(`HTTP/1.1 ${status}`);
    expect(JSON.parse(body).error.code).toBe(code);
  });

  it("says in one line that its port is taken", async () => {
    const port = Number(new URL((await startEcho()).url).port);
    await expect(startEcho({ port })).rejects.toThrow(`127.0.0.1:${port} (the port is in use)`);
  });
});
