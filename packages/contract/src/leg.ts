import { z } from "zod";
import { pointSchema } from "./geo";
import { dateTimeSchema } from "./japanTime";
import { namesSchema } from "./names";

export const polylineSchema = z.string().describe("An encoded polyline, five decimals.");

const legEndSchema = pointSchema.extend({
  names: namesSchema.optional().describe("Absent at the origin and the destination."),
  bay: z.string().optional().describe("The bay or platform, without a word for either: 51, A."),
});
export type LegEnd = z.infer<typeof legEndSchema>;

export const liveRideSchema = z.object({
  depart: dateTimeSchema.describe("When the vehicle is expected to leave."),
  scheduledDepart: dateTimeSchema,
  scheduledArrive: dateTimeSchema,
});
export type LiveRide = z.infer<typeof liveRideSchema>;

export const alertSchema = z.object({
  title: namesSchema,
  body: namesSchema.optional(),
  url: z.url({ protocol: /^https?$/ }).optional(),
});
export type Alert = z.infer<typeof alertSchema>;

export const rideIdSchema = z
  .string()
  .min(1)
  .max(600)
  .describe("Opaque. Names one ride on one day, and outlives a restart of the server.");

export const legSchema = z.object({
  mode: z.enum(["walk", "bus", "train"]),
  fromName: z.string(),
  toName: z.string(),
  depart: dateTimeSchema.describe("For a ride, the earlier of its scheduled and live times."),
  arrive: dateTimeSchema.describe("For a ride, the later of its scheduled and live times."),
  from: legEndSchema.optional(),
  to: legEndSchema.optional(),

  distanceM: z.int().optional(),
  alongStreets: z.boolean().optional().describe("False when a walk is the straight line × 1.3."),
  path: polylineSchema.optional(),

  rideId: rideIdSchema.optional(),
  lineName: z.string().optional(),
  lineNames: namesSchema.optional(),
  headsign: z.string().optional(),
  headsignNames: namesSchema.optional(),
  operatorName: z.string().optional(),
  operatorNames: namesSchema.optional(),
  stopCount: z.int().optional(),
  stopBefore: namesSchema.optional().describe("The last stop before the rider gets off."),
  fareYen: z.int().optional().describe("The adult fare in the feed, where it is known."),
  note: z.string().optional().describe("The operator's note on this trip, in Japanese."),
  staysAboard: z.boolean().optional().describe("The vehicle goes on as its next trip."),
  signalDriver: z.boolean().optional(),
  estimatedTimes: z.boolean().optional().describe("The timetable leaves one of its times blank."),
  holidayUnconfirmed: z
    .boolean()
    .optional()
    .describe("Sunday's times, on a holiday that the operator has not yet published."),
  live: liveRideSchema.optional(),
  alerts: z.array(alertSchema).optional(),
});
export type Leg = z.infer<typeof legSchema>;
