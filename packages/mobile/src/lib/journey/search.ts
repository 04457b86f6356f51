import type { Instant, Point, RoutesReply } from "@sorosoro/contract";
import type { Endpoint } from "@/lib/endpoint";
import type { SearchTime } from "./searchTime";

export interface Search {
  origin: Endpoint;
  destination: Endpoint;
  time: SearchTime;
  /** Where the rider is really going, when `destination` is only a station on the way. */
  onward?: { destination: Endpoint; point: Point };
}

export interface Answer {
  reply: RoutesReply;
  /** Where the two ends were when the search ran. */
  from: Point;
  to: Point;
  isApproximate: boolean;
  searchedAt: Instant;
}
