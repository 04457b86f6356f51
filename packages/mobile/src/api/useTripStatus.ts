import {
  type RidesRequest,
  type RouteOption,
  type TripStatusReply,
  tripStatusReplySchema,
} from "@sorosoro/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/services/services";
import { callApi } from "./client";

const REFRESH_MS = 30_000;

/** The latest word on an option's rides, asked for while the app is open. Only their ids are sent. */
export function useTripStatus(option: RouteOption): UseQueryResult<TripStatusReply> {
  const { api } = useServices();
  const data: RidesRequest = { rideIds: option.legs.flatMap(({ rideId }) => rideId ?? []) };
  return useQuery({
    queryKey: ["trip-status", data],
    queryFn: ({ signal }) =>
      callApi(api, { method: "POST", url: "/trip-status", data, signal }, tripStatusReplySchema),
    enabled: data.rideIds.length > 0,
    refetchInterval: REFRESH_MS,
    // Staleness is judged by the phone's clock, which may have been put back.
    refetchOnWindowFocus: "always",
    // A reply kept from an earlier look at these rides would undo a newer search's times.
    gcTime: 0,
  });
}
