import { PLACE_QUERY_LENGTH } from "@sorosoro/contract";

export type QueryState = "empty" | "tooShort" | "ready" | "tooLong";

/** Counts as the server does, so that no query is sent only to be refused. */
export function queryState(text: string): QueryState {
  const { length } = Array.from(text.trim());
  if (length === 0) return "empty";
  if (length < PLACE_QUERY_LENGTH.min) return "tooShort";
  return length > PLACE_QUERY_LENGTH.max ? "tooLong" : "ready";
}
