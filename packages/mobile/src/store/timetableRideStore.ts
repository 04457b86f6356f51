import type { Leg } from "@sorosoro/contract";
import { router } from "expo-router";
import { create } from "zustand";

export type KnownRide = Leg & { rideId: string };

/** The ride whose boarding stop is on show. A route parameter would put it in a URL. */
export const useTimetableRide = create<{ ride?: KnownRide }>(() => ({}));

export function showStopTimetable(ride: KnownRide): void {
  useTimetableRide.setState({ ride });
  router.navigate("/stop-timetable");
}
