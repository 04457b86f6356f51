import { remember } from "../../core/remember";
import { UNKNOWN_FARE } from "../rideFare";
import type { Agency } from "./agencies";
import type { Route } from "./routes";

export interface Fare {
  yen: number;
  /** Absent if the fare is for any. */
  agency?: Agency;
}

/** A row of fare_rules.txt. An empty field fits any ride. */
export interface FareRule {
  route: string;
  origin: string;
  destination: string;
  contains: string;
}

/** A fare under one route, origin and destination. */
interface Offer extends Fare {
  /** Exactly the zones that the ride must pass through. */
  zones?: Set<string>;
}

/** An offer that fits a ride, with a bit for each condition that it sets. */
interface Fit {
  yen: number;
  conditions: number;
}

type ByKey<Value> = Map<string, Value>;

const Condition = { route: 1, origin: 2, destination: 4, zones: 8 };

/** The entries for a key and for any key, each with the conditions that have been set so far. */
function narrow<Value>(
  found: [ByKey<Value>, number][],
  key: string,
  condition: number,
): [Value, number][] {
  const narrowed: [Value, number][] = [];
  for (const [byKey, conditions] of found) {
    const general = byKey.get("");
    const particular = key ? byKey.get(key) : undefined;
    if (general) narrowed.push([general, conditions]);
    if (particular) narrowed.push([particular, conditions | condition]);
  }
  return narrowed;
}

function passesExactly(required: Set<string>, zones: string[]): boolean {
  const passed = new Set(zones.filter(Boolean));
  return passed.size === required.size && [...passed].every((zone) => required.has(zone));
}

/** A rule is an exception to one that sets only some of its conditions. The rest must agree. */
function agreedFare(fits: Fit[]): number {
  const standing = fits.filter(({ conditions }) =>
    fits.every((other) => other.conditions === conditions || conditions & ~other.conditions),
  );
  const yen = standing[0]?.yen ?? UNKNOWN_FARE;
  return standing.every((fit) => fit.yen === yen) ? yen : UNKNOWN_FARE;
}

/** Rows for the same rides become one offer, however many there are. */
function withFare(offers: Offer[], fare: Fare): Offer[] {
  const rival = offers.findIndex(({ zones, agency }) => !zones && agency === fare.agency);
  if (rival < 0) return offers.concat(fare);
  return offers[rival].yen === fare.yen
    ? offers
    : offers.with(rival, { ...fare, yen: UNKNOWN_FARE });
}

function isFor({ agency }: Fare, route: Route): boolean {
  return !agency || agency === route.agency;
}

/** A feed's fare rules, by route, origin and destination. */
export class Tariff {
  private readonly offers: ByKey<ByKey<ByKey<Offer[]>>> = new Map();
  private readonly zonesByFare = new Map<Fare, ByKey<Set<string>>>();
  private readonly agenciesWithRules = new Set<Agency | undefined>();

  constructor(private readonly fares: Fare[]) {}

  add({ route, origin, destination, contains }: FareRule, fare: Fare): void {
    this.agenciesWithRules.add(fare.agency);
    const byOrigin = remember(this.offers, route, () => new Map());
    const byDestination = remember(byOrigin, origin, () => new Map());
    const offers: Offer[] = byDestination.get(destination) ?? [];
    if (!contains) return void byDestination.set(destination, withFare(offers, fare));

    // The rows of one fare list its zones between them.
    const ofFare = remember(this.zonesByFare, fare, () => new Map());
    remember(ofFare, [route, origin, destination].join("\0"), () => {
      const zones = new Set<string>();
      offers.push({ ...fare, zones });
      byDestination.set(destination, offers);
      return zones;
    }).add(contains);
  }

  /** Gives the fare between two calls of a trip that passes through these zones. */
  along(route: Route, zones: string[]): (board: number, alight: number) => number {
    if (!this.agenciesWithRules.has(undefined) && !this.agenciesWithRules.has(route.agency)) {
      const own = this.fares.filter((fare) => isFor(fare, route));
      const flat = own.every(({ yen }) => yen === own[0].yen) ? own[0]?.yen : undefined;
      return () => flat ?? UNKNOWN_FARE;
    }

    const onRoute = narrow([[this.offers, 0]], route.id, Condition.route);
    const fromCall = zones.map((zone) => narrow(onRoute, zone, Condition.origin));
    return (board, alight) => {
      const fits: Fit[] = [];
      for (const [offers, set] of narrow(fromCall[board], zones[alight], Condition.destination)) {
        for (const offer of offers) {
          if (!isFor(offer, route)) continue;
          if (offer.zones && !passesExactly(offer.zones, zones.slice(board, alight + 1))) continue;
          fits.push({ yen: offer.yen, conditions: offer.zones ? set | Condition.zones : set });
        }
      }
      return fits.length === 1 ? fits[0].yen : agreedFare(fits);
    };
  }
}
