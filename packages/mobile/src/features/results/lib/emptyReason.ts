import {
  type Instant,
  japanClock,
  type Language,
  MAX_END_WALK_M,
  parseDay,
  type RouteOption,
  type RoutesReply,
  startOfDay,
  WINDOW_MIN,
} from "@sorosoro/contract";
import { dayAndTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import { joinWords, metreWords, rideWords } from "@/lib/journey/legWords";
import { firstRide } from "@/lib/journey/rides";
import type { SearchTime } from "@/lib/journey/searchTime";
import { shownName } from "@/lib/shownName";

/** Why a search found nothing. Undefined when the server doesn't say: no reason is made up. */
export function emptyReason(
  reply: RoutesReply,
  time: SearchTime,
  now: Instant,
  language: Language,
): string | undefined {
  const t = i18n.getFixedT(language, "results", "empty");
  const { reason, timetable } = reply;
  const sentences = [
    mainReason(reply, time, now, language),
    isOutOfReach(reply) && t("noneInAWeek"),
    // Beside another reason, it is a second operator's, whose buses may well be running.
    timetable && reason !== "timetable_expired" && timetableReason(timetable, language),
  ];
  return joinWords(sentences, "prose", language) || undefined;
}

/** The server looks a week ahead for a bus, unless buses run now to a station that it can offer. */
function isOutOfReach({ reason, nextOption, stations = [] }: RoutesReply): boolean {
  if (nextOption) return false;
  return reason === "no_departures" || (reason === "no_connection" && stations.length === 0);
}

function mainReason(
  reply: RoutesReply,
  time: SearchTime,
  now: Instant,
  language: Language,
): string | undefined {
  const t = i18n.getFixedT(language, "results", "empty");
  switch (reply.reason) {
    case undefined:
      return undefined;
    case "no_stops":
      return t("noStops", { distance: metreWords(MAX_END_WALK_M, language) });
    case "timetable_expired":
      return timetableReason(reply.timetable, language);
    case "no_departures":
      return t(`noDepartures.${time.kind}`, {
        window: WINDOW_MIN,
        time: "at" in time ? dayAndTime(time.at, now, language) : "",
      });
    case "booking_required":
      return reply.booking
        ? t("bookWith", { operator: shownName(reply.booking.operatorNames, language).text })
        : t("booking");
    case "no_connection":
      return t("noConnection");
    case "short_walk":
      return t("shortWalk");
  }
}

/** The nearest way there. For an arrive-by search it is either much too early or too late. */
export function nearestBusWords(
  option: RouteOption,
  time: SearchTime,
  now: Instant,
  language: Language,
): string {
  const t = i18n.getFixedT(language, "results", "empty");
  const bus = {
    stop: rideWords(firstRide(option), language).from.text,
    time: dayAndTime(option.busDepart, now, language),
    arrive: dayAndTime(option.arrive, now, language),
  };
  const words =
    time.kind === "arriveBy"
      ? t(Date.parse(option.arrive) <= time.at ? "earlierBus" : "lateBus", bus)
      : t("nextBus", bus);
  return joinWords([words, isMissed(option, now) && t("missedBus")], "prose", language);
}

/** The server answers for the time that was asked about, so its nearest bus may be long gone. */
export function isMissed(option: RouteOption, now: Instant): boolean {
  return Date.parse(option.leaveBy) < now;
}

function timetableReason(timetable: RoutesReply["timetable"], language: Language): string {
  const t = i18n.getFixedT(language, "results", "empty");
  const date = timetable?.endedOn ?? timetable?.startsOn;
  if (!timetable || !date) return t("expired");
  return t(timetable.endedOn ? "endedOn" : "startsOn", {
    operator: shownName(timetable.operatorNames, language).text,
    date: japanClock(startOfDay(parseDay(date))).format(t("datePattern")),
  });
}
