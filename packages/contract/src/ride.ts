import { z } from "zod";
import { pointSchema } from "./geo";
import { dateTimeSchema } from "./japanTime";
import { alertSchema, liveRideSchema, polylineSchema, rideIdSchema } from "./leg";
import { MAX_RIDES } from "./limits";
import { namesSchema } from "./names";

/** The body of `POST /rides` and `POST /trip-status`: an option's rides, and no origin. */
export const ridesRequestSchema = z.object({
  rideIds: z.array(rideIdSchema).min(1).max(MAX_RIDES),
});
export type RidesRequest = z.infer<typeof ridesRequestSchema>;

const rideDetailSchema = z.object({
  rideId: rideIdSchema,
  stops: z
    .array(pointSchema.extend({ names: namesSchema, time: dateTimeSchema }))
    .describe("From boarding to getting off, both included."),
  shape: polylineSchema,
  next: z
    .object({ lineNames: namesSchema, depart: dateTimeSchema, arrive: dateTimeSchema })
    .optional()
    .describe("The next ride from this pole to the same stop. Absent if there is none tonight."),
});
export type RideDetail = z.infer<typeof rideDetailSchema>;

export const ridesReplySchema = z.object({
  rides: z.array(rideDetailSchema).describe("A ride that is no longer timetabled is left out."),
});
export type RidesReply = z.infer<typeof ridesReplySchema>;

export const rideStatusSchema = z.object({
  rideId: rideIdSchema,
  status: z
    .enum(["running", "cancelled", "stop_skipped", "unknown"])
    .describe("unknown: the timetable no longer has this ride."),
  depart: dateTimeSchema.optional().describe("As in a leg. Only when running."),
  arrive: dateTimeSchema.optional(),
  live: liveRideSchema.optional(),
  alerts: z.array(alertSchema).optional(),
});
export type RideStatus = z.infer<typeof rideStatusSchema>;

export const tripStatusReplySchema = z.object({
  serverTime: dateTimeSchema,
  rides: z.array(rideStatusSchema),
});
export type TripStatusReply = z.infer<typeof tripStatusReplySchema>;
