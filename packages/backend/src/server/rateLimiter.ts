import { MINUTE_MS } from "@sorosoro/contract";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { HttpError } from "../core/httpError";

const RATE_LIMITED = new HttpError(429, "rate_limited", "Too many requests. Try again shortly.");

/** Some proxies add the caller's port, which would give each new connection a fresh allowance. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

function callerOf({ ip = "" }: Request): string {
  return ipKeyGenerator(ip.replace(WITH_PORT, "$1$2"));
}

/** Counts by address, in this process's memory alone, and forgets an address within two minutes. */
export function rateLimiter(requestsPerMin: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMin,
    keyGenerator: callerOf,
    // A load balancer that is refused takes the server out of service.
    skip: ({ path }) => path === "/healthz" || path === "/readyz",
    standardHeaders: "draft-7",
    legacyHeaders: false,
    handler: (_request, _response, next) => next(RATE_LIMITED),
  });
}
