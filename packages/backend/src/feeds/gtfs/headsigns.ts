import type { Names } from "@sorosoro/contract";
import { remember } from "../../core/remember";
import { completeNames } from "../../core/romanise";
import type { Translate } from "./translations";
import type { TripGroup } from "./tripGroups";

/** What the vehicle shows at each call. */
export type HeadsignsOf = (group: TripGroup) => Names[];

/** The bare place: 熊本駅 of 熊本駅前, of 熊本駅行き and of 熊本駅（県庁 経由）. */
function placeOf({ ja }: Names): string {
  return ja.replace(/(?<=.)\s*[(（].*/, "").replace(/(?<=.)前?\s*(行き?|ゆき|方面)?$/, "");
}

/** Many feeds translate few headsigns or none, but most name a place that they do translate. */
function borrowTranslation(sign: Names, translated: Names[]): Names {
  const same = translated.findLast(({ ja }) => ja === sign.ja);
  if (same) return completeNames({ ...same, ...sign });
  const place = placeOf(sign);
  const { en, vi } = translated.findLast((names) => names.en && placeOf(names) === place) ?? sign;
  return completeNames({ ...(en && { en }), ...(vi && { vi }), ...sign });
}

export function headsignsWith(translate: Translate): HeadsignsOf {
  return ({ trip, stopTimes }) => {
    const stopNames = stopTimes.map(({ stop }) => stop.pole.names);
    const ofTrip = trip.headsign
      ? borrowTranslation(translate(trip.headsign, "trips.trip_headsign", trip.id), stopNames)
      : stopNames[stopNames.length - 1];

    const completed = new Map<Names, Names>();
    return stopTimes.map(({ headsign, sequence }) => {
      if (!headsign) return ofTrip;
      const sign = translate(headsign, "stop_times.stop_headsign", trip.id, String(sequence));
      return remember(completed, sign, () => borrowTranslation(sign, [...stopNames, ofTrip]));
    });
  };
}
