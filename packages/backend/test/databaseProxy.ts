import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";

/** Stands between a server and PostgreSQL, to take it away and to read what is sent to it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const sent = [];
  let state = "open";

  const proxy = createServer((client) => {
    if (state === "cut") return client.destroy();
    const upstream = connect(target);
    const chunks = [];
    sent.push(chunks);
    client.on("data", (chunk) => chunks.push(chunk));
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on("data", (chunk) => state === "open" && to.write(chunk));
      from.on("error", () => {});
      from.on("close", () => to.destroy());
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function hangUp(nextState) {
    state = nextState;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.search = "";
  return {
    url: url.href,
    /** As when PostgreSQL stops: connections break, and new ones are refused. */
    cut: () => hangUp("cut"),
    /** As when the network fails: connections stay open, and nothing passes. */
    silence: () => void (state = "silent"),
    restore: () => hangUp("open"),
    /** Every message so far, as its type and bytes: Q and P are statements, B their parameters. */
    messages: () => sent.flatMap((chunks) => messagesIn(Buffer.concat(chunks))),
    async stop() {
      hangUp("cut");
      await once(proxy.close(), "close");
    },
  };
}

function messagesIn(bytes) {
  const messages = [];
  // The start-up message alone has no type byte.
  for (let at = bytes.length && bytes.readInt32BE(0); at < bytes.length;) {
    const end = at + 1 + bytes.readInt32BE(at + 1);
    messages.push({
      type: String.fromCharCode(bytes[at]),
      text: bytes.toString("utf8", at + 5, end),
    });
    at = end;
  }
  return messages;
}
