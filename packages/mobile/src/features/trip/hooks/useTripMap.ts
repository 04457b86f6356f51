import { useMutation } from "@tanstack/react-query";
import { LEAVE_NOW } from "@/lib/journey/searchTime";
import { locate, NoPositionError, type LocationProblem } from "@/lib/locate";
import { useServices } from "@/services/services";
import { type Journey, showJourney } from "@/store/journeyStore";
import type { TrackedTrip } from "../lib/trackedTrip";

interface TripMap {
  open: () => void;
  isLocating: boolean;
  problem?: LocationProblem;
}

/** A trip keeps no position, so its map shows where the rider is by now. */
export function useTripMap(trip: TrackedTrip): TripMap {
  const { locator } = useServices();
  const { option, origin, destination, onward } = trip;

  async function locateJourney(): Promise<Journey> {
    const from = await locate(origin, locator);
    const to = await locate(destination, locator);
    return {
      option,
      search: { origin, destination, onward, time: LEAVE_NOW },
      answer: {
        reply: { coverage: "ok", stops: [], options: [option] },
        from: from.point,
        to: to.point,
        isApproximate: from.approximate || to.approximate,
        searchedAt: trip.trackedAt,
      },
    };
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: locateJourney, gcTime: 0 });
  return {
    // A callback given here is dropped if the rider has left the screen in the meantime.
    open: () => mutate(undefined, { onSuccess: (journey) => showJourney("/map", journey) }),
    isLocating: isPending,
    problem: error instanceof NoPositionError ? error.problem : undefined,
  };
}
