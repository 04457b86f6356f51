import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { z } from "zod";
import { SetupError } from "./setupError";
import { userPath } from "./userPath";

const LOOPBACK = "127.0.0.1";

/** A mobile carrier puts thousands of phones behind one address, a few hundred in use at once. */
const DEFAULT_RATE_LIMIT_PER_MIN = 3000;

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  certificate?: Certificate;
  /** How many proxies stand in front of the server, or their addresses. 0 for none. */
  trustProxy: number | string[];
  /** 0 for no limit. */
  rateLimitPerMin: number;
  corsOrigins: string[];
  metricsHost: string;
  metricsPort?: number;
  logLevel: string;
}

function wholeNumber(max: number, error: string): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

function commaSeparated(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const port = wholeNumber(65_535, "must be a port number, 0 to 65535");

const PROXIES =
  "must be the number of proxies in front of the server, or their addresses or subnets";

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")], PROXIES)
  .refine((subnet) => !subnet.endsWith("/0"), PROXIES);

// Express reads `true` as "believe the whole X-Forwarded-For header", which any caller can forge.
// Here it means one proxy.
const proxies = z.union(
  [
    z.stringbool().transform(Number),
    wholeNumber(9, PROXIES),
    z.string().transform(commaSeparated).pipe(z.array(proxyAddress).min(1, PROXIES)),
  ],
  PROXIES,
);

const origin = z
  .url({ protocol: /^https?$/, error: "must list origins, such as https://example.org" })
  .transform((url) => new URL(url).origin);

const databaseVariables = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: "must look like postgres://USER:PASSWORD@HOST:5432/DATABASE",
    })
    .default("postgres://postgres:postgres@127.0.0.1:5432/sorosoro"),
});

const serverVariables = databaseVariables.extend({
  HOST: z.string().default(LOOPBACK),
  PORT: port.default(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: proxies.default(0),
  RATE_LIMIT_PER_MIN: wholeNumber(1e9, "must be a whole number, or 0 for no limit").default(
    DEFAULT_RATE_LIMIT_PER_MIN,
  ),
  CORS_ORIGINS: z.string().transform(commaSeparated).pipe(z.array(origin)).default([]),
  METRICS_HOST: z.string().default(LOOPBACK),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z
    .enum(
      ["trace", "debug", "info", "warn", "error", "fatal", "silent"],
      "must be a level, such as info, warn or silent",
    )
    .default("info"),
});

/** A variable that names a publisher or its mirror, with no slash at the end. */
export const publisherAddress = z
  .url({ protocol: /^https?$/, error: "must be an http or https address" })
  .transform((url) => url.replace(/\/$/, ""));

/** A variable that is set but empty counts as unset, as it does in a compose or systemd file. */
export function readVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new SetupError(`${String(path[0])} ${message}.`);
}

function readCertificate(certFile?: string, keyFile?: string): Certificate | undefined {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new SetupError("Set both TLS_CERT_FILE and TLS_KEY_FILE.");
  try {
    const cert = readFileSync(userPath(certFile));
    const key = readFileSync(userPath(keyFile));
    createSecureContext({ cert, key });
    return { cert, key };
  } catch (error) {
    throw new SetupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${(error as Error).message}).`,
    );
  }
}

export function readDatabaseUrl(environment = process.env): string {
  return readVariables(databaseVariables, environment).DATABASE_URL;
}

export function readSettings(environment = process.env): Settings {
  const variables = readVariables(serverVariables, environment);
  const certificate = readCertificate(variables.TLS_CERT_FILE, variables.TLS_KEY_FILE);
  if (!certificate && !variables.TRUST_PROXY && variables.HOST !== LOOPBACK) {
    throw new SetupError(
      `HOST must be ${LOOPBACK} without TLS: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy.`,
    );
  }
  if (variables.PORT && variables.PORT === variables.METRICS_PORT) {
    throw new SetupError("METRICS_PORT must not be the public PORT.");
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    certificate,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMin: variables.RATE_LIMIT_PER_MIN,
    corsOrigins: variables.CORS_ORIGINS,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    logLevel: variables.LOG_LEVEL,
  };
}
