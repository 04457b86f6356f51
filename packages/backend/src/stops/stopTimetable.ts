import { formatDay, type StopTimetable } from "@sorosoro/contract";
import { callsAt, type Network } from "../planner/network";
import { callAtSameEnd, poleAt, type TimedRide } from "../rides/timedRide";
import { scheduledDeparture, tripCallOf } from "../timetable/timedRun";

/** Operators that share a pole each list it in their own feed, at all but the same position. */
const SAME_POLE_M = 3;

function callsAtSamePole(network: Network, pole: number): number[] {
  const { changeStart, changePole, changeMetres, poleStop } = network;
  const calls: number[] = [];
  for (let change = changeStart[pole]; change < changeStart[pole + 1]; change++) {
    const other = changePole[change];
    if (changeMetres[change] <= SAME_POLE_M && poleStop[other] === poleStop[pole]) {
      calls.push(...callsAt(network, other));
    }
  }
  return calls.filter((call) => network.callBoards[call]);
}

/** The scheduled departures of a ride's service day, at the pole where it is boarded. */
export function stopTimetable(network: Network, ride: TimedRide): StopTimetable {
  const { schedule, run: ridden, board } = ride;
  const pole = network.callPole[board];
  const lines: StopTimetable["lines"] = [];
  const lineNumbers = new Map<string, number>();
  const departures: { time: number; line: number; goesThere: boolean }[] = [];

  for (const call of callsAtSamePole(network, pole)) {
    const goesThere = callAtSameEnd(network, ride, call) !== undefined;
    for (const run of schedule.runsThrough(call)) {
      const { feed } = run.course;
      const isAnotherBay = feed === ridden.course.feed && network.callPole[call] !== pole;
      if (isAnotherBay || run.serviceDay !== ridden.serviceDay) continue;
      const tripCall = tripCallOf(run, call);
      const { pattern, position } = tripCall;
      const { names: lineNames, operator } = feed.edition.lines[pattern.line];
      const headsignNames = feed.edition.headsigns[pattern.headsigns[position]];
      const operatorNames = feed.edition.operators[operator].names;
      const key = JSON.stringify([lineNames.ja, headsignNames.ja, operatorNames.ja]);
      const line =
        lineNumbers.get(key) ?? lines.push({ lineNames, headsignNames, operatorNames }) - 1;
      lineNumbers.set(key, line);
      departures.push({ time: scheduledDeparture(tripCall), line, goesThere });
    }
  }

  const { names, bay } = poleAt(ridden, board);
  return {
    names,
    bay,
    date: formatDay(ridden.serviceDay),
    holidayUnconfirmed: ridden.holidayUnconfirmed || undefined,
    lines,
    departures: departures
      .sort((a, b) => a.time - b.time)
      .map(({ time, line, goesThere }) => ({ depart: schedule.format(time), line, goesThere })),
  };
}
