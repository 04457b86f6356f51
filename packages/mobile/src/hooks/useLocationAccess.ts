import { useQuery } from "@tanstack/react-query";
import type { LocationAccess } from "@/services/location/locator";
import { useServices } from "@/services/services";

interface Access {
  /** Undefined until it has been read. */
  access: LocationAccess | undefined;
  /** Prompts if the system allows it. Resolves to whether location may be used. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** The location permission, read again whenever the rider comes back to the app. */
export function useLocationAccess(): Access {
  const { locator } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ["locationAccess"],
    queryFn: () => locator.access(),
    refetchOnWindowFocus: "always",
  });
  return {
    access,
    async request() {
      const answer = await locator.requestAccess();
      await refetch();
      return answer === "precise" || answer === "approximate";
    },
    async openSettings() {
      await locator.openSettings();
      await refetch();
    },
  };
}
