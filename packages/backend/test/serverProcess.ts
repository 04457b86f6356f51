import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import getPort from "get-port";
import { buildServer } from "../scripts/buildServer";

/** Loaded beside the server, to tell how much memory it really holds. */
const MEMORY_PROBE = `data:text/javascript,
  process.on("message", () => {
    const rssBeforeGc = process.memoryUsage.rss();
    gc();
    gc();
    process.send({ ...process.memoryUsage(), rssBeforeGc });
  });
  process.channel.unref();`;

/** The production build in a temporary folder, with no node_modules within its reach. */
export async function buildElsewhere() {
  const folder = await mkdtemp(join(tmpdir(), "sorosoro build "));
  await buildServer(folder);
  return { folder, remove: () => rm(folder, { recursive: true }) };
}

/** Starts a built server as a process of its own on loopback, and waits until it is ready. */
export async function startServerProcess(folder: string, environment: NodeJS.ProcessEnv) {
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const child = fork("server.js", {
    cwd: folder,
    env: { PORT: String(port), RATE_LIMIT_PER_MIN: "0", ...environment },
    execArgv: ["--expose-gc", "--import", MEMORY_PROBE],
    silent: true,
  });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (text) => (output += text));

  while (!(await fetch(`${url}/readyz`, { method: "HEAD" }).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error(output);
    await sleep(10);
  }
  return {
    url,
    output: () => output,
    async memory(): Promise<NodeJS.MemoryUsage & { rssBeforeGc: number }> {
      child.send("memory");
      return (await once(child, "message"))[0];
    },
    /** Sends SIGTERM, and gives the exit status. */
    async stop(): Promise<number | null> {
      child.kill();
      return (await closed)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
