import { readSettings } from "../src/core/settings";
import { createLogger } from "../src/server/logger";
import { type ServerOptions, startServer } from "../src/server/startServer";

type TestOptions = Partial<Pick<ServerOptions, "now" | "logger">> & {
  environment?: NodeJS.ProcessEnv;
};

/** The real server on a free loopback port, ready to answer. `environment` holds its settings. */
export async function startTestServer(database, { now, environment, logger }: TestOptions = {}) {
  const server = await startServer({
    database,
    settings: readSettings({ PORT: "0", RATE_LIMIT_PER_MIN: "0", ...environment }),
    logger: logger ?? createLogger("error", process.stderr),
    now,
  });
  await server.ready;
  return server;
}

export function postJson(url, body, headers = {}) {
  return fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
}
