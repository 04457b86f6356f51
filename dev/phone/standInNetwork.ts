import type { Network } from "@/services/network/network";
import { useControls } from "./controls";

/** Follows the control alone: a machine with no internet still reaches its own dev server. */
export const standInNetwork: Network = {
  watch(listener) {
    listener(!useControls.getState().offline);
    return useControls.subscribe(({ offline }) => listener(!offline));
  },
};
