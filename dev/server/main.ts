import { readSettings } from "@sorosoro/backend/core/settings";
import { exitOnSetupError } from "@sorosoro/backend/core/setupError";
import { stopSignal } from "@sorosoro/backend/server/stopSignal";
import getPort from "get-port";
import { greeting } from "./greeting";
import { startDevApi } from "./startDevApi";
import { startExpo } from "./startExpo";

const EXPO_PORT = 8081;

async function develop(): Promise<void> {
  const { DATABASE_URL, PORT, HOST, RCT_METRO_PORT } = process.env;
  const { databaseUrl, port } = readSettings({ DATABASE_URL, PORT });
  // A port that is taken gives way to a free one: the app is told where the API is.
  const apiPort = await getPort({ port });
  const appPort = await getPort({ port: Number(RCT_METRO_PORT) || EXPO_PORT });

  const api = await startDevApi(databaseUrl, { host: HOST || "0.0.0.0", port: apiPort });
  const expo = startExpo(appPort, apiPort);
  void stopSignal().then(expo.stop);
  if (await expo.serving) console.log(greeting(appPort, apiPort, api.servesSample()));

  process.exitCode = await expo.ended;
  await api.stop();
}

await develop().catch(exitOnSetupError);
