import { type Alert, alertSchema, type Language, type Names } from "@sorosoro/contract";
import { DATE, TIME } from "../feeds/gtfs/fieldValues";
import { publishedTripId, tripId } from "../feeds/tripDetails";
import type { EntitySelector, ServiceAlert, TranslatedString, TripDescriptor } from "./liveMessage";
import type { AlertedRide } from "./liveTimes";

// Each leg of each option carries its alerts, so these bound the size of a reply.
const MAX_ALERTS = 10;
const MAX_TEXT_LENGTH = 2000;

const WARNING_SEVERITY = 3;
const UNKNOWN_SEVERITY = 1;

function shortened(text: string): string {
  const letters = Array.from(text.trim());
  return letters.slice(0, MAX_TEXT_LENGTH).join("") + (letters.length > MAX_TEXT_LENGTH ? "…" : "");
}

function namesOf(translated: TranslatedString | undefined): Names | undefined {
  const texts = (translated?.translation ?? [])
    .map(({ text, language = "" }) => ({ text: shortened(text), tag: language.toLowerCase() }))
    .filter(({ text }) => text);
  if (texts.length === 0) return undefined;
  // ja-Hrkt is the reading of the Japanese, not the Japanese.
  const inLanguage = (language: Language | ""): string | undefined =>
    texts.find(({ tag }) => tag !== "ja-hrkt" && tag.split("-")[0] === language)?.text;
  return {
    ja: inLanguage("ja") ?? inLanguage("") ?? texts[0].text,
    en: inLanguage("en"),
    vi: inLanguage("vi"),
  };
}

function wordsOf({ headerText, descriptionText, url }: ServiceAlert): Alert | undefined {
  const [title, body] = [headerText, descriptionText].flatMap((text) => namesOf(text) ?? []);
  return title && { title, body, url: alertSchema.shape.url.safeParse(namesOf(url)?.ja).data };
}

/** Each field that is given must agree, and at least one must be given. */
function agree(...pairs: [given: unknown, actual: unknown][]): boolean {
  const given = pairs.filter(([value]) => value !== undefined && value !== "");
  return given.length > 0 && given.every(([value, actual]) => value === actual);
}

function isTrip(descriptor: TripDescriptor, ride: AlertedRide): boolean {
  const { edition, pattern, trip, serviceDay } = ride;
  const { startDate, startTime } = descriptor;
  const wait = pattern.departures[pattern.timings[trip] * pattern.poles.length];
  return agree(
    [descriptor.tripId, publishedTripId(tripId(pattern, trip))],
    [descriptor.routeId, edition.lines[pattern.line].id],
    [descriptor.tripId ? undefined : descriptor.directionId, pattern.direction],
    [startDate && DATE.parse(startDate), serviceDay],
    [startTime && TIME.parse(startTime), pattern.starts[trip] + wait],
  );
}

function concerns(selector: EntitySelector, ride: AlertedRide): boolean {
  const { edition, pattern, board, alight } = ride;
  const line = edition.lines[pattern.line];
  const isEnd = (stopId: string): boolean =>
    [board, alight]
      .map((call) => edition.poles[pattern.poles[call]])
      .some(({ id, parentId }) => id === stopId || parentId === stopId);
  return agree(
    [selector.agencyId, edition.operators[line.operator].id],
    [selector.routeId, line.id],
    [selector.routeType, line.routeType],
    [selector.directionId, pattern.direction ?? selector.directionId],
    [selector.stopId && isEnd(selector.stopId), true],
    [selector.trip && isTrip(selector.trip, ride), true],
  );
}

function isActiveDuring({ activePeriod }: ServiceAlert, { depart, arrive }: AlertedRide): boolean {
  return (
    activePeriod.length === 0 ||
    activePeriod.some(
      ({ start = 0, end }) => start * 1000 <= arrive && (!end || depart < end * 1000),
    )
  );
}

function severityOf({ severityLevel = UNKNOWN_SEVERITY }: ServiceAlert): number {
  return severityLevel === UNKNOWN_SEVERITY ? WARNING_SEVERITY : severityLevel;
}

/** Makes the look-up of a ride's alerts: the most severe first, and each wording once. */
export function rideAlerts(alerts: readonly ServiceAlert[]): (ride: AlertedRide) => Alert[] {
  const worded = alerts
    .toSorted((a, b) => severityOf(b) - severityOf(a))
    .flatMap((alert) => {
      const words = wordsOf(alert);
      return words ? { alert, words, key: JSON.stringify(words) } : [];
    });
  return (ride) => {
    const found = new Map<string, Alert>();
    for (const { alert, words, key } of worded) {
      if (found.size === MAX_ALERTS) break;
      if (!isActiveDuring(alert, ride)) continue;
      if (alert.informedEntity.some((selector) => concerns(selector, ride))) found.set(key, words);
    }
    return [...found.values()];
  };
}
