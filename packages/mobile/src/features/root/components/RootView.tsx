import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigatorTheme } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { TripKeeper } from "@/features/trip/components/TripKeeper";
import { useTheme } from "@/theme/ThemeProvider";
import { useStartUp } from "../hooks/useStartUp";
import { useSteadyClock } from "../hooks/useSteadyClock";
import { FailedSaveNote } from "./FailedSaveNote";

void SplashScreen.preventAutoHideAsync();

export function RootView(): ReactNode {
  const { colors, scheme } = useTheme();
  const reducedMotion = useReducedMotion();
  const ready = useStartUp();
  useSteadyClock();

  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.ground), [colors]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <NavigatorTheme value={scheme === "dark" ? DarkTheme : DefaultTheme}>
        <Stack
          screenOptions={{
            // The navigator's own header doesn't grow with the text size; `Screen` draws one that does.
            headerShown: false,
            animation: reducedMotion ? "fade" : "default",
            contentStyle: { backgroundColor: colors.ground },
          }}
        />
      </NavigatorTheme>
      <FailedSaveNote />
      <TripKeeper />
    </GestureHandlerRootView>
  );
}
