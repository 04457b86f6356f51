import { estimatedWalkMetres } from "@sorosoro/contract";

// The planning rules applied to every possible journey, with no thought for speed. It shares no
// code with the planner, and its numbers are written out so that it shares no constants either.

const MIN = 60;
const ascending = (a, b) => a.map((value, index) => value - b[index]).find(Boolean) ?? 0;
const least = (items, keyOf) => items.toSorted((a, b) => ascending(keyOf(a), keyOf(b)))[0];

function allRides({ trips }) {
  return trips
    .filter(({ cancelled }) => !cancelled)
    .flatMap((trip) =>
      trip.calls.flatMap((from, position) =>
        trip.calls
          .slice(position + 1)
          .filter((to) => from.boards && to.alights)
          .map((to) => ({
            trip,
            position,
            from: from.pole,
            to: to.pole,
            depart: from.depart + Math.min(0, trip.delay ?? 0),
            arrive: to.arrive + Math.max(0, trip.delay ?? 0),
          })),
      ),
    );
}

/** Every journey on which a bus saves walking. Times are in seconds of the town's day. */
export function allJourneys(town, speed, { leaveFrom, lookUntil, arriveBy }) {
  const { poles, origin, destination, changeRules } = town;
  const seconds = (metres) => MIN * Math.ceil(metres / speed);
  const fromOrigin = poles.map((pole) => estimatedWalkMetres(origin, pole));
  const toDoor = poles.map((pole) => estimatedWalkMetres(destination, pole));
  const apart = poles.map((one) => poles.map((other) => estimatedWalkMetres(one, other)));
  const direct = estimatedWalkMetres(origin, destination);
  const possible = allRides(town);
  const ridesFrom = poles.map((_, pole) => possible.filter(({ from }) => apart[pole][from] <= 500));
  const journeys = [];

  const canChange = (came, next) => {
    const gap = next.depart - came.arrive;
    const rule = changeRules.find(
      ({ from, to, toLine }) =>
        from === came.to && to === next.from && (toLine ?? next.trip.line) === next.trip.line,
    );
    const needed = Math.max(
      3 * MIN,
      seconds(apart[came.to][next.from]) + 2 * MIN,
      rule?.minSeconds ?? 0,
    );
    return gap >= needed && !rule?.forbidden;
  };

  function extend(leaveBy, rides, walked) {
    const last = rides.at(-1);
    const arrive = last.arrive + seconds(toDoor[last.to]);
    const walkedInAll = walked + toDoor[last.to];
    const savesWalking =
      walkedInAll < direct && (rides.length === 1 || arrive - leaveBy < seconds(direct));
    if (
      toDoor[last.to] <= 800 &&
      arrive <= Math.min(arriveBy, leaveBy + 240 * MIN) &&
      savesWalking
    ) {
      journeys.push({
        rides,
        leaveBy,
        arrive,
        walked: walkedInAll,
        firstWalk: fromOrigin[rides[0].from],
      });
    }
    if (rides.length === 3) return;
    for (const next of ridesFrom[last.to]) {
      if (next.depart < last.arrive || (rides.length === 2 && toDoor[next.to] > 800)) continue;
      const walkedThen = walked + apart[last.to][next.from];
      if (rides.length === 1 && walkedThen >= fromOrigin[next.from]) continue;
      if (canChange(last, next)) extend(leaveBy, [...rides, next], walkedThen);
    }
  }

  for (const ride of possible) {
    const metres = fromOrigin[ride.from];
    const leaveBy = ride.depart - seconds(metres);
    if (
      ride.trip.mode === "bus" &&
      metres <= 800 &&
      leaveBy >= leaveFrom &&
      ride.depart <= lookUntil
    ) {
      extend(leaveBy, [ride], metres);
    }
  }
  return journeys;
}

function oneForEachFirstBus({ poles, trips, origin }, journeys, { calmFrom, listUntil }) {
  const groups = new Map();
  for (const journey of journeys) {
    const key = `${journey.rides[0].trip.id} ${journey.rides.length}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(journey);
  }
  const busPoles = trips
    .filter(({ mode }) => mode === "bus")
    .flatMap(({ calls }) => calls.map(({ pole }) => poles[pole]));
  const walkToStop = poles.map(({ names }) =>
    Math.min(
      ...busPoles
        .filter((pole) => pole.names === names)
        .map((pole) => estimatedWalkMetres(origin, pole)),
    ),
  );
  return Array.from(groups.values(), (group) =>
    least(group, ({ rides: [first], leaveBy, arrive, firstWalk, walked }) => [
      Number(first.depart > listUntil),
      Math.max(0, calmFrom - leaveBy),
      arrive,
      walkToStop[first.from],
      -leaveBy,
      firstWalk,
      -first.position,
      walked,
    ]),
  );
}

export function listedJourneys(town, journeys, window) {
  const rows = oneForEachFirstBus(town, journeys, window);
  const isPastList = (row) => Number(row.rides[0].depart > window.listUntil);
  const isCalm = (row) => row.leaveBy >= window.calmFrom;
  const merit = (row) => [
    row.rides.length,
    -row.leaveBy,
    row.arrive,
    row.walked,
    isPastList(row),
    rows.indexOf(row),
  ];
  const hides = (one, other) =>
    one.rides.length <= other.rides.length &&
    one.leaveBy >= other.leaveBy &&
    one.arrive <= other.arrive &&
    ascending(merit(one), merit(other)) < 0;

  const unbeaten = rows
    .filter((row) => row.rides.length === 1 || !rows.some((other) => hides(other, row)))
    .filter((row) => !isPastList(row) && row.arrive >= (window.arriveFrom ?? 0))
    .sort((a, b) => a.rides.length - b.rides.length);
  const best = least(unbeaten.filter(isCalm), ({ arrive, leaveBy, rides }) =>
    window.latestFirst ? [-leaveBy, rides.length, arrive] : [arrive, rides.length, -leaveBy],
  );

  const listed = [];
  for (const row of unbeaten) {
    const isNotWorthIt = listed.some(
      (simpler) =>
        simpler.rides.length < row.rides.length &&
        simpler.leaveBy >= row.leaveBy - 5 * MIN &&
        simpler.arrive <= row.arrive + 5 * MIN &&
        !(isCalm(row) && !isCalm(simpler)),
    );
    if (row === best || !isNotWorthIt) listed.push(row);
  }
  return listed;
}
