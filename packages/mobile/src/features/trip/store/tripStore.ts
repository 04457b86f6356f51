import type { TripStatusReply } from "@sorosoro/contract";
import { z } from "zod";
import { storedState } from "@/store/storedState";
import { now } from "@/store/clockStore";
import { useSettings } from "@/store/settingsStore";
import {
  type ChosenOption,
  isTripOver,
  newTrip,
  refreshedTrip,
  type TrackedTrip,
  trackedTripSchema,
} from "../lib/trackedTrip";

const trackingSchema = z.object({
  trip: trackedTripSchema.nullable().catch(null),
  isAlertOn: z.boolean().catch(true),
});

export const useTracking = storedState({
  name: "trip",
  version: 1,
  schema: trackingSchema,
  initial: { trip: null, isAlertOn: true },
});

/** Replaces any other trip. */
export function trackTrip(chosen: ChosenOption): void {
  useTracking.setState({ trip: newTrip(chosen, useSettings.getState().walkSpeedMpm, now()) });
}

export function endTrip(): void {
  useTracking.setState({ trip: null });
}

export function endTripIfOver(): void {
  const { trip } = useTracking.getState();
  if (trip && isTripOver(trip, now())) endTrip();
}

export function refreshTrip(id: string, reply: TripStatusReply): void {
  changeTrip(id, (trip) => refreshedTrip(trip, reply));
}

/** Does nothing if that trip has since been ended or replaced. */
export function changeTrip(id: string, change: (trip: TrackedTrip) => TrackedTrip): void {
  const { trip } = useTracking.getState();
  if (trip?.id === id) useTracking.setState({ trip: change(trip) });
}
