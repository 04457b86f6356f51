import {
  anonymousPoint,
  MINUTE_MS,
  routesReplySchema,
  type RoutesRequest,
} from "@sorosoro/contract";
import { type QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useLanguage } from "@/i18n/i18n";
import type { Answer, Search } from "@/lib/journey/search";
import { requestTime } from "@/lib/journey/searchTime";
import { locate } from "@/lib/locate";
import { useServices } from "@/services/services";
import { now } from "@/store/clockStore";
import { useSettings } from "@/store/settingsStore";
import { callApi } from "./client";

const SEARCH_AGAIN_MS = 5 * MINUTE_MS;

/** Runs a search, and runs it again when its answer is five minutes old and still on screen. */
export function useRouteSearch({ origin, destination, time }: Search): UseQueryResult<Answer> {
  const { api, locator } = useServices();
  const walkSpeedMpm = useSettings((settings) => settings.walkSpeedMpm);
  const marginMin = useSettings((settings) => settings.marginMin);
  const language = useLanguage();
  const terms = { walkSpeedMpm, marginMin, ...requestTime(time) };

  return useQuery({
    // Names come in every script, so a new language needs no new search.
    queryKey: ["routes", origin, destination, terms],
    queryFn: async ({ signal }): Promise<Answer> => {
      const from = await locate(origin, locator);
      const to = await locate(destination, locator);
      const data: RoutesRequest = {
        origin: anonymousPoint(from.point),
        destination: anonymousPoint(to.point),
        language,
        ...terms,
      };
      const request = { method: "POST", url: "/routes", data, signal };
      return {
        reply: await callApi(api, request, routesReplySchema),
        from: from.point,
        to: to.point,
        isApproximate: from.approximate || to.approximate,
        searchedAt: now(),
      };
    },
    enabled: useIsFocused(),
    // The same search made again starts from wherever the rider is by then.
    gcTime: 0,
    refetchOnMount: "always",
    staleTime: SEARCH_AGAIN_MS,
    // After a failure, trying again is the rider's decision.
    refetchOnWindowFocus: ({ state }) => state.status === "success",
    refetchInterval: ({ state }) =>
      state.status === "success" &&
      state.fetchStatus === "idle" &&
      Math.max(1000, state.dataUpdatedAt + SEARCH_AGAIN_MS - Date.now()),
  });
}

/** Has each search run again when its screen is next in front. */
export function outdateSearches(client: QueryClient): void {
  void client.invalidateQueries({ queryKey: ["routes"], refetchType: "none" });
}
