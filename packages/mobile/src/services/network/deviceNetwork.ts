import NetInfo from "@react-native-community/netinfo";
import type { Network } from "./network";

// By default NetInfo probes a Google address, and the app contacts no host but its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  // null means not known yet, which must not block a search.
  watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
