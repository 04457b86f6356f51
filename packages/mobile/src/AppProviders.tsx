import type { ReactNode } from "react";
import { QueryProvider } from "@/api/QueryProvider";
import { type Services, ServicesContext } from "@/services/services";
import { ThemeProvider } from "@/theme/ThemeProvider";

export interface AppProps {
  services: Services;
  children?: ReactNode;
}

export function AppProviders({ services, children }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </QueryProvider>
    </ServicesContext>
  );
}
