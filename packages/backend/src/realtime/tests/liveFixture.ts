import { formatDay } from "@sorosoro/contract";
import bindings from "gtfs-realtime-bindings";
import { writeFeed } from "../../../test/feedFiles";
import { readFeed } from "../../feeds/readFeed";
import { servicesOf } from "../../feeds/serviceDays";
import { tripId } from "../../feeds/tripDetails";

/** An instant in Japan, on Thursday 2026-06-18 unless another date is given. */
export function at(time, date = "2026-06-18") {
  return Date.parse(`${date}T${time}+09:00`);
}

export function encodeMessage(createdAt, entities, header = {}) {
  return bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: "2.0", timestamp: createdAt / 1000, ...header },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  }).finish();
}

export async function loadedEdition(sketch, feedId = "bus") {
  const { edition } = await readFeed(writeFeed(sketch));
  return {
    feedId,
    sameTimetable: [feedId],
    edition,
    servicesOn: (day) => servicesOf(edition, day),
  };
}

function describeCall({ skipped, arrivalDelay = "?", departureDelay = "?" }) {
  if (skipped) return "x";
  return arrivalDelay === departureDelay ? arrivalDelay : `${arrivalDelay}/${departureDelay}`;
}

/** `t1 06-18: ? 60 90/30 x`: unknown, 60 s late, in 90 s late and out 30 s late, skipped. */
export function describeTrips({ trips }) {
  return [...trips].flatMap(([pattern, list]) =>
    list.map(({ trip, serviceDay, cancelled, calls }) => {
      const news = cancelled ? "cancelled" : calls.map(describeCall).join(" ");
      return `${tripId(pattern, trip).trim()} ${formatDay(serviceDay).slice(5)}: ${news}`;
    }),
  );
}
