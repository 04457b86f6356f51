import { type Alert, alertSchema, type Language, type Names } from "@sorosoro/contract";
import type { Pattern } from "../feeds/edition";
import { remember } from "../core/remember";
import { fitsPattern, fitsRide } from "./informedEntity";
import type { ServiceAlert, TranslatedString } from "./liveMessage";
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

interface WordedAlert extends ServiceAlert {
  words: Alert;
}

/** The most severe first. Alerts with the same words share one object. */
function worded(alerts: readonly ServiceAlert[]): WordedAlert[] {
  const wordings = new Map<string, Alert>();
  return alerts
    .toSorted((a, b) => severityOf(b) - severityOf(a))
    .flatMap((alert) => {
      const words = wordsOf(alert);
      return words
        ? { ...alert, words: remember(wordings, JSON.stringify(words), () => words) }
        : [];
    });
}

function narrowedTo({ edition, pattern }: AlertedRide, alerts: WordedAlert[]): WordedAlert[] {
  return alerts.flatMap((alert) => {
    const informedEntity = alert.informedEntity.filter((selector) =>
      fitsPattern(selector, edition, pattern),
    );
    return informedEntity.length > 0 ? { ...alert, informedEntity } : [];
  });
}

/** Makes the look-up of a ride's alerts. A search asks it of every leg, so it sifts by pattern once. */
export function rideAlerts(alerts: readonly ServiceAlert[]): (ride: AlertedRide) => Alert[] {
  const all = worded(alerts);
  const byPattern = new Map<Pattern, WordedAlert[]>();
  return (ride) => {
    const found = remember(byPattern, ride.pattern, () => narrowedTo(ride, all))
      .filter((alert) => isActiveDuring(alert, ride))
      .filter(({ informedEntity }) => informedEntity.some((selector) => fitsRide(selector, ride)));
    return [...new Set(found.map(({ words }) => words))].slice(0, MAX_ALERTS);
  };
}
