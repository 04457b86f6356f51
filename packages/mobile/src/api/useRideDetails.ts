import {
  type RideDetail,
  ridesReplySchema,
  type RidesRequest,
  type RouteOption,
} from "@sorosoro/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/services/services";
import { callApi } from "./client";

/** What a search's reply leaves out to stay small: each ride's stops, shape and next connection. */
export function useRideDetails(option: RouteOption | undefined): UseQueryResult<RideDetail[]> {
  const { api } = useServices();
  const data: RidesRequest = { rideIds: option?.legs.flatMap(({ rideId }) => rideId ?? []) ?? [] };
  return useQuery({
    queryKey: ["rides", data],
    queryFn: ({ signal }) =>
      callApi(api, { method: "POST", url: "/rides", data, signal }, ridesReplySchema),
    select: ({ rides }) => rides,
    enabled: data.rideIds.length > 0,
    staleTime: Infinity,
  });
}
