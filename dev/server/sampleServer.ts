// For the browser tests: the dev API on the sample, in a database that is dropped afterwards.
import { stopSignal } from "@sorosoro/backend/server/stopSignal";
import { createTestDatabase } from "@sorosoro/backend/test/testDatabase";
import { startDevApi } from "./startDevApi";

const stopped = stopSignal();
const { url, drop } = await createTestDatabase();
try {
  const api = await startDevApi(url, { host: "127.0.0.1", port: Number(process.env.PORT) });
  await stopped;
  await api.stop();
} finally {
  await drop();
}
