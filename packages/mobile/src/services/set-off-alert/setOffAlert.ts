import type { Instant } from "@sorosoro/contract";

export interface AlertMessage {
  /** On the phone's clock. */
  at: Instant;
  /** When Android takes it away again. iOS has no way to. */
  removeAt: Instant;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export type AlertDelivery = "onTime" | "mayBeLate" | "refused" | "unsupported";

/** The one local alert. There is at most one, waiting or delivered. */
export interface SetOffAlert {
  /** Asks for permission the first time. */
  schedule(message: AlertMessage): Promise<AlertDelivery>;
  /** Also clears one that has been delivered. */
  withdraw(): Promise<void>;
  /** Opens the system page that cures "refused" or "mayBeLate". */
  openSettings(): Promise<void>;
}
