import { decodeLiveMessage, type LiveMessage } from "./liveMessage";

/** Room for the updates of several thousand vehicles. */
const MAX_MEGABYTES = 8;

async function fetchBytes(url: string, signal: AbortSignal): Promise<Buffer> {
  const response = await fetch(url, { signal, headers: { "user-agent": "Sorosoro" } });
  if (response.status !== 200) throw new Error(`the server answered ${response.status}`);
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_MEGABYTES * 2 ** 20) throw new Error(`it is larger than ${MAX_MEGABYTES} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One try, held in memory: the next poll is the retry, and a server needs no writable disk. */
export async function fetchLiveMessage(
  url: string,
  timeoutMs: number,
  cancelled: AbortSignal,
): Promise<LiveMessage> {
  cancelled.throwIfAborted();
  // Not AbortSignal.any: on Node 20, each call leaves a record on the long-lived signal.
  const request = new AbortController();
  const giveUp = (): void => request.abort(new Error(`no answer in ${timeoutMs / 1000} s`));
  const timeout = setTimeout(giveUp, timeoutMs);
  cancelled.addEventListener("abort", giveUp);
  try {
    return decodeLiveMessage(await fetchBytes(url, request.signal));
  } finally {
    clearTimeout(timeout);
    cancelled.removeEventListener("abort", giveUp);
    request.abort();
  }
}
