import { z } from "zod";
import { pointSchema } from "./geo";
import { dateSchema, dateTimeSchema } from "./japanTime";
import { legSchema } from "./leg";
import { MARGIN_MIN, WALK_SPEEDS_MPM } from "./limits";
import { languageSchema, namesSchema } from "./names";
import { placeSchema, stopSchema } from "./place";

const searchTimeSchema = z
  .union([dateTimeSchema, z.iso.datetime({ offset: true, precision: -1 })], {
    error: "must be an ISO 8601 time with an offset",
  })
  .refine((time) => time >= "1970" && time < "9999", "must be in the years 1970 to 9998");

export const routesRequestSchema = z
  .object({
    origin: pointSchema,
    destination: pointSchema,
    walkSpeedMpm: z.int().min(20).max(200).default(WALK_SPEEDS_MPM.normal),
    marginMin: z.int().min(MARGIN_MIN.min).max(MARGIN_MIN.max).default(MARGIN_MIN.default),
    departAt: searchTimeSchema.optional().describe('Stands for "now" in every rule.'),
    arriveBy: searchTimeSchema.optional(),
    lastBus: z.boolean().optional().describe("The last ways there tonight, latest first."),
    language: languageSchema.default("ja"),
  })
  .refine(({ arriveBy, departAt, lastBus }) => !(arriveBy && (departAt || lastBus)), {
    path: ["arriveBy"],
    error: "can't be sent with departAt or lastBus",
  });
/** A search as the app sends it. */
export type RoutesRequest = z.input<typeof routesRequestSchema>;
/** A search with its defaults filled in. */
export type RouteSearch = z.output<typeof routesRequestSchema>;

export const routeOptionSchema = z.object({
  id: z.string().describe("The same rides have the same id in every search."),
  legs: z.array(legSchema).min(1),
  walkToStopMin: z.int(),
  leaveBy: dateTimeSchema,
  busDepart: dateTimeSchema,
  arrive: dateTimeSchema,
  slackMin: z.int(),
  isTight: z.boolean(),
  hasTrain: z.boolean(),
  fareYen: z.int().optional().describe("The total, when every ride's fare is known."),
  isLast: z.boolean().optional().describe("No later bus gets there tonight."),
});
export type RouteOption = z.infer<typeof routeOptionSchema>;

const emptyReasonSchema = z.enum([
  "no_stops",
  "timetable_expired",
  "no_departures",
  "booking_required",
  "no_connection",
  "short_walk",
]);
export type EmptyReason = z.infer<typeof emptyReasonSchema>;

export const routesReplySchema = z.object({
  coverage: z.enum(["ok", "none"]),
  serverTime: dateTimeSchema.optional(),
  stops: z.array(stopSchema).default([]),
  options: z.array(routeOptionSchema).default([]),
  walk: z
    .object({ distanceM: z.int(), minutes: z.int(), alongStreets: z.boolean() })
    .optional()
    .describe("Walking all the way, when that takes 20 minutes or less, or is the reason."),

  reason: emptyReasonSchema.optional().describe("Only when there are no options."),
  nextOption: routeOptionSchema
    .optional()
    .describe("With no options: the nearest way there in time. Search from its set-off time."),
  timetable: z
    .object({
      operatorNames: namesSchema,
      endedOn: dateSchema.optional(),
      startsOn: dateSchema.optional(),
    })
    .optional()
    .describe("With no options: a nearby timetable that has run out or not begun."),
  booking: z
    .object({ operatorNames: namesSchema, phone: z.string().optional() })
    .optional()
    .describe("booking_required: whom to call."),
  stations: z
    .array(placeSchema)
    .optional()
    .describe("If no bus gets there: stations that one does reach, most promising first."),
});
export type RoutesReply = z.infer<typeof routesReplySchema>;
