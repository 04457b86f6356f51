import type { Instant } from "@sorosoro/contract";
import type { Notification } from "react-native-notify-kit";
import type { TripCard } from "@/services/trip-display/tripDisplay";

/** All that a phone's system keeps for the app. It outlives the app, and holds no code. */
export interface HeldBySystem {
  /** Ended Live Activities: frozen, and shown until they are dismissed. */
  activities: { card: TripCard; dismissAt: Instant }[];
  /** `postedAt` is in the future for one that is scheduled. */
  notifications: { notification: Notification; postedAt: Instant }[];
  /** A record of what the app asked of `TripDisplay`. */
  calls: ("start" | "update" | "end")[];
}

/** One thing on the Lock Screen, as the rider reads it. */
interface Seen {
  kind: "display" | "alert";
  lines: string[];
}

/** What the system draws by itself at a time: fixed words, its own timers, and nothing else. */
export function lockScreenAt({ activities, notifications }: HeldBySystem, now: Instant): Seen[] {
  return [
    ...activities.filter(({ dismissAt }) => now < dismissAt).map(({ card }) => seenCard(card, now)),
    ...notifications
      .filter(({ notification, postedAt }) => {
        const lifetime = notification.android?.timeoutAfter ?? Infinity;
        return now >= postedAt && now < postedAt + lifetime;
      })
      .map(({ notification }) => seenNotification(notification, now)),
  ];
}

function seenCard({ line, stop, notice, countdown }: TripCard, now: Instant): Seen {
  const times = countdown ? [countdown.leaveBy, countdown.departs] : [];
  const filling = countdown?.stages.findLast(({ from }) => now >= from);
  const lines = [
    `${line} ${stop}`,
    notice,
    countdown?.setOff,
    ...times.map(({ label, clock, at }) => `${label} ${clock} (${timer(Math.max(0, at - now))})`),
    filling?.label,
  ];
  return { kind: "display", lines: lines.filter((text) => text !== undefined) };
}

function seenNotification({ title, subtitle, body, android }: Notification, now: Instant): Seen {
  const chronometer = android?.timestamp && `${subtitle} ${timer(android.timestamp - now)}`;
  return {
    kind: android?.ongoing ? "display" : "alert",
    lines: [chronometer, title, body].filter((text) => typeof text === "string"),
  };
}

/** iOS's timers stop at zero. Android's runs on below it. */
function timer(remainingMs: number): string {
  const seconds = Math.floor(Math.abs(remainingMs) / 1000);
  const sign = remainingMs < 0 ? "−" : "";
  return `${sign}${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
