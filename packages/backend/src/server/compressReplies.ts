import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import express, { type Express, type Response } from "express";

/** A shorter reply fits in one packet as it is. */
const MIN_LENGTH = 1024;
/** Few replies are this long, and for them the packets saved are worth the time. */
const LONG_BYTES = 80_000;

/** The best first: at these settings Brotli is both smaller and twice as fast. */
const CODINGS = Object.entries<(bytes: Buffer, isLong: boolean) => Buffer>({
  br: (bytes, isLong) =>
    brotliCompressSync(bytes, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: isLong ? 4 : 1,
        [constants.BROTLI_PARAM_LGWIN]: 18,
      },
    }),
  gzip: (bytes, isLong) => gzipSync(bytes, { level: isLong ? 6 : 3 }),
});

/**
 * Compresses text replies in one synchronous call, through Express's own means of overriding a
 * response method. The `compression` middleware's stream and thread pool cost as much as a search.
 */
export function compressReplies(app: Express): void {
  const { send } = express.response;
  app.response.send = function (this: Response, body: unknown): Response {
    if (typeof body !== "string" || body.length < MIN_LENGTH) return send.call(this, body);
    this.vary("Accept-Encoding");
    const coding = CODINGS.find(([name]) => this.req.acceptsEncodings(name));
    if (!coding) return send.call(this, body);

    const [name, compress] = coding;
    const bytes = Buffer.from(body);
    // What `send` would have said of a string.
    this.type(this.get("Content-Type") ?? "html").setHeader("Content-Encoding", name);
    return send.call(this, compress(bytes, bytes.length > LONG_BYTES));
  };
}
