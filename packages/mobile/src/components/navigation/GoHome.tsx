import { router, useFocusEffect } from "expo-router";

function goHome(): void {
  router.dismissTo("/");
}

/**
 * Rendered by a screen that has nothing to show, as after a reload or an old link. A redirect
 * would put a second home screen on top of the first.
 */
export function GoHome(): null {
  useFocusEffect(goHome);
  return null;
}
