import { describe, expect, it } from "vitest";
import { readDatabaseUrl, readSettings } from "../settings";
import { SetupError } from "../setupError";

describe("readSettings", () => {
  it("is safe with nothing set", () => {
    expect(readSettings({})).toMatchObject({
      host: "127.0.0.1",
      certificate: undefined,
      trustProxy: 0,
      rateLimitPerMin: 3000,
      corsOrigins: [],
      metricsPort: undefined,
    });
  });

  it("takes an empty variable as unset, and ignores padding", () => {
    expect(readSettings({ PORT: "", HOST: " ", TLS_CERT_FILE: "" })).toEqual(readSettings({}));
    expect(readSettings({ PORT: " 8080\r" }).port).toBe(8080);
  });

  it.each([
    ["1", 1],
    ["2", 2],
    ["true", 1],
    ["loopback", ["loopback"]],
    ["192.0.2.0/24, 2001:db8::1", ["192.0.2.0/24", "2001:db8::1"]],
  ])("reads TRUST_PROXY=%s, and then allows any HOST", (TRUST_PROXY, trustProxy) => {
    expect(readSettings({ TRUST_PROXY, HOST: "::" })).toMatchObject({ trustProxy, host: "::" });
  });

  it("reads origins as a browser sends them", () => {
    const CORS_ORIGINS = "https://Example.org/, http://localhost:8081";
    expect(readSettings({ CORS_ORIGINS }).corsOrigins).toEqual([
      "https://example.org",
      "http://localhost:8081",
    ]);
  });

  it.each([
    [{ HOST: "0.0.0.0" }, "HOST must be 127.0.0.1 without TLS"],
    [{ HOST: "0.0.0.0", TRUST_PROXY: "false" }, "HOST must be 127.0.0.1 without TLS"],
    [{ HOST: "0.0.0.0", TRUST_PROXY: "0" }, "HOST must be 127.0.0.1 without TLS"],
    [{ HOST: "0.0.0.0", TRUST_PROXY: "," }, "TRUST_PROXY must be"],
    [{ TRUST_PROXY: "everyone" }, "TRUST_PROXY must be"],
    [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY must be"],
    [{ PORT: "http" }, "PORT must be a port number"],
    [{ METRICS_PORT: "70000" }, "METRICS_PORT must be a port number"],
    [{ PORT: "3000", METRICS_PORT: "3000" }, "METRICS_PORT must not be"],
    [{ RATE_LIMIT_PER_MIN: "-1" }, "RATE_LIMIT_PER_MIN must be a whole number"],
    [{ CORS_ORIGINS: "*" }, "CORS_ORIGINS must list origins"],
    [{ LOG_LEVEL: "loud" }, "LOG_LEVEL must be"],
    [{ TLS_CERT_FILE: "cert.pem" }, "Set both TLS_CERT_FILE and TLS_KEY_FILE"],
    [{ TLS_CERT_FILE: "missing.pem", TLS_KEY_FILE: "missing.key" }, "missing.pem"],
    [{ TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename }, "must be a PEM"],
  ])("refuses %j in one line", (environment, words) => {
    const read = () => readSettings(environment);
    expect(read).toThrow(SetupError);
    expect(read).toThrow(words);
    expect(read).toThrow(/^[^\n]+$/);
  });
});

describe("readDatabaseUrl", () => {
  it("is not stopped by a mistake in the server's own settings", () => {
    expect(readDatabaseUrl({ HOST: "0.0.0.0", PORT: "http" })).toBe(readSettings({}).databaseUrl);
  });

  it("doesn't repeat a password when it refuses an address", () => {
    const read = () => readDatabaseUrl({ DATABASE_URL: "mysql://me:secret@localhost/buses" });
    expect(read).toThrow(/^DATABASE_URL must look like (?!.*secret)/);
  });
});
