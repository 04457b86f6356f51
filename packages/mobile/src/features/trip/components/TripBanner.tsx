import { router } from "expo-router";
import type { ReactNode } from "react";
import { useActiveTrip } from "../hooks/useActiveTrip";
import type { TrackedTrip } from "../lib/trackedTrip";
import { useTracking } from "../store/tripStore";
import { HeadlineCard } from "./HeadlineCard";
import { TrackingNotes } from "./TrackingNotes";

/** The tracked trip on the home screen, from the tap that starts it until it arrives. */
export function TripBanner(): ReactNode {
  const { trip } = useTracking();
  return trip && <Banner tracked={trip} />;
}

function Banner({ tracked }: { tracked: TrackedTrip }): ReactNode {
  const trip = useActiveTrip(tracked);
  if (trip.isOver) return null;
  return (
    <>
      <HeadlineCard trip={trip} onOpen={() => router.navigate("/trip")} />
      <TrackingNotes trip={trip} />
    </>
  );
}
