import { type Place, placesReplySchema } from "@sorosoro/contract";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/api/client";
import { useLanguage } from "@/i18n/i18n";
import { useServices } from "@/services/services";

const FRESH_MS = 60_000;

/** The places that match a query. The last query's stay until they arrive. */
export function usePlaces(q: string): UseQueryResult<Place[]> {
  const { api } = useServices();
  const language = useLanguage();
  return useQuery({
    queryKey: ["places", language, q],
    queryFn: async ({ signal }) => {
      const request = { url: "/places", params: { q, language }, signal };
      return (await callApi(api, request, placesReplySchema)).places;
    },
    placeholderData: keepPreviousData,
    staleTime: FRESH_MS,
  });
}
