import { DEPARTED_DISPLAY_MS, type Instant, japanDay } from "@sorosoro/contract";
import { calendarDate, clockTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import { disruptionWords } from "@/lib/journey/disruptionWords";
import { joinWords } from "@/lib/journey/legWords";
import { rideNames, type Script } from "@/lib/journey/rideNames";
import type { AlertMessage } from "@/services/set-off-alert/setOffAlert";
import type { CardCountdown, TripCard } from "@/services/trip-display/tripDisplay";
import { deviceTime } from "@/store/clockStore";
import type { ActiveTrip } from "./activeTrip";

/**
 * What the system should hold for the rider while the app sleeps. Nothing can reword it then, so it
 * gives clock times and dates, never "now", "in 5 min" or "tomorrow".
 */
export interface LockScreenPlan {
  card?: TripCard;
  alert?: AlertMessage;
}

export function lockScreenPlan(trip: ActiveTrip, isAlertOn: boolean): LockScreenPlan {
  if (trip.state === "ended") return {};
  const isCatchable = trip.state !== "departed" && !trip.isBusLost;
  const card = tripCard(trip, isCatchable);
  return { card, alert: isAlertOn && isCatchable ? alertMessage(trip, card.removeAt) : undefined };
}

function tripCard(trip: ActiveTrip, isCatchable: boolean): TripCard {
  const t = i18n.getFixedT(trip.language, "trip");
  const times = t("card.spoken", { setOff: setOffTime(trip), leaveBy: clockTime(trip.leaveBy) });
  const inFull = (script: Script): string =>
    paragraph(trip, script, isCatchable ? times : undefined);
  return {
    line: trip.lineName,
    stop: trip.stopName,
    notice: notice(trip, "text"),
    summary: inFull("text"),
    spoken: inFull("spoken"),
    countdown: isCatchable ? cardCountdown(trip) : undefined,
    removeAt: deviceTime(trip.departs + DEPARTED_DISPLAY_MS),
    channelName: t("title"),
  };
}

function cardCountdown(trip: ActiveTrip): CardCountdown {
  const t = i18n.getFixedT(trip.language, "trip");
  const [trackedAt, leaveBy, departs] = [trip.trackedAt, trip.leaveBy, trip.departs].map(
    deviceTime,
  );
  return {
    setOff: t("card.setOff", { time: setOffTime(trip) }),
    leaveBy: { label: t("card.leaveBy"), clock: clockTime(trip.leaveBy), at: leaveBy },
    departs: {
      label: t(trip.bus.live ? "card.expected" : "card.scheduled"),
      clock: clockTime(trip.departs),
      at: departs,
    },
    stages: [
      // A bar needs some length to be drawn as full, also for a trip tracked after leave-by.
      { label: t("card.wait"), from: Math.min(trackedAt, leaveBy - 1000), to: leaveBy },
      { label: t("leaveNow"), from: Math.min(leaveBy, departs - 1000), to: departs },
      { label: t("departed"), from: departs, to: departs + DEPARTED_DISPLAY_MS },
    ],
    timerLabel: t("card.timer"),
  };
}

function alertMessage(trip: ActiveTrip, removeAt: Instant): AlertMessage {
  const t = i18n.getFixedT(trip.language, "trip");
  return {
    at: deviceTime(trip.setOff),
    removeAt,
    title: t("setOffAt", { time: zonedTime(trip, trip.setOff) }),
    body: paragraph(trip, "text", t("alert.body", { time: clockTime(trip.leaveBy) })),
    channelName: t("alert.setting"),
  };
}

function notice(trip: ActiveTrip, script: Script): string | undefined {
  const { state, isBusLost, disruption, language } = trip;
  if (state === "departed" && !isBusLost) return i18n.getFixedT(language, "trip")("departed");
  return disruption && disruptionWords(disruption, language, script).title;
}

/** Any notice, when to go, and the bus. */
function paragraph(trip: ActiveTrip, script: Script, whenToGo: string | undefined): string {
  const { bus, language, disruption } = trip;
  const t = i18n.getFixedT(language, "trip");
  const values = { ...rideNames(bus, language, script), time: clockTime(trip.departs) };
  const ofBus =
    disruption && trip.isBusLost
      ? disruptionWords(disruption, language, script).body
      : t(bus.live ? "expectedSentence" : "scheduledSentence", values);
  return joinWords([notice(trip, script), whenToGo, ofBus], "sentence", language);
}

function setOffTime(trip: ActiveTrip): string {
  const { setOff, now, language } = trip;
  const time = zonedTime(trip, setOff);
  if (japanDay(setOff) <= japanDay(now)) return time;
  return i18n.getFixedT(language)("time.onDay", { day: calendarDate(setOff, language), time });
}

/** The Lock Screen's own clock is just above, and may be in another zone. */
function zonedTime({ language, isOnJapanTime }: ActiveTrip, instant: Instant): string {
  const time = clockTime(instant);
  return isOnJapanTime ? time : i18n.getFixedT(language, "trip")("card.japanTime", { time });
}
