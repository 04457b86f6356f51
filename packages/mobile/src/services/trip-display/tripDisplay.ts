import type { Instant } from "@sorosoro/contract";

/**
 * A tracked trip as the Lock Screen shows it. The app is asleep while it is shown, so its words hold
 * for its whole life. The system runs its timers, so its instants are on the phone's clock.
 */
export interface TripCard {
  line: string;
  stop: string;
  /** A few words: the bus is cancelled or has left, or a change is at risk. */
  notice?: string;
  /** The whole card as sentences. Android has no label apart from its text, and shows this. */
  summary: string;
  /** The summary for VoiceOver, with Japanese names by their reading. */
  spoken: string;
  /** Absent when there is no bus left to count down to. */
  countdown?: CardCountdown;
  removeAt: Instant;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface CardCountdown {
  setOff: string;
  leaveBy: CardTime;
  departs: CardTime;
  /** Wait, leave now and departed, end to end. */
  stages: CardStage[];
  /** Stands before Android's one timer, which counts to the departure. */
  timerLabel: string;
}

interface CardTime {
  label: string;
  clock: string;
  at: Instant;
}

interface CardStage {
  label: string;
  from: Instant;
  to: Instant;
}

export type DisplayResult =
  | { status: "shown"; activityId: string }
  /** The rider has switched it off in the system's settings. */
  | { status: "refused" }
  /** Shown any sooner than `from`, the system would remove it before the bus leaves. */
  | { status: "tooEarly"; from: Instant }
  | { status: "noLockScreen" };

/** There is at most one card. Callers wait for each call before making the next. */
export interface TripDisplay {
  /** Removes any other trip's card and shows this one, asking for permission if that is needed. */
  start(card: TripCard): Promise<DisplayResult>;
  /** Shows the same trip anew, whether or not its card is still there. Never asks. */
  update(card: TripCard): Promise<DisplayResult>;
  /** Removes the card, also one from before a restart. */
  end(): Promise<void>;
  /** Opens the system page that cures "refused". */
  openSettings(): Promise<void>;
}
