import { dateTimeSchema } from "@sorosoro/contract";
import { onlineManager } from "@tanstack/react-query";
import { type AxiosInstance, type AxiosRequestConfig, create } from "axios";
import { z } from "zod";
import { correctClock } from "@/store/clockStore";

const TIMEOUT_MS = 20_000;

const stampedSchema = z.object({ serverTime: dateTimeSchema });

/** Carries nothing of the request, which may hold the rider's position. */
class FailedRequest extends Error {
  constructor(readonly kind: "offline" | "failed") {
    super(`The request did not succeed: ${kind}`);
  }
}

/** Tells "No connection" from a timeout, a 4xx or 5xx status and a malformed reply. */
export function isOffline(error: unknown): boolean {
  return error instanceof FailedRequest && error.kind === "offline";
}

export function createApiClient(baseURL: string): AxiosInstance {
  return create({ baseURL, timeout: TIMEOUT_MS });
}

/** Sends a request and validates its reply. A reply that has `serverTime` corrects the clock. */
export async function callApi<Reply>(
  api: AxiosInstance,
  { signal, ...request }: Omit<AxiosRequestConfig, "signal"> & { signal?: AbortSignal },
  replySchema: z.ZodType<Reply>,
): Promise<Reply> {
  if (!onlineManager.isOnline()) throw new FailedRequest("offline");

  // axios's own timeout doesn't cover every stalled connection.
  const deadline = new AbortController();
  const abort = (): void => deadline.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener("abort", abort);
  if (signal?.aborted) abort();

  try {
    const sent = Date.now();
    const { data } = await api.request<unknown>({ ...request, signal: deadline.signal });
    const serverTime = stampedSchema.safeParse(data).data?.serverTime;
    if (serverTime) correctClock(Date.parse(serverTime), sent, Date.now());
    return replySchema.parse(data);
  } catch {
    throw new FailedRequest(onlineManager.isOnline() ? "failed" : "offline");
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}
