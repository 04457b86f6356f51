import { type Instant, type Leg, MINUTE_MS, slackMinutes } from "@sorosoro/contract";
import { clockTime, dayAndTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import { disruptionWords } from "@/lib/journey/disruptionWords";
import { minuteWords } from "@/lib/journey/legWords";
import { rideNames, type Script } from "@/lib/journey/rideNames";
import { minutesLate, ridesOf } from "@/lib/journey/rides";
import type { ActiveTrip } from "./activeTrip";

/** Further off than this, a clock time is easier to take in than a count of minutes. */
const LONGEST_COUNT_MS = 60 * MINUTE_MS;

/** The trip's states as a rider feels them: `pending` turns urgent at the set-off time. */
export type TripPhase = "wait" | "setOff" | "leaveNow" | "departed" | "underWay" | "disrupted";

export function tripPhase({ state, now, setOff, isBusLost, disruption }: ActiveTrip): TripPhase {
  // Trouble further on must not hide the countdown, but it does put the arrival time in doubt.
  const hasLeft = state === "departed" || state === "ended";
  if (isBusLost || (disruption && hasLeft)) return "disrupted";
  if (state === "pending") return now < setOff ? "wait" : "setOff";
  return state === "ended" ? "underWay" : state;
}

interface Headline {
  title: string;
  details: string[];
}

/** What to do now, in a line or two. */
export function tripHeadline(trip: ActiveTrip, script: Script = "text"): Headline {
  const { now, language, disruption } = trip;
  const t = i18n.getFixedT(language, "trip");

  if (disruption && tripPhase(trip) === "disrupted") {
    const { title, body } = disruptionWords(disruption, language, script);
    return { title, details: [body] };
  }

  const bus = departureWords(trip, trip.bus, script);
  const arrive = t("arrive", { time: dayAndTime(trip.option.arrive, now, language) });
  switch (trip.state) {
    case "pending":
      return {
        title: setOffWords(trip, script),
        details: [t("leaveBy", { time: clockTime(trip.leaveBy) }), bus],
      };
    case "leaveNow":
      return {
        title: t("leaveNow"),
        details:
          (minutesLate(trip.bus) ?? 0) > 0
            ? [bus, t("mayCatchUp")]
            : [t("busIn", { duration: timeUntil(trip, trip.busDepart, script) }), bus],
      };
    case "departed":
      return { title: t("departed"), details: [bus, arrive] };
    case "ended":
      return nextStep(trip, script, arrive);
  }
}

function setOffWords(trip: ActiveTrip, script: Script): string {
  const { setOff, now, language } = trip;
  const t = i18n.getFixedT(language, "trip");
  if (now >= setOff) return t("setOffNow");
  return setOff - now < LONGEST_COUNT_MS
    ? t("setOffIn", { duration: timeUntil(trip, setOff, script) })
    : t("setOffAt", { time: dayAndTime(setOff, now, language) });
}

function nextStep(trip: ActiveTrip, script: Script, arrive: string): Headline {
  const t = i18n.getFixedT(trip.language, "trip");
  const ride = ridesOf(trip.option).find((leg) => trip.now < Date.parse(leg.arrive));
  if (!ride) return { title: t(trip.isOver ? "over" : "walkOn"), details: [arrive] };

  const { stop, to } = rideNames(ride, trip.language, script);
  if (trip.now < Date.parse(ride.live?.depart ?? ride.depart)) {
    return { title: departureWords(trip, ride, script), details: [t("boardAt", { stop }), arrive] };
  }
  const due = t("dueAt", { time: clockTime(ride.arrive) });
  return { title: t("getOff", { stop: to }), details: [due, arrive] };
}

function departureWords({ language }: ActiveTrip, ride: Leg, script: Script): string {
  const t = i18n.getFixedT(language, "trip");
  const { line } = rideNames(ride, language, script);
  return ride.live
    ? t("rideExpected", { line, time: clockTime(ride.live.depart) })
    : t("rideAt", { line, time: clockTime(ride.depart) });
}

function timeUntil({ now, language }: ActiveTrip, time: Instant, script: Script): string {
  const minutes = slackMinutes(time, now);
  if (minutes < 1) return i18n.getFixedT(language, "trip")("underAMinute");
  return minuteWords(minutes, language)[script];
}
