import type { AxiosInstance } from "axios";
import { createContext, use } from "react";
import type { Locator } from "./location/locator";
import type { Network } from "./network/network";
import type { TextSize } from "./text-size/textSize";

/** Everything outside the app that it talks to. The entry point chooses the implementations. */
export interface Services {
  api: AxiosInstance;
  locator: Locator;
  network: Network;
  textSize: TextSize;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices needs AppProviders above it");
  return services;
}
