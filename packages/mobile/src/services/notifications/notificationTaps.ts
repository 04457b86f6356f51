import notifee, { type Event, EventType } from "react-native-notify-kit";

/** Reports each tap on one of the app's notifications, the one that opened the app included. */
export type OnNotificationTap = (listener: () => void) => () => void;

/** Call before the app is registered: a tap can wake it with no screen mounted. */
export function watchNotificationTaps(): OnNotificationTap {
  let listener: (() => void) | undefined;
  let isTapWaiting = false;

  function report(): void {
    isTapWaiting = !listener;
    listener?.();
  }

  async function onEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) report();
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee.getInitialNotification().then((opener) => opener && report());

  return (next) => {
    listener = next;
    if (isTapWaiting) report();
    return () => {
      listener = undefined;
    };
  };
}
