import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { type AppProps, AppProviders } from "./AppProviders";

// Named here, and not left to expo-router's own entry, so that any entry point finds the routes.
const routes = require.context("../app");

/** The whole app, on the services that an entry point hands in. `children` are drawn over it. */
export function App({ services, children }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
