import type { Instant } from "@sorosoro/contract";
import bindings from "gtfs-realtime-bindings";

// The parts of a GTFS-Realtime FeedMessage that are used, under the reference's names. The
// bindings' own messages answer 0 for an absent field; these plain objects leave it out.

/** Spelled out because the bindings predate DELETED. */
export const TripRelationship = {
  scheduled: 0,
  unscheduled: 2,
  canceled: 3,
  replacement: 5,
  deleted: 7,
} as const;

export const StopRelationship = { skipped: 1, noData: 2 } as const;

export interface TripDescriptor {
  tripId?: string;
  routeId?: string;
  directionId?: number;
  startTime?: string;
  startDate?: string;
  scheduleRelationship?: number;
}

/** Here and below, a time is in seconds since the Unix epoch. */
export interface StopTimeEvent {
  delay?: number;
  time?: number;
}

export interface StopTimeUpdate {
  stopSequence?: number;
  stopId?: string;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
  scheduleRelationship?: number;
  stopTimeProperties?: { assignedStopId?: string };
}

export interface TripUpdate {
  trip: TripDescriptor;
  stopTimeUpdate: StopTimeUpdate[];
  timestamp?: number;
  delay?: number;
}

export interface EntitySelector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  directionId?: number;
  trip?: TripDescriptor;
  stopId?: string;
}

export interface TranslatedString {
  translation: { text: string; language?: string }[];
}

export interface ServiceAlert {
  activePeriod: { start?: number; end?: number }[];
  informedEntity: EntitySelector[];
  url?: TranslatedString;
  headerText?: TranslatedString;
  descriptionText?: TranslatedString;
  severityLevel?: number;
}

interface FeedMessage {
  header: { incrementality?: number; timestamp?: number };
  entity: { isDeleted?: boolean; tripUpdate?: TripUpdate; alert?: ServiceAlert }[];
}

export interface LiveMessage {
  createdAt: Instant;
  tripUpdates: TripUpdate[];
  alerts: ServiceAlert[];
}

function decodeFeedMessage(bytes: Uint8Array): FeedMessage {
  const codec = bindings.transit_realtime.FeedMessage;
  try {
    return codec.toObject(codec.decode(bytes), { longs: Number, arrays: true }) as FeedMessage;
  } catch {
    throw new Error("it is not a GTFS-Realtime message");
  }
}

export function decodeLiveMessage(bytes: Uint8Array): LiveMessage {
  const { header, entity } = decodeFeedMessage(bytes);
  if (header.incrementality === bindings.transit_realtime.FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error("it is a DIFFERENTIAL feed, which GTFS-Realtime leaves unspecified");
  }
  if (!header.timestamp) throw new Error("its header has no timestamp, so its age is unknown");
  const present = entity.filter(({ isDeleted }) => !isDeleted);
  return {
    createdAt: header.timestamp * 1000,
    tripUpdates: present.flatMap(({ tripUpdate }) => tripUpdate ?? []),
    alerts: present.flatMap(({ alert }) => alert ?? []),
  };
}
