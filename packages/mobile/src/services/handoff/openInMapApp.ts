import type { Point } from "@sorosoro/contract";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import { handoffLinks } from "./handoffLinks";

/** Opens transit directions in a map app, or else on its web page. Rejects if nothing opens. */
export async function openInMapApp(from: Point, to: Point): Promise<void> {
  const { apps, page } = handoffLinks(from, to, Platform.OS);
  for (const link of apps) {
    try {
      return await Linking.openURL(link);
    } catch {
      // That app isn't installed. Asking first with `canOpenURL` would need manifest entries.
    }
  }
  await openBrowserAsync(page);
}
