import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";

/**
 * A publisher's web server on loopback. `files` holds, by path and query, text or bytes, a value to
 * send as JSON, a status, or a request handler. Anything else is a 404.
 */
export async function startPublisher() {
  const files = new Map();
  const requests: { path?: string; headers: IncomingHttpHeaders; status: number }[] = [];
  const server = createServer((request, response) => {
    const file = files.get(request.url) ?? 404;
    const entry = { path: request.url, headers: request.headers, status: 0 };
    requests.push(entry);
    if (typeof file === "function") return file(request, response);

    const body =
      typeof file === "string" || file instanceof Uint8Array ? file : JSON.stringify(file);
    const etag = `"${createHash("sha1").update(body).digest("hex")}"`;
    const found = request.headers["if-none-match"] === etag ? 304 : 200;
    entry.status = typeof file === "number" ? file : found;
    response.writeHead(entry.status, { etag }).end(entry.status === 200 ? body : undefined);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files,
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
