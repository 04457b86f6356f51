import { Dimensions, PixelRatio } from "react-native";
import type { TextSize } from "./textSize";

export const deviceTextSize: TextSize = {
  scale: () => PixelRatio.getFontScale(),
  subscribe: (onChange) => {
    const subscription = Dimensions.addEventListener("change", onChange);
    return () => subscription.remove();
  },
};
