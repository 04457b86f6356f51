import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTripStatus } from "@/api/useTripStatus";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { disruptionWords } from "@/lib/journey/disruptionWords";
import { useServices } from "@/services/services";
import { useActiveTrip } from "../hooks/useActiveTrip";
import { useLockScreen } from "../hooks/useLockScreen";
import { lockScreenPlan } from "../lib/lockScreenPlan";
import type { TrackedTrip } from "../lib/trackedTrip";
import { tripHeadline, tripPhase } from "../lib/tripHeadline";
import { endTripIfOver, refreshTrip, useTracking } from "../store/tripStore";

/** Draws nothing. Under every screen, it keeps the trip, the Lock Screen and the alert in step. */
export function TripKeeper(): ReactNode {
  const { onNotificationTap } = useServices();
  const { trip, isAlertOn } = useTracking();
  useEffect(() => onNotificationTap(() => router.navigate("/trip")), [onNotificationTap]);
  return trip ? <Tracking key={trip.id} tracked={trip} isAlertOn={isAlertOn} /> : <NotTracking />;
}

function Tracking({ tracked, isAlertOn }: { tracked: TrackedTrip; isAlertOn: boolean }): null {
  const trip = useActiveTrip(tracked);
  const { id, isOver, disruption, language } = trip;
  useLockScreen(lockScreenPlan(trip, isAlertOn));

  const { data: reply, refetch } = useTripStatus(trip.option);
  useEffect(() => {
    if (reply) refreshTrip(id, reply);
  }, [id, reply]);

  useEffect(() => {
    if (!isOver) return;
    // The bus may have fallen behind while the app slept, or the phone's clock been put forward.
    void refetch({ cancelRefetch: false }).then(({ data: lastReply }) => {
      if (lastReply) refreshTrip(id, lastReply);
      endTripIfOver();
    });
  }, [id, isOver, refetch]);

  const phase = tripPhase(trip);
  const isTimeToGo = phase === "setOff" || phase === "leaveNow";
  useAnnouncement(isTimeToGo ? tripHeadline(trip, "spoken").title : undefined);
  useAnnouncement(disruption && disruptionWords(disruption, language, "spoken").title);
  return null;
}

/** Also clears up after an app that was killed between ending a trip and telling the system. */
function NotTracking(): null {
  useLockScreen({});
  return null;
}
