import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { outdateSearches } from "@/api/useRouteSearch";
import { DisruptionNotice } from "@/components/journey/DisruptionNotice";
import { DepartureCard } from "@/features/route-detail/components/DepartureCard";
import { useStartSearch } from "@/hooks/useStartSearch";
import { CURRENT_LOCATION, isCurrentLocation } from "@/lib/endpoint";
import { useActiveTrip } from "../hooks/useActiveTrip";
import type { TrackedTrip } from "../lib/trackedTrip";
import { tripPhase } from "../lib/tripHeadline";
import { HeadlineCard } from "./HeadlineCard";
import { TrackingNotes } from "./TrackingNotes";

/** The part of the trip screen that moves with the clock. */
export function TripStatus({ tracked }: { tracked: TrackedTrip }): ReactNode {
  const trip = useActiveTrip(tracked);
  const queryClient = useQueryClient();
  const startSearch = useStartSearch();
  const { disruption, origin, destination } = trip;

  function searchAgain(): void {
    const isOnTheWay = trip.state !== "pending" && !isCurrentLocation(destination);
    outdateSearches(queryClient);
    startSearch(isOnTheWay ? CURRENT_LOCATION : origin, destination);
  }

  const progress =
    trip.state === "pending" ? (
      <DepartureCard option={trip.option} now={trip.now} />
    ) : (
      <HeadlineCard trip={trip} />
    );
  return (
    <>
      {disruption && <DisruptionNotice disruption={disruption} onSearchAgain={searchAgain} />}
      {tripPhase(trip) !== "disrupted" && progress}
      <TrackingNotes trip={trip} />
    </>
  );
}
