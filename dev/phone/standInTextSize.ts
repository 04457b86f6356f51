import { deviceTextSize } from "@/services/text-size/deviceTextSize";
import type { TextSize } from "@/services/text-size/textSize";
import { useControls } from "./controls";

export const standInTextSize: TextSize = {
  scale: () => deviceTextSize.scale() * useControls.getState().textScale,
  subscribe: (onChange) => {
    const subscriptions = [deviceTextSize.subscribe(onChange), useControls.subscribe(onChange)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};
