import type { Names } from "@sorosoro/contract";
import type { Translate } from "./translations";
import type { TripGroup } from "./tripGroups";

/** What the vehicle shows at each call. */
export type HeadsignsOf = (group: TripGroup) => Names[];

export function headsignsWith(translate: Translate): HeadsignsOf {
  return ({ trip, stopTimes }) => {
    const stopNames = stopTimes.map(({ stop }) => stop.pole.names);

    // Many feeds translate only their stops, and most headsigns are the name of one.
    const withStopName = (names: Names): Names => {
      const place = names.ja.replace(/\s*(行き?|ゆき|方面)$/, "");
      const stop = stopNames.findLast(({ ja }) => ja === names.ja || ja === place);
      if (stop?.ja === names.ja) return { ...stop, ...names };
      return { ...(stop?.en && { en: stop.en }), ...(stop?.vi && { vi: stop.vi }), ...names };
    };

    const ofTrip = trip.headsign
      ? withStopName(translate(trip.headsign, "trips.trip_headsign", trip.id))
      : stopNames[stopNames.length - 1];
    return stopTimes.map(({ headsign, sequence }) => {
      if (!headsign) return ofTrip;
      const names = translate(headsign, "stop_times.stop_headsign", trip.id, String(sequence));
      return headsign === trip.headsign ? { ...ofTrip, ...names } : withStopName(names);
    });
  };
}
