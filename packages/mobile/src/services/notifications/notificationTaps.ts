import notifee, { type Event, EventType } from "react-native-notify-kit";

/** Reports each tap on one of the app's notifications, the one that opened the app included. */
export type OnNotificationTap = (listener: () => void) => () => void;

/**
 * Call before the app is registered: a tap can wake it with no screen mounted. The library's native
 * module may not be ready that early, so all but the background handler waits for a listener.
 */
export function watchNotificationTaps(): OnNotificationTap {
  let listener: (() => void) | undefined;
  let isTapWaiting = false;
  let openerChecked: Promise<unknown> | undefined;

  function report(): void {
    isTapWaiting = !listener;
    listener?.();
  }

  async function onEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) report();
  }

  notifee.onBackgroundEvent(onEvent);

  return (next) => {
    listener = next;
    if (isTapWaiting) report();
    openerChecked ??= notifee.getInitialNotification().then((opener) => opener && report());
    const unsubscribe = notifee.onForegroundEvent(onEvent);
    return () => {
      listener = undefined;
      unsubscribe();
    };
  };
}
