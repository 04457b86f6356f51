import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { type AddressInfo, isIPv6, Server } from "node:net";
import type { Duplex } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Express } from "express";
import { HttpError } from "../core/httpError";
import type { Certificate } from "../core/settings";
import { SetupError } from "../core/setupError";
import { errorReply } from "./errorReplies";
import { messageClassesFor } from "./messageClasses";

export interface ListenOptions {
  host: string;
  port: number;
  certificate?: Certificate;
  /** How long a caller has to send a whole request, and before that to finish its handshake. */
  requestTimeoutMs?: number;
}

export interface Listener {
  url: string;
  /** Answers the requests in flight, then closes. */
  stop(): Promise<void>;
}

/** Longer than the usual load balancer's 60 s, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;
/** What can't be answered yet waits in its socket, so this bounds memory under any load. */
const MAX_CONNECTIONS = 20_000;
/** Time for a request that is already on its way over an idle connection to arrive. */
const LAST_CALL_MS = 100;
const ACCEPT_LIMIT_MS = 3000;
const DRAIN_LIMIT_MS = 7000;

const MALFORMED = new HttpError(
  400,
  "invalid_http",
  "The request is not valid HTTP. Percent-encode spaces and Japanese in a URL.",
);
const CLIENT_ERRORS: Record<string, HttpError> = {
  ERR_HTTP_REQUEST_TIMEOUT: new HttpError(408, "timeout", "The request took too long to arrive."),
  HPE_HEADER_OVERFLOW: new HttpError(431, "too_large", "The URL and headers are too long."),
};

/** Gives what never becomes a request the same shape of error as everything else. */
function refuse({ code = "" }: NodeJS.ErrnoException, socket: Duplex): void {
  if (socket.writable) {
    const failure = CLIENT_ERRORS[code] ?? MALFORMED;
    const body = JSON.stringify(errorReply(failure));
    const head = [
      `HTTP/1.1 ${failure.status} ${http.STATUS_CODES[failure.status]}`,
      "Content-Type: application/json",
      `Content-Length: ${body.length}`,
      "Connection: close",
    ];
    socket.write([...head, "", body].join("\r\n"));
  }
  socket.destroy();
}

/** Node accepts one connection in each turn, and closing the port would reset those still queued. */
async function acceptQueued(server: http.Server): Promise<void> {
  const start = performance.now();
  let accepted = true;
  server.on("connection", () => (accepted = true));
  await nextTurn();
  while (accepted && performance.now() - start < ACCEPT_LIMIT_MS) {
    accepted = false;
    await nextTurn();
  }
}

async function drain(server: http.Server): Promise<void> {
  await acceptQueued(server);
  server.prependListener("request", (_request, response) => {
    response.setHeader("Connection", "close");
  });
  // A connection with an unread request counts as idle. So sweep only once the sockets have been
  // read, and leave HTTP's own `close`, which would sweep at once, until the end.
  const sweep = setInterval(() => setImmediate(() => server.closeIdleConnections()), LAST_CALL_MS);
  const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
  await once(Server.prototype.close.call(server), "close");
  clearInterval(sweep);
  clearTimeout(limit);
  server.close();
}

export async function listen(
  app: Express,
  { host, port, certificate, requestTimeoutMs = 15_000 }: ListenOptions,
): Promise<Listener> {
  const options = {
    ...messageClassesFor(app),
    requestTimeout: requestTimeoutMs,
    connectionsCheckingInterval: Math.ceil(requestTimeoutMs / 10),
    keepAliveTimeout: KEEP_ALIVE_MS,
  };
  const server = certificate
    ? https.createServer({ ...options, ...certificate, handshakeTimeout: requestTimeoutMs })
    : http.createServer(options);
  server.maxConnections = MAX_CONNECTIONS;
  server.on("request", app).on("clientError", refuse);

  await once(server.listen({ host, port }), "listening").catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === "EADDRINUSE" ? "the port is in use" : error.code;
    throw new SetupError(`Can't listen on ${host}:${port} (${cause}).`);
  });
  const { port: boundPort } = server.address() as AddressInfo;
  return {
    url: `${certificate ? "https" : "http"}://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    stop: () => drain(server),
  };
}
