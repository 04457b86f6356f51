import { createContext, type ReactNode, use, useMemo, useSyncExternalStore } from "react";
import { Appearance, useWindowDimensions } from "react-native";
import { useServices } from "@/services/services";
import { COLORS, COLUMN_WIDTH, type Colors } from "./tokens";

/** The narrowest screen, at normal text, on which a row's parts fit side by side. */
const SIDE_BY_SIDE_WIDTH = 270;

interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  /** 1 at the system's normal text size, 3.571 at iOS's largest. */
  textScale: number;
  /** Text is so large for this screen that rows should stack and ornaments give way. */
  stacked: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: "light",
  colors: COLORS.light,
  textScale: 1,
  stacked: false,
});

// In a browser, `useColorScheme` misses a change that comes in the same frame as a redraw.
function watchScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function systemScheme(): Theme["scheme"] {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { textSize } = useServices();
  const textScale = useSyncExternalStore(textSize.subscribe, textSize.scale);
  const scheme = useSyncExternalStore(watchScheme, systemScheme);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const stacked = width / textScale < SIDE_BY_SIDE_WIDTH;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: COLORS[scheme], textScale, stacked }),
    [scheme, textScale, stacked],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
