import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { DeviceEventEmitter, Linking, Platform } from "react-native";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "react-native-notify-kit";
import { notifyKit, systemSettings, tripActivity } from "../../../test/nativeModules";
import { at } from "../../../test/routeOptions";
import { deviceTracking } from "./deviceTracking";
import type { TripCard } from "./tripDisplay";

const CARD: TripCard = {
  line: "都01",
  stop: "A&B <East>",
  summary: "In sentences.",
  spoken: "Read aloud.",
  countdown: {
    setOff: "Set off 8:09",
    leaveBy: { label: "Leave by", clock: "8:12", at: at("8:12") },
    departs: { label: "Bus scheduled", clock: "8:17", at: at("8:17") },
    stages: [{ label: "Wait", from: at("8:00"), to: at("8:12") }],
    timerLabel: "Bus leaves in",
  },
  removeAt: at("8:18"),
  channelName: "Tracked trip",
};
const ALERT = {
  at: at("8:09"),
  removeAt: at("8:18"),
  title: "Set off at 8:09",
  body: "A&B",
  channelName: "Alert",
};

const isIos = Platform.OS === "ios";

function cancelledIds() {
  const cancel = isIos ? notifyKit.cancelNotification : notifyKit.cancelAllNotificationsWithIds;
  return cancel.mock.calls.flatMap(([ids]) => ids);
}

/** The rider is asked for the first time, and answers at this time. */
function answerPrompt(authorizationStatus: AuthorizationStatus, time: string) {
  systemSettings.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
  notifyKit.requestPermission.mockImplementationOnce(() => {
    jest.setSystemTime(at(time));
    systemSettings.authorizationStatus = authorizationStatus;
    return notifyKit.getNotificationSettings();
  });
}

beforeEach(() => void jest.useFakeTimers({ now: at("8:00") }));

if (isIos) {
  describe("the Live Activity", () => {
    test("is given the card and a link to the trip, once any old one is gone", async () => {
      const result = await deviceTracking().tripDisplay.start(CARD);
      expect(result).toEqual({ status: "shown", activityId: "activity-1" });
      expect(tripActivity.show.mock.calls).toEqual([
        [JSON.stringify(CARD), expect.stringMatching(/^\w+:\/\/trip$/)],
      ]);
      expect(tripActivity.remove.mock.invocationCallOrder[0]).toBeLessThan(
        tripActivity.show.mock.invocationCallOrder[0],
      );
    });

    test("stays if its replacement fails, as it does in the background", async () => {
      tripActivity.show.mockRejectedValueOnce(new Error("Target is not foreground"));
      await expect(deviceTracking().tripDisplay.update(CARD)).rejects.toThrow();
      expect(tripActivity.remove).not.toHaveBeenCalled();
    });

    test("waits until its removal is at most four hours away", async () => {
      const { tripDisplay } = deviceTracking();
      jest.setSystemTime(at("4:17:59"));
      expect(await tripDisplay.start(CARD)).toEqual({ status: "tooEarly", from: at("4:18") });
      expect(tripActivity.show).not.toHaveBeenCalled();
      jest.setSystemTime(at("4:18"));
      expect(await tripDisplay.start(CARD)).toMatchObject({ status: "shown" });
    });

    test("is refused when Live Activities are off", async () => {
      systemSettings.liveActivities = false;
      expect(await deviceTracking().tripDisplay.start(CARD)).toEqual({ status: "refused" });
      expect(tripActivity.show).not.toHaveBeenCalled();
    });

    test("is removed by an app that never started it", async () => {
      await deviceTracking().tripDisplay.end();
      expect(tripActivity.remove.mock.calls).toEqual([[]]);
    });
  });
} else {
  describe("the ongoing notification", () => {
    test("is public and soundless, counts down, and times out 60 s after the bus", async () => {
      const result = await deviceTracking().tripDisplay.start(CARD);
      expect(result).toEqual({ status: "shown", activityId: "tracked-trip" });

      const [[channel]] = notifyKit.createChannel.mock.calls;
      expect(channel).not.toHaveProperty("sound");
      expect(channel).toMatchObject({
        id: "tracked-trip",
        name: "Tracked trip",
        importance: AndroidImportance.DEFAULT,
        vibration: false,
      });
      expect(notifyKit.displayNotification.mock.calls.flat()).toMatchObject([
        {
          id: "tracked-trip",
          title: "Set off 8:09 · Leave by 8:12",
          subtitle: "Bus leaves in",
          body: "Bus scheduled 8:17 · 都01 · A&amp;B &lt;East&gt;",
          android: {
            channelId: "tracked-trip",
            smallIcon: "notification_icon",
            pressAction: { id: "default", launchActivity: "default" },
            style: { type: AndroidStyle.BIGTEXT, text: "In sentences." },
            visibility: AndroidVisibility.PUBLIC,
            asForegroundService: false,
            ongoing: true,
            autoCancel: false,
            timeoutAfter: 18 * 60_000,
            timestamp: at("8:17"),
            showChronometer: true,
            chronometerDirection: "down",
          },
        },
      ]);
    });

    test("of a cancelled bus has no timer", async () => {
      await deviceTracking().tripDisplay.update({
        ...CARD,
        notice: "都01 is cancelled",
        countdown: undefined,
      });
      expect(notifyKit.displayNotification.mock.calls.flat()).toMatchObject([
        { id: "tracked-trip", title: "都01 is cancelled", android: { showChronometer: false } },
      ]);
    });

    test.each([
      ["8:02", 16 * 60_000],
      ["8:30", 1],
    ])("still goes in time when the prompt is answered at %s", async (time, timeoutAfter) => {
      answerPrompt(AuthorizationStatus.AUTHORIZED, time);
      await deviceTracking().tripDisplay.start(CARD);
      expect(notifyKit.displayNotification.mock.calls.flat()).toMatchObject([
        { android: { timeoutAfter } },
      ]);
    });

    test("is refused when only its channel is switched off", async () => {
      systemSettings.channelBlocked = true;
      expect(await deviceTracking().tripDisplay.start(CARD)).toEqual({ status: "refused" });
      expect(notifyKit.displayNotification).not.toHaveBeenCalled();
    });

    test("is removed by an app that never started it", async () => {
      await deviceTracking().tripDisplay.end();
      expect(cancelledIds()).toEqual(["tracked-trip"]);
    });
  });
}

describe("the set-off alert", () => {
  test("sounds at its time, through Doze and Focus, and can be withdrawn", async () => {
    const { setOffAlert } = deviceTracking();
    expect(await setOffAlert.schedule(ALERT)).toBe("onTime");

    const platformPart = isIos
      ? { body: "A&B", ios: { sound: "default", interruptionLevel: "timeSensitive" } }
      : {
          body: "A&amp;B",
          android: { channelId: "set-off", ongoing: false, timeoutAfter: 9 * 60_000 },
        };
    expect(notifyKit.createTriggerNotification.mock.calls.flat()).toMatchObject([
      { id: "set-off", title: "Set off at 8:09", ...platformPart },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at("8:09"),
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    ]);
    expect(notifyKit.createChannel.mock.calls.flat()).toMatchObject(
      isIos ? [] : [{ id: "set-off", importance: AndroidImportance.HIGH, sound: "default" }],
    );

    await setOffAlert.withdraw();
    expect(cancelledIds()).toEqual(["set-off"]);
  });

  test("comes at once if its time passed while the prompt was up", async () => {
    answerPrompt(AuthorizationStatus.AUTHORIZED, "8:10");
    await deviceTracking().setOffAlert.schedule(ALERT);
    expect(notifyKit.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: at("8:10:02"),
    });
  });

  test("never asks twice, and leads to the settings after a refusal", async () => {
    const { tripDisplay, setOffAlert } = deviceTracking();
    answerPrompt(AuthorizationStatus.DENIED, "8:00");
    await tripDisplay.start(CARD);
    expect(await setOffAlert.schedule(ALERT)).toBe("refused");
    expect(await setOffAlert.schedule(ALERT)).toBe("refused");
    expect(notifyKit.requestPermission).toHaveBeenCalledTimes(1);
    expect(notifyKit.createTriggerNotification).not.toHaveBeenCalled();

    await setOffAlert.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (isIos) {
    test("is pinned to its instant once it is set, so that a change of zone can't move it", async () => {
      await deviceTracking().setOffAlert.schedule(ALERT);
      expect(tripActivity.pinAlert.mock.calls).toEqual([["set-off", at("8:09")]]);
      expect(tripActivity.pinAlert.mock.invocationCallOrder[0]).toBeGreaterThan(
        notifyKit.createTriggerNotification.mock.invocationCallOrder[0],
      );
    });
  } else {
    test("is set without exact alarms too, but may be late", async () => {
      const { setOffAlert } = deviceTracking();
      systemSettings.exactAlarms = false;
      expect(await setOffAlert.schedule(ALERT)).toBe("mayBeLate");
      expect(notifyKit.createTriggerNotification).toHaveBeenCalledTimes(1);

      await setOffAlert.openSettings();
      expect(notifyKit.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    });
  }
});

describe("a tap on a notification", () => {
  test("that opened the app is reported once", async () => {
    notifyKit.getInitialNotification.mockResolvedValueOnce({ notification: { id: "set-off" } });
    const { onNotificationTap } = deviceTracking();
    expect(notifyKit.getInitialNotification).not.toHaveBeenCalled();
    const listener = jest.fn();
    onNotificationTap(listener)();
    onNotificationTap(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(notifyKit.getInitialNotification).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("in the background is kept until the screens are there", async () => {
    const onBackgroundEvent = jest.spyOn(notifee, "onBackgroundEvent");
    const { onNotificationTap } = deviceTracking();
    await onBackgroundEvent.mock.calls[0][0]({ type: EventType.PRESS, detail: {} });
    const listener = jest.fn();
    onNotificationTap(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("is told apart from its delivery", () => {
    const listener = jest.fn();
    deviceTracking().onNotificationTap(listener);
    for (const type of [EventType.DELIVERED, EventType.PRESS]) {
      DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail: {} });
    }
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
