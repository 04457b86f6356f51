import { type Day, formatInstant, type Instant, startOfDay } from "@sorosoro/contract";
import type { LoadedEdition } from "../feeds/edition";
import { BOARD_STRIDE, callsAt, type Schedule } from "../planner/network";
import { type LiveTimes, NO_LIVE_TIMES } from "../realtime/liveTimes";
import { rulesAllow } from "./changeRules";
import type { JoinedFeeds } from "./joinFeeds";
import {
  arrivalAt,
  DAY_S,
  departureAt,
  runsOf,
  SCHEDULE_END_S,
  type ServiceDay,
  type TimedRun,
  tripCallOf,
} from "./timedRun";

/** A trip may run into the second day after its own, and tomorrow's may start just after midnight. */
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1];

/** Roughly what each takes in memory. */
const RUN_BYTES = 300;
const BOARD_BYTES = 200;

/**
 * What runs around one day, with live times applied. Runs and boards are worked out when a search
 * first needs them, so a day costs only as much as the places that are searched.
 */
export class DaySchedule implements Schedule {
  readonly runs: TimedRun[] = [];
  live: LiveTimes = NO_LIVE_TIMES;
  bytes = 0;

  private readonly serviceDays = new Map<LoadedEdition, ServiceDay[]>();
  /** By pattern: its runs are `runs[first]` up to `runs[end]`. */
  private readonly spans = new Map<number, { first: number; end: number }>();
  private readonly boards = new Map<number, Int32Array>();

  constructor(
    private readonly feeds: JoinedFeeds,
    readonly day: Day,
  ) {}

  instantOf(seconds: number): Instant {
    return startOfDay(this.day) + 1000 * seconds;
  }

  format(seconds: number): string {
    return formatInstant(this.instantOf(seconds));
  }

  /** Every run of the pattern that a call belongs to. */
  runsThrough(call: number): TimedRun[] {
    const { first, end } = this.spanOf(this.feeds.network.callPattern[call]);
    return this.runs.slice(first, end);
  }

  boardAt(pole: number): Int32Array {
    return this.boards.get(pole) ?? this.postBoard(pole);
  }

  allowsChange(fromRun: number, fromCall: number, toRun: number, toCall: number): boolean {
    const from = this.runs[fromRun];
    const to = this.runs[toRun];
    if (from.course.feed !== to.course.feed) return true;
    return rulesAllow(
      from.course.feed.edition.changeRules,
      tripCallOf(from, fromCall),
      tripCallOf(to, toCall),
      departureAt(to, toCall) - arrivalAt(from, fromCall),
    );
  }

  /** Retimes the patterns that there is news of. Every run keeps its number. */
  follow(live: LiveTimes): void {
    const before = this.live;
    if (live === before) return;
    this.live = live;
    const { courses, network } = this.feeds;
    for (const [pattern, { first }] of this.spans) {
      const { patterns } = courses[pattern];
      if (patterns.every((one) => live.trips.get(one) === before.trips.get(one))) continue;
      this.timeRuns(pattern).forEach((run, index) => (this.runs[first + index] = run));
      for (
        let call = network.patternStart[pattern];
        call < network.patternStart[pattern + 1];
        call++
      ) {
        this.takeDownBoard(network.callPole[call]);
      }
    }
  }

  private serviceDaysOf(feed: LoadedEdition): ServiceDay[] {
    const days =
      this.serviceDays.get(feed) ??
      SERVICE_DAY_OFFSETS.flatMap((offset) => {
        const services = feed.servicesOn(this.day + offset);
        return services ? [{ ...services, day: this.day + offset, midnight: offset * DAY_S }] : [];
      });
    this.serviceDays.set(feed, days);
    return days;
  }

  private timeRuns(pattern: number): TimedRun[] {
    const course = this.feeds.courses[pattern];
    const firstCall = this.feeds.network.patternStart[pattern];
    return this.serviceDaysOf(course.feed).flatMap((serviceDay) =>
      runsOf(course, firstCall, serviceDay, this.live),
    );
  }

  private spanOf(pattern: number): { first: number; end: number } {
    let span = this.spans.get(pattern);
    if (!span) {
      const runs = this.timeRuns(pattern);
      span = { first: this.runs.length, end: this.runs.length + runs.length };
      for (const run of runs) this.runs.push(run);
      this.spans.set(pattern, span);
      this.bytes += (runs.length + 1) * RUN_BYTES;
    }
    return span;
  }

  private postBoard(pole: number): Int32Array {
    const { network } = this.feeds;
    const departures: [time: number, call: number, run: number][] = [];
    for (const call of callsAt(network, pole)) {
      if (!network.callBoards[call]) continue;
      const { first, end } = this.spanOf(network.callPattern[call]);
      for (let run = first; run < end; run++) {
        const time = departureAt(this.runs[run], call);
        if (time >= 0 && time <= SCHEDULE_END_S) departures.push([time, call, run]);
      }
    }
    const board = new Int32Array(departures.length * BOARD_STRIDE);
    departures
      .sort((a, b) => a[0] - b[0])
      .forEach((departure, index) => board.set(departure, index * BOARD_STRIDE));
    this.boards.set(pole, board);
    this.bytes += BOARD_BYTES + board.byteLength;
    return board;
  }

  private takeDownBoard(pole: number): void {
    const board = this.boards.get(pole);
    if (board) this.bytes -= BOARD_BYTES + board.byteLength;
    this.boards.delete(pole);
  }
}
