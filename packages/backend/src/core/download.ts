import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, posix } from "node:path";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import type { OnProgress } from "./progress";

/** What a server said of a file, by which it can later tell that the file hasn't changed. */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface DownloadOptions {
  maxBytes?: number;
  /** How long the server may stay silent. A large file may take longer than this in all. */
  timeoutMs?: number;
  retries?: number;
  /** The wait before the first retry. It doubles each time. */
  backOffMs?: number;
  onProgress?: OnProgress;
}

export interface Download {
  /** A temporary file, named as the address ends. */
  path: string;
  validators: Validators;
  discard(): Promise<void>;
}

export class DownloadError extends Error {
  constructor(
    message: string,
    /** Absent if the connection failed. */
    readonly status?: number,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

const MEGABYTE = 2 ** 20;
const LONGEST_RETRY_WAIT_MS = 120_000;
const LONGEST_DOWNLOAD_MS = 3_600_000;
const PASSING_STATUSES = new Set([408, 429, 500, 502, 503, 504]);

export function isUrl(input: string): boolean {
  return /^https?:\/\//i.test(input);
}

/** An address without its password or query, either of which may hold a key. */
export function withoutSecrets(input: string): string {
  return isUrl(input) ? input.replace(/[?#].*/s, "").replace(/\/\/[^/]*@/, "//") : input;
}

/** The header holds either seconds or a date. */
function retryAfterMs({ headers }: Response): number {
  const value = headers.get("retry-after") ?? "";
  return /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now() || 0;
}

async function fetchInto(
  path: string,
  url: URL,
  known: Validators,
  { maxBytes = 4096 * MEGABYTE, timeoutMs = 30_000, onProgress }: DownloadOptions,
): Promise<Validators> {
  const request = new AbortController();
  const giveUp = (reason: string) => () => request.abort(new DownloadError(reason));
  const silence = setTimeout(giveUp(`the server was silent for ${timeoutMs / 1000} s`), timeoutMs);
  const deadline = setTimeout(giveUp("the download took over an hour"), LONGEST_DOWNLOAD_MS);
  try {
    const headers = new Headers({ "user-agent": "Sorosoro" });
    if (known.etag) headers.set("if-none-match", known.etag);
    if (known.lastModified) headers.set("if-modified-since", known.lastModified);
    const response = await fetch(url, { headers, signal: request.signal });
    const { status } = response;
    if (status !== 200) {
      throw new DownloadError(`the server answered ${status}`, status, retryAfterMs(response));
    }

    const total = Number(response.headers.get("content-length")) || undefined;
    const refuseOver = (bytes = 0): void => {
      if (bytes <= maxBytes) return;
      const limit = (maxBytes / MEGABYTE).toLocaleString("en");
      throw new DownloadError(`the file is larger than the limit of ${limit} MB`, status);
    };
    refuseOver(total);
    await pipeline(async function* () {
      let done = 0;
      for await (const chunk of response.body ?? []) {
        silence.refresh();
        done += chunk.length;
        refuseOver(done);
        onProgress?.({ step: "Downloading", done, total });
        yield chunk;
      }
    }, createWriteStream(path));
    return {
      etag: response.headers.get("etag") ?? undefined,
      lastModified: response.headers.get("last-modified") ?? undefined,
    };
  } catch (error) {
    // Every network failure of fetch is a TypeError that says little, with the reason as its cause.
    if (!(error instanceof TypeError && error.cause instanceof Error)) throw error;
    const { message, code } = error.cause as NodeJS.ErrnoException;
    throw new DownloadError(`the connection failed: ${message || code}`);
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
    request.abort();
  }
}

async function withRetries<Result>(
  attempt: () => Promise<Result>,
  { retries = 3, backOffMs = 1000 }: DownloadOptions,
): Promise<Result> {
  for (let retry = 0; ; retry++) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof DownloadError) || retry === retries) throw error;
      const passing = error.status === undefined || PASSING_STATUSES.has(error.status);
      if (!passing || error.retryAfterMs > LONGEST_RETRY_WAIT_MS) throw error;
      await sleep(Math.max(error.retryAfterMs, backOffMs * 2 ** retry));
    }
  }
}

async function download(
  address: string,
  known: Validators,
  options: DownloadOptions,
): Promise<Download> {
  const url = URL.parse(address);
  if (!url || !isUrl(address)) throw new DownloadError("this is not an http or https address");
  if (url.username || url.password) throw new DownloadError("the address may not hold a password");
  const folder = await mkdtemp(join(tmpdir(), "sorosoro-"));
  const name = posix.basename(url.pathname).replaceAll(/[^\w.-]/g, "_");
  const path = join(folder, name.slice(-100) || "download");
  const discard = (): Promise<void> => rm(folder, { recursive: true, force: true });
  try {
    const validators = await withRetries(() => fetchInto(path, url, known, options), options);
    return { path, validators, discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

/** Gives nothing if the server says that the file is still the one that `known` describes. */
export async function downloadIfChanged(
  address: string,
  known: Validators,
  options: DownloadOptions = {},
): Promise<Download | undefined> {
  try {
    return await download(address, known, options);
  } catch (error) {
    if (error instanceof DownloadError && error.status === 304) return undefined;
    throw error;
  }
}

/** Hands `read` a path as it is, or an address as a file that lasts until `read` has finished. */
export async function withLocalFile<Result>(
  input: string,
  read: (path: string) => Promise<Result>,
  options: DownloadOptions = {},
): Promise<Result> {
  if (!isUrl(input)) return read(input);
  const { path, discard } = await download(input, {}, options);
  return read(path).finally(discard);
}
