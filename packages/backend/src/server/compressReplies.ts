import { constants, gzipSync } from "node:zlib";
import express, { type Express, type Response } from "express";

/** A shorter reply fits in one packet as it is. */
const MIN_LENGTH = 1024;

/**
 * Gzips text replies in one synchronous call, through Express's own means of overriding a response
 * method. The `compression` middleware's stream and thread pool cost more than a search does.
 */
export function compressReplies(app: Express): void {
  const { send } = express.response;
  app.response.send = function (this: Response, body: unknown): Response {
    if (typeof body !== "string" || body.length < MIN_LENGTH) return send.call(this, body);
    this.vary("Accept-Encoding");
    if (!this.req.acceptsEncodings("gzip")) return send.call(this, body);
    if (!this.hasHeader("Content-Type")) this.type("html");
    this.setHeader("Content-Encoding", "gzip");
    return send.call(this, gzipSync(body, { level: constants.Z_BEST_SPEED }));
  };
}
