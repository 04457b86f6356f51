import {
  type StopTimetable,
  type StopTimetableRequest,
  stopTimetableSchema,
} from "@sorosoro/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/api/client";
import { useServices } from "@/services/services";

export function useStopTimetable(data: StopTimetableRequest): UseQueryResult<StopTimetable> {
  const { api } = useServices();
  return useQuery({
    queryKey: ["stop-timetable", data],
    queryFn: ({ signal }) =>
      callApi(api, { method: "POST", url: "/stop-timetable", data, signal }, stopTimetableSchema),
  });
}
