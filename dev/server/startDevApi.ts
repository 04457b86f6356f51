import { AsyncLocalStorage } from "node:async_hooks";
import type { Database } from "@sorosoro/backend/core/database";
import { listen, type ListenOptions } from "@sorosoro/backend/server/listen";
import { createLogger } from "@sorosoro/backend/server/logger";
import { type Api, startApi } from "@sorosoro/backend/server/startApi";
import type { Instant } from "@sorosoro/contract";
import cors from "cors";
import express, { type Request, type Response } from "express";
import { openDevDatabase, openSample } from "./databases";

export interface DevApi {
  url: string;
  servesSample(): boolean;
  stop(): Promise<void>;
}

/** The time on the app's dev clock, for the request being answered. */
const devClock = new AsyncLocalStorage<Instant>();

function startApiOn(database: Database): Api {
  return startApi({
    database,
    settings: { corsOrigins: [], rateLimitPerMin: 0, trustProxy: 0 },
    logger: createLogger("warn", process.stderr),
    now: () => devClock.getStore() || Date.now(),
  });
}

/** The real API over plain HTTP: on the database's timetables, or on the sample while it has none. */
export async function startDevApi(databaseUrl: string, address: ListenOptions): Promise<DevApi> {
  const databases = [await openDevDatabase(databaseUrl), await openSample(databaseUrl)];
  const [real, sample] = databases.map(startApiOn);
  await Promise.all([real.ready, sample.ready]);
  const servesSample = (): boolean => real.context.timetable().editions.length === 0;

  const front = express().use(cors(), (request: Request, response: Response) => {
    const { app } = servesSample() ? sample : real;
    devClock.run(Number(request.get("X-Dev-Now")), () => app(request, response));
  });
  const listener = await listen(front, address);

  return {
    url: listener.url,
    servesSample,
    async stop() {
      await listener.stop();
      await Promise.all([real.stop(), sample.stop()]);
      await Promise.all(databases.map((database) => database.close()));
    },
  };
}
