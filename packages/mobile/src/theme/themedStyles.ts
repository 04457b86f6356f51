import { StyleSheet } from "react-native";
import { useTheme } from "./ThemeProvider";
import { COLORS, type Colors } from "./tokens";

/** Builds a style sheet for each scheme, once, and returns the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  sheet: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(sheet(COLORS.light)),
    dark: StyleSheet.create(sheet(COLORS.dark)),
  };
  return function useStyles(): Sheet {
    return sheets[useTheme().scheme];
  };
}
