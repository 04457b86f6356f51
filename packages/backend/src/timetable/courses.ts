import { remember } from "../core/remember";
import type { LoadedEdition, Operator, Pattern, Pole } from "../feeds/edition";
import { tripEnd } from "../feeds/tripDetails";
import { throughTrips } from "./throughRunning";

/**
 * What the planner takes as one pattern: a feed's pattern, and after it those that the vehicle goes
 * on as. Riders board only on the first, so each trip is boarded through exactly one course.
 */
export interface Course {
  feed: LoadedEdition;
  patterns: readonly Pattern[];
  /** None of its vehicles is still running this many seconds into its service day. */
  latestEnd: number;
  /** For each vehicle that makes it when these services run: its trip in each pattern. */
  tripsWhen(running: Uint8Array): number[][];
}

function latestEndOf(pattern: Pattern): number {
  return pattern.starts.reduce((latest, _, trip) => Math.max(latest, tripEnd(pattern, trip)), 0);
}

export function operatorOf({ feed: { edition }, patterns }: Course): Operator {
  return edition.operators[edition.lines[patterns[0].line].operator];
}

/** The pole of a course's call, as the course's own feed lists it. */
export function poleAlong({ feed, patterns }: Course, position: number): Pole {
  let part = 0;
  let rest = position;
  while (rest >= patterns[part].poles.length) rest -= patterns[part++].poles.length;
  return feed.edition.poles[patterns[part].poles[rest]];
}

/** Which trips run through depends on the day. Calendars this long show every kind of day. */
const DAYS_EXAMINED = 800;

/** The kinds of day that an edition has, each with the services that run on it. */
function kindsOfDay({ edition, servicesOn }: LoadedEdition): Map<string, Uint8Array> {
  const kinds = new Map<string, Uint8Array>();
  const lastDay = Math.min(edition.lastDay, edition.firstDay + DAYS_EXAMINED);
  for (let day = edition.firstDay; day <= lastDay; day++) {
    const running = servicesOn(day)?.running;
    if (running) kinds.set(running.join(""), running);
  }
  return kinds;
}

function throughCourses(feed: LoadedEdition): Course[] {
  const { edition } = feed;
  if (!edition.patterns.some(({ blocks }) => blocks)) return [];

  const numbers = new Map(edition.patterns.map((pattern, index) => [pattern, index]));
  const courses = new Map<string, { patterns: Pattern[]; byKind: Map<string, number[][]> }>();
  for (const [kind, running] of kindsOfDay(feed)) {
    for (const trips of throughTrips(edition, running)) {
      const patterns = trips.map(({ pattern }) => pattern);
      const key = patterns.map((pattern) => numbers.get(pattern)).join();
      const course = remember(courses, key, () => ({ patterns, byKind: new Map() }));
      remember(course.byKind, kind, (): number[][] => []).push(trips.map(({ trip }) => trip));
    }
  }
  return Array.from(courses.values(), ({ patterns, byKind }) => ({
    feed,
    patterns,
    latestEnd: latestEndOf(patterns[patterns.length - 1]),
    tripsWhen: (running) => byKind.get(running.join("")) ?? [],
  }));
}

export function coursesOf(feed: LoadedEdition): Course[] {
  const through = throughCourses(feed);
  const ending = feed.edition.patterns.map((pattern): Course => ({
    feed,
    patterns: [pattern],
    latestEnd: latestEndOf(pattern),
    tripsWhen(running) {
      const goingOn = through
        .filter(({ patterns }) => patterns[0] === pattern)
        .flatMap((course) => course.tripsWhen(running).map(([trip]) => trip));
      const trips: number[][] = [];
      const { services } = pattern;
      for (let trip = 0; trip < services.length; trip++) {
        if (running[services[trip]] && !goingOn.includes(trip)) trips.push([trip]);
      }
      return trips;
    },
  }));
  return [...ending, ...through];
}
