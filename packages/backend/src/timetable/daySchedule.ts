import { type Day, DAY_S, formatInstant, type Instant, startOfDay } from "@sorosoro/contract";
import { remember } from "../core/remember";
import type { LoadedEdition } from "../feeds/edition";
import { callsAt, HOURS, hoursBetween, type Schedule } from "../planner/network";
import { type LiveTimes, NO_LIVE_TIMES } from "../realtime/liveTimes";
import { rulesAllow } from "./changeRules";
import { DepartureBoards } from "./departureBoards";
import type { JoinedFeeds } from "./joinFeeds";
import { arrivalAt, departureAt, runsOf, type ServiceDay, type TimedRun, tripAt } from "./timedRun";

/** A trip may run into the second day after its own, and tomorrow's may start just after midnight. */
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1];

/** Roughly what each takes in memory. */
const RUN_BYTES = 300;
const TEXT_BYTES = 100;
/** Set beside a pattern's hours once they are known, since it may have none. */
const HOURS_KNOWN = 1 << HOURS;

/** On one day an edition is used, or another is used in its place, or its timetable has none. */
type Standing = "inForce" | "replaced" | "lapsed";

/**
 * What runs around one day, with live times applied. Runs and boards are worked out when a search
 * first needs them, so a day costs only as much as the places that are searched.
 */
export class DaySchedule implements Schedule {
  readonly runs: TimedRun[] = [];
  live: LiveTimes = NO_LIVE_TIMES;

  private readonly serviceDays = new Map<LoadedEdition, ServiceDay[]>();
  private readonly standings = new Map<LoadedEdition, Standing>();
  /** By pattern: its runs are `runs[first]` up to `runs[end]`. */
  private readonly spans = new Map<number, { first: number; end: number }>();
  private readonly hours: Int32Array;
  private readonly boards: DepartureBoards;
  private readonly texts = new Map<number, string>();

  constructor(
    private readonly feeds: JoinedFeeds,
    readonly day: Day,
  ) {
    this.hours = new Int32Array(feeds.courses.length);
    this.boards = new DepartureBoards(feeds.poles.length, (pole) => this.departuresAt(pole));
  }

  get departures(): Int32Array {
    return this.boards.numbers;
  }

  get bytes(): number {
    return this.departures.byteLength + this.runs.length * RUN_BYTES + this.texts.size * TEXT_BYTES;
  }

  instantOf(seconds: number): Instant {
    return startOfDay(this.day) + 1000 * seconds;
  }

  format(seconds: number): string {
    return remember(this.texts, seconds, () => formatInstant(this.instantOf(seconds)));
  }

  standingOf(feed: LoadedEdition): Standing {
    return remember(this.standings, feed, () => {
      if (feed.servicesOn(this.day)) return "inForce";
      const isReplaced = [...this.feeds.poleNumbers.keys()].some(
        (other) => feed.sameTimetable.includes(other.feedId) && other.servicesOn(this.day),
      );
      return isReplaced ? "replaced" : "lapsed";
    });
  }

  runsOf(pattern: number): TimedRun[] {
    const { first, end } = this.spanOf(pattern);
    return this.runs.slice(first, end);
  }

  runsThrough(call: number): TimedRun[] {
    return this.runsOf(this.feeds.network.callPattern[call]);
  }

  firstDeparture(pole: number, time: number): number {
    return this.boards.firstFrom(pole, time);
  }

  hoursOf(pattern: number): number {
    if (this.hours[pattern] === 0) this.spanOf(pattern);
    return this.hours[pattern];
  }

  allowsChange(fromRun: number, fromCall: number, toRun: number, toCall: number): boolean {
    const from = this.runs[fromRun];
    const to = this.runs[toRun];
    if (from.course.feed !== to.course.feed) return true;
    return rulesAllow(
      from.course.feed.edition.changeRules,
      { trip: tripAt(from, fromCall), call: fromCall },
      { trip: tripAt(to, toCall), call: toCall },
      departureAt(to, toCall) - arrivalAt(from, fromCall),
    );
  }

  /** Retimes the patterns that there is news of. Every run keeps its number. */
  follow(live: LiveTimes): void {
    const before = this.live;
    if (live === before) return;
    this.live = live;
    const { courses, network } = this.feeds;
    const { patternStart } = network;
    for (const [pattern, { first }] of this.spans) {
      const { patterns } = courses[pattern];
      if (patterns.every((one) => live.trips.get(one) === before.trips.get(one))) continue;
      this.timeRuns(pattern, first);
      const calls = network.callPole.subarray(patternStart[pattern], patternStart[pattern + 1]);
      for (const pole of calls) this.boards.outdate(pole);
    }
  }

  private serviceDaysOf(feed: LoadedEdition): ServiceDay[] {
    return remember(this.serviceDays, feed, () =>
      SERVICE_DAY_OFFSETS.flatMap((offset) => {
        const services = feed.servicesOn(this.day + offset);
        return services ? [{ ...services, day: this.day + offset, midnight: offset * DAY_S }] : [];
      }),
    );
  }

  /** Writes a pattern's runs from `first` on, and gives where they end. */
  private timeRuns(pattern: number, first: number): number {
    const course = this.feeds.courses[pattern];
    const { patternStart } = this.feeds.network;
    let end = first;
    let hours = HOURS_KNOWN;
    for (const serviceDay of this.serviceDaysOf(course.feed)) {
      for (const run of runsOf(course, patternStart[pattern], serviceDay, this.live)) {
        this.runs[end++] = run;
        hours |= hoursBetween(run.earliest, run.latest);
      }
    }
    this.hours[pattern] = hours;
    return end;
  }

  private spanOf(pattern: number): { first: number; end: number } {
    return remember(this.spans, pattern, () => {
      const first = this.runs.length;
      return { first, end: this.timeRuns(pattern, first) };
    });
  }

  private departuresAt(pole: number): number[] {
    const { network } = this.feeds;
    const departures: number[] = [];
    for (const call of callsAt(network, pole)) {
      if (!network.callBoards[call]) continue;
      const { first, end } = this.spanOf(network.callPattern[call]);
      for (let run = first; run < end; run++) {
        departures.push(departureAt(this.runs[run], call), call, run);
      }
    }
    return departures;
  }
}
