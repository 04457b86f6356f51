import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { ENDPOINTS } from "./endpoints";
import type { Metrics } from "./metrics";

/** nginx's status for a caller that left before its reply. */
const CALLER_LEFT = 499;

/** Logs and times each request by its endpoint and status, and nothing that the caller chose. */
export function observeRequests(logger: Logger, metrics: Metrics): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    const path = ENDPOINTS.has(request.path) ? request.path : "other";
    response.on("close", () => {
      const ms = performance.now() - start;
      const status = response.headersSent ? response.statusCode : CALLER_LEFT;
      metrics.timeRequest(path, status, ms / 1000);
      logger.info({ path, status, ms: Math.round(ms * 10) / 10 }, "request");
    });
    next();
  };
}
