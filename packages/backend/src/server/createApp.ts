import cors from "cors";
import express, { type Express } from "express";
import type { Logger } from "pino";
import type { Database } from "../core/database";
import type { Settings } from "../core/settings";
import { placesRouter } from "../places/placesRouter";
import { ridesRouter } from "../rides/ridesRouter";
import { routesRouter } from "../routes/routesRouter";
import { sourcesRouter } from "../sources/sourcesRouter";
import { stopsRouter } from "../stops/stopsRouter";
import type { TimetableContext } from "../timetable/timetable";
import { compressReplies } from "./compressReplies";
import { errorReplies } from "./errorReplies";
import { healthRouter } from "./healthRouter";
import type { Metrics } from "./metrics";
import { observeRequests } from "./observeRequests";
import { openApiRouter } from "./openApiRouter";
import { rateLimiter } from "./rateLimiter";
import { databaseDeadline, jsonBody, knownEndpoint } from "./requestGuards";
import { securityHeaders } from "./securityHeaders";

export type AppSettings = Pick<Settings, "corsOrigins" | "rateLimitPerMin" | "trustProxy">;

export interface AppParts {
  database: Database;
  context: TimetableContext;
  settings: AppSettings;
  logger: Logger;
  metrics: Metrics;
}

const PREFLIGHT_CACHE_S = 7200;

export function createApp({ database, context, settings, logger, metrics }: AppParts): Express {
  const app = express();
  app.set("trust proxy", settings.trustProxy);
  // No reply may be stored, so hashing each one would be wasted.
  app.disable("etag");
  app.disable("x-powered-by");
  compressReplies(app);

  app.use(observeRequests(logger, metrics), securityHeaders);
  if (settings.corsOrigins.length > 0) {
    app.use(cors({ origin: settings.corsOrigins, methods: "GET,POST", maxAge: PREFLIGHT_CACHE_S }));
  }
  if (settings.rateLimitPerMin > 0) app.use(rateLimiter(settings.rateLimitPerMin));
  app.use(knownEndpoint, jsonBody);

  app.use(routesRouter(context), ridesRouter(context), stopsRouter(context));
  app.use(healthRouter(context), openApiRouter());
  app.use(databaseDeadline, placesRouter(database), sourcesRouter(database));

  app.use(errorReplies(logger));
  return app;
}
