import { METRES_PER_DEGREE, parseDay } from "@sorosoro/contract";
import fc from "fast-check";
import { Call } from "../../feeds/edition";
import { buildTimetable } from "../../timetable/buildTimetable";
import { mergePoles } from "../../timetable/mergePoles";

export const TOWN_DAY = parseDay("2026-06-18");
const POLES = 14;

const between = (min, max) => fc.integer({ min, max });
const rarely = between(0, 9).map((n) => n === 0);
const exactly = (count, fields) =>
  fc.array(fc.record(fields), { minLength: count, maxLength: count });
const anyPole = between(0, POLES - 1);

/** A coarse grid and whole minutes make ties common, and ties are where the rules are subtle. */
const spot = (lengthM) => ({
  lat: between(0, lengthM / 150).map((n) => 35 + (150 * n) / METRES_PER_DEGREE),
  lon: between(0, 2).map((n) => 135 + (150 * n) / METRES_PER_DEGREE),
});

const trip = (calls) =>
  fc.record({
    startMin: between(-20, 200),
    startS: fc.constantFrom(0, 0, 0, 30),
    hops: exactly(calls, { rideMin: between(0, 6), waitMin: fc.constantFrom(0, 0, 0, 1, 4) }),
    delayMin: fc.constantFrom(...Array.from({ length: 8 }), -2, 3, 9),
    cancelled: between(0, 29).map((n) => n === 0),
  });

/** Mostly, a line keeps to a stretch of the town and runs up it, so that crossing takes changes. */
const line = fc
  .tuple(between(2, 6), between(-2, POLES - 4), fc.constantFrom(4, 5, 6, 6, POLES))
  .chain(([calls, first, reach]) =>
    fc.record({
      mode: fc.constantFrom("bus", "bus", "bus", "train"),
      calls: fc
        .tuple(
          exactly(calls, {
            pole: between(Math.max(0, first), Math.min(POLES - 1, first + reach)),
            noPickUp: rarely,
            noDropOff: rarely,
          }),
          between(0, 2),
        )
        .map(([made, wanders]) =>
          wanders === 0 ? made : made.toSorted((a, b) => a.pole - b.pole),
        ),
      trips: fc.array(trip(calls), { minLength: 3, maxLength: 8 }),
    }),
  );

export const towns = fc
  .constantFrom(1500, 3000, 6000, 12_000, 18_000)
  .chain((lengthM) =>
    fc.record({
      hour: fc.constantFrom(8, 8, 22),
      poles: exactly(POLES, { ...spot(lengthM), isTwin: rarely }).map((all) =>
        all.toSorted((a, b) => a.lat - b.lat),
      ),
      lines: fc.array(line, { minLength: 8, maxLength: 12 }),
      rules: fc.array(
        fc.record({
          from: anyPole,
          toLine: fc.option(between(0, 7), { nil: undefined, freq: 2 }),
          forbidden: fc.boolean(),
          minSeconds: fc.constantFrom(60, 600),
        }),
        { maxLength: 3 },
      ),
      origin: fc.tuple(between(0, 3), between(-3, 3)),
      destination: fc.tuple(between(POLES - 5, POLES - 1), between(-3, 3)),
    }),
  )
  .map(layOut);

function layOut({ hour, poles: spots, lines, rules, origin, destination }) {
  // A twin stands across the road from the pole before it, and has its name.
  const poles = [];
  for (const [index, { lat, lon, isTwin }] of spots.entries()) {
    const other = isTwin && poles.at(-1);
    const pole = other
      ? { ...other, lon: other.lon + 0.0002 }
      : { lat, lon, names: { ja: `P${index}` } };
    poles.push({ ...pole, id: String(index) });
  }
  const trips = lines.flatMap(({ mode, calls, trips: runs }, lineIndex) =>
    runs.map(({ startMin, startS, hops, delayMin, cancelled }, index) => {
      let time = hour * 3600 + startMin * 60 + startS;
      const timed = calls.map(({ pole, noPickUp, noDropOff }, position) => ({
        pole,
        boards: !noPickUp && position < calls.length - 1,
        alights: !noDropOff && position > 0,
        arrive: (time += 60 * hops[position].rideMin),
        depart: (time += 60 * hops[position].waitMin),
      }));
      const delay = delayMin && 60 * delayMin;
      return { id: `${lineIndex}-${index}`, line: lineIndex, mode, calls: timed, delay, cancelled };
    }),
  );
  const near = ([pole, steps]) => ({
    lat: poles[pole].lat + (120 * steps) / METRES_PER_DEGREE,
    lon: poles[pole].lon,
  });
  const changeRules = [
    ...new Map(rules.map((rule) => [rule.from, { ...rule, to: rule.from }])).values(),
  ];
  return { hour, poles, trips, changeRules, origin: near(origin), destination: near(destination) };
}

/** The town as a server would hold it. */
export async function serve({ poles, trips, changeRules }) {
  const lines = [];
  for (const one of trips) (lines[one.line] ??= []).push(one);
  const ints = (values) => Int32Array.from(values);
  const live = { trips: new Map(), alertsFor: () => [] };

  const patterns = lines.map((runs, index) => {
    const [{ calls }] = runs;
    let idEnd = 0;
    const pattern = {
      line: index,
      poles: ints(calls.map(({ pole }) => pole)),
      calls: ints(
        calls.map(({ boards, alights }) => (boards && Call.boards) | (alights && Call.alights)),
      ),
      headsigns: new Int32Array(calls.length),
      arrivals: ints(runs.flatMap((run) => run.calls.map(({ arrive }) => arrive))),
      departures: ints(runs.flatMap((run) => run.calls.map(({ depart }) => depart))),
      starts: new Int32Array(runs.length),
      timings: ints(runs.keys()),
      services: new Int32Array(runs.length),
      tripIdText: runs.map(({ id }) => id).join(""),
      tripIdEnds: ints(runs.map(({ id }) => (idEnd += id.length))),
    };
    const news = runs.map(({ delay, cancelled }, number) => ({
      trip: number,
      serviceDay: TOWN_DAY,
      cancelled,
      calls: calls.map(() => ({ arrivalDelay: delay, departureDelay: delay })),
    }));
    live.trips.set(
      pattern,
      news.filter((_, number) => runs[number].delay || runs[number].cancelled),
    );
    return pattern;
  });

  const edition = {
    firstDay: TOWN_DAY,
    lastDay: TOWN_DAY,
    operators: [{ id: "town", names: { ja: "町営バス" } }],
    lines: lines.map(([{ mode }], index) => ({ mode, names: { ja: String(index) }, operator: 0 })),
    headsigns: [{ ja: "終点" }],
    poles,
    patterns,
    changeRules,
  };
  const servicesOn = (day) =>
    day === TOWN_DAY ? { running: Uint8Array.of(1), holidayUnconfirmed: false } : undefined;
  const editions = [{ feedId: "town", edition, servicesOn }];
  return {
    live,
    timetable: await buildTimetable({
      revision: 0,
      editions,
      ...(await mergePoles(editions)),
      stations: [],
    }),
  };
}
