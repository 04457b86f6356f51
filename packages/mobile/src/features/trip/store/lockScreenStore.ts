import { create } from "zustand";
import type { Services } from "@/services/services";
import type {
  AlertDelivery,
  AlertMessage,
  SetOffAlert,
} from "@/services/set-off-alert/setOffAlert";
import type { DisplayResult, TripCard, TripDisplay } from "@/services/trip-display/tripDisplay";
import type { LockScreenPlan } from "../lib/lockScreenPlan";
import { changeTrip, useTracking } from "./tripStore";

interface Outcome {
  display?: DisplayResult | { status: "failed" };
  alert?: AlertDelivery | "failed";
}

/** What the system made of the latest plan. */
export const useLockScreenOutcome = create<Outcome>(() => ({}));

let queue = Promise.resolve();

/**
 * Hands a plan to the system. Plans are carried out one after another, so however fast the rider
 * taps, the system ends up holding the last one and nothing else.
 */
export function carryOut(
  { card, alert }: LockScreenPlan,
  { tripDisplay, setOffAlert }: Pick<Services, "tripDisplay" | "setOffAlert">,
): Promise<void> {
  const tripId = useTracking.getState().trip?.id;
  queue = queue.then(async () => {
    if (useTracking.getState().trip?.id !== tripId) return;
    useLockScreenOutcome.setState({
      display: await showCard(card, tripDisplay).catch(() => ({ status: "failed" }) as const),
      alert: await setAlert(alert, setOffAlert).catch(() => "failed" as const),
    });
  });
  return queue;
}

async function showCard(
  card: TripCard | undefined,
  display: TripDisplay,
): Promise<DisplayResult | undefined> {
  const { trip } = useTracking.getState();
  if (!trip || !card) {
    await display.end();
    return undefined;
  }
  const result = await (trip.activityId ? display.update(card) : display.start(card));
  if (result.status === "shown") {
    changeTrip(trip.id, (shown) => ({ ...shown, activityId: result.activityId }));
  }
  return result;
}

async function setAlert(
  message: AlertMessage | undefined,
  alert: SetOffAlert,
): Promise<AlertDelivery | undefined> {
  await alert.withdraw();
  if (!message || message.at <= Date.now()) return undefined;
  return alert.schedule(message);
}
