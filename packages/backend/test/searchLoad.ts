import { Agent, request } from "node:http";

/** The app gives up after this long. */
const PATIENCE_MS = 20_000;

/**
 * Sends route searches as a phone does, over kept-alive connections, at a fraction of the cost of
 * `fetch`. A search gives its status, or the code of the error that ended it.
 */
export function searchClient(url: string, maxSockets = 1000) {
  const agent = new Agent({ keepAlive: true, maxSockets });
  const { hostname, port } = new URL(url);
  const headers = { "Content-Type": "application/json", "Accept-Encoding": "gzip, deflate, br" };
  const options = {
    agent,
    hostname,
    port,
    headers,
    method: "POST",
    path: "/routes",
    timeout: PATIENCE_MS,
  };
  return {
    search: (body: object) =>
      new Promise<string>((resolve) => {
        const fail = (error: NodeJS.ErrnoException) => resolve(String(error.code));
        const sent = request(options, (reply) => {
          reply
            .on("error", fail)
            .on("end", () => resolve(String(reply.statusCode)))
            .resume();
        });
        sent.on("error", fail).on("timeout", () => sent.destroy());
        sent.end(JSON.stringify(body));
      }),
    close: () => agent.destroy(),
  };
}

/** Keeps several searches in flight until `nextSearch` gives nothing. Counts the outcomes. */
export async function keepSearching(
  url: string,
  inFlight: number,
  nextSearch: (index: number) => object | false,
) {
  const client = searchClient(url);
  const outcomes: Record<string, number> = {};
  let sent = 0;
  await Promise.all(
    Array.from({ length: inFlight }, async () => {
      for (let body = nextSearch(sent++); body; body = nextSearch(sent++)) {
        const outcome = await client.search(body);
        outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
      }
    }),
  );
  client.close();
  return outcomes;
}

/** How many of these searches a server answers each second when it is never idle. */
export async function searchesPerSecond(url: string, searches: object[], seconds: number) {
  const start = performance.now();
  const { 200: answered, ...failed } = await keepSearching(
    url,
    16,
    (index) => performance.now() - start < seconds * 1000 && searches[index % searches.length],
  );
  if (Object.keys(failed).length > 0) throw new Error(`Searches failed: ${JSON.stringify(failed)}`);
  return (answered * 1000) / (performance.now() - start);
}
