import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Network } from "./network";

// By default NetInfo probes a Google address, and the app contacts no host but its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  watch(listener) {
    // null means not known yet, which must not block a search.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS tells a suspended app nothing, so it would wake still believing itself offline.
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "active") void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appState.remove();
    };
  },
};
