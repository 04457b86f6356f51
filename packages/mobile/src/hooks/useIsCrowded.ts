import { useWindowDimensions } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

/** In points of normal text: about what a title, its controls and one row take when stacked. */
const ROOMY_HEIGHT = 400;

/** True when the text is so large that a title and controls would push the answer off the screen. */
export function useIsCrowded(): boolean {
  const { stacked, textScale } = useTheme();
  const { height } = useWindowDimensions();
  return stacked && height / textScale < ROOMY_HEIGHT;
}
