import type { Settings } from "../core/settings";
import { listen, type Listener } from "./listen";
import { createMetricsApp } from "./metrics";
import { type ApiOptions, startApi } from "./startApi";

export interface ServerOptions extends ApiOptions {
  settings: Settings;
}

export interface RunningServer {
  url: string;
  metricsUrl?: string;
  /** Settles once searches are answered. */
  ready: Promise<void>;
  /** Answers the requests in flight first. */
  stop(): Promise<void>;
}

/** Listens at once, so that /healthz answers while the timetables load. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = options;
  const api = startApi(options);
  let main: Listener | undefined;
  let metrics: Listener | undefined;

  async function stop(): Promise<void> {
    await Promise.all([main?.stop(), metrics?.stop()]);
    await api.stop();
  }

  try {
    main = await listen(api.app, settings);
    if (settings.metricsPort !== undefined) {
      const address = { host: settings.metricsHost, port: settings.metricsPort };
      metrics = await listen(createMetricsApp(api.metrics), address);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  const urls = { url: main.url, metricsUrl: metrics?.url };
  logger.info(urls, "listening");
  return { ...urls, ready: api.ready, stop };
}
