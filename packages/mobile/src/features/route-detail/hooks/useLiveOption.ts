import type { Instant, RideStatus, RouteOption, TripStatusReply } from "@sorosoro/contract";
import { useState } from "react";
import { useTripStatus } from "@/api/useTripStatus";
import { applyTripStatus } from "@/lib/journey/applyTripStatus";
import { latestStatuses } from "@/lib/journey/disruption";

interface LiveOption {
  option: RouteOption;
  statuses: RideStatus[];
  /** Absent until the server has been heard from again. */
  checkedAt?: Instant;
}

/** An option at its latest times: a rider may wait on its screen for longer than live times last. */
export function useLiveOption(found: RouteOption): LiveOption {
  const reply = useTripStatus(found).data;
  const [seen, setSeen] = useState<TripStatusReply>();
  const [statuses, setStatuses] = useState<RideStatus[]>([]);
  if (reply && reply !== seen) {
    setSeen(reply);
    setStatuses(latestStatuses(statuses, reply.rides));
  }
  return {
    option: applyTripStatus(found, statuses),
    statuses,
    checkedAt: seen && Date.parse(seen.serverTime),
  };
}
