import { type Instant, MINUTE_MS } from "@sorosoro/contract";
import type { DisplayResult, TripCard, TripDisplay } from "./tripDisplay";

/** modules/trip-activity/ios/TripActivityModule.swift */
export interface TripActivityModule {
  isAllowed(): boolean;
  /** Starts an activity in place of any other, and ends it with dismissal at `removeAt`. */
  show(cardJson: string, link: string): Promise<string>;
  remove(): Promise<void>;
  /** Makes a waiting notification come at an instant, whatever zone the phone is in by then. */
  pinAlert(id: string, at: Instant): Promise<void>;
}

/** iOS removes an ended activity after this long, whatever dismissal time it was given. */
const LONGEST_ON_SCREEN_MS = 240 * MINUTE_MS;

/** The iOS display. `link` is what a tap on the card opens. */
export function liveActivityDisplay(
  activity: TripActivityModule,
  link: string,
  openSettings: () => Promise<void>,
): TripDisplay {
  async function update(card: TripCard): Promise<DisplayResult> {
    if (!activity.isAllowed()) return { status: "refused" };
    const from = card.removeAt - LONGEST_ON_SCREEN_MS;
    if (Date.now() < from) {
      await activity.remove();
      return { status: "tooEarly", from };
    }
    return { status: "shown", activityId: await activity.show(JSON.stringify(card), link) };
  }

  return {
    async start(card) {
      await activity.remove();
      return update(card);
    },
    update,
    end: () => activity.remove(),
    openSettings,
  };
}
