import { formatInstant, routesRequestSchema, startOfDay } from "@sorosoro/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { findRoutes } from "../findRoutes";
import { allJourneys, listedJourneys } from "./bruteForce";
import { serve, TOWN_DAY, towns } from "./randomTown";

const MIN = 60;
const timeAt = (seconds) => formatInstant(startOfDay(TOWN_DAY) + 1000 * seconds);
const ridesOf = ({ legs }) => legs.filter(({ mode }) => mode !== "walk");

const KINDS = {
  "leaving at a time": (now, margin) => ({
    request: { departAt: timeAt(now) },
    window: {
      leaveFrom: now,
      calmFrom: now + margin,
      listUntil: now + 90 * MIN,
      lookUntil: now + 150 * MIN,
      arriveBy: now + 240 * MIN,
    },
  }),
  "arriving by a time": (now) => {
    const arriveBy = now + 150 * MIN;
    const leaveFrom = arriveBy - 240 * MIN;
    const ending = { listUntil: arriveBy, lookUntil: arriveBy, arriveBy, latestFirst: true };
    return {
      request: { arriveBy: timeAt(arriveBy) },
      window: { ...ending, leaveFrom, calmFrom: leaveFrom, arriveFrom: arriveBy - 90 * MIN },
    };
  },
  "the last bus": (now, margin) => {
    const arriveBy = 28 * 60 * MIN;
    const ending = { listUntil: arriveBy, lookUntil: arriveBy, arriveBy, latestFirst: true };
    return {
      request: { departAt: timeAt(now), lastBus: true },
      window: { ...ending, leaveFrom: now, calmFrom: now + margin },
    };
  },
};

test.each(Object.entries(KINDS))("%s agrees with brute force in random towns", async (_, kind) => {
  const seen = { 1: 0, 2: 0, 3: 0 };
  const riders = fc.record({
    walkSpeedMpm: fc.constantFrom(60, 80, 95),
    marginMin: fc.integer({ min: 1, max: 10 }),
    minute: fc.integer({ min: 0, max: 60 }),
  });

  const agrees = fc.asyncProperty(towns, riders, async (town, { minute, ...rider }) => {
    const { origin, destination } = town;
    const { request, window } = kind((60 * town.hour + minute) * MIN, rider.marginMin * MIN);
    const { timetable, live } = await serve(town);
    const search = routesRequestSchema.parse({ origin, destination, ...rider, ...request });
    const { options } = findRoutes(timetable, live, search, startOfDay(TOWN_DAY - 1));

    const possible = allJourneys(town, rider.walkSpeedMpm, window);
    let expected = listedJourneys(town, possible, window);
    if (request.lastBus) {
      const last = Math.max(...expected.map(({ leaveBy }) => leaveBy));
      expected = expected.filter(({ leaveBy }) => leaveBy >= last - 90 * MIN);
    }

    const answered = options.map((option) => {
      const walked = option.legs.reduce((sum, { distanceM = 0 }) => sum + distanceM, 0);
      return [option.leaveBy, option.arrive, ridesOf(option).length, walked, option.isTight].join(
        " ",
      );
    });
    const workedOut = expected.map(({ leaveBy, arrive, rides, walked }) =>
      [timeAt(leaveBy), timeAt(arrive), rides.length, walked, leaveBy < window.calmFrom].join(" "),
    );
    expect(answered.sort()).toEqual(workedOut.sort());

    for (const option of options) {
      const sameTimes = possible.filter(({ arrive }) => timeAt(arrive) === option.arrive);
      expect(
        sameTimes.map(({ rides }) =>
          rides.map((ride) => [ride.trip.line, timeAt(ride.depart)]).join(),
        ),
      ).toContain(
        ridesOf(option)
          .map(({ lineName, depart }) => [lineName, depart])
          .join(),
      );
      seen[ridesOf(option).length]++;
    }
  });

  await fc.assert(agrees, {
    seed: 20_260_618,
    numRuns: 250,
    unbiased: true,
    endOnFailure: true,
  });
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(10);
});
