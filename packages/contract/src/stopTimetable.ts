import { z } from "zod";
import { dateSchema, dateTimeSchema } from "./japanTime";
import { rideIdSchema } from "./leg";
import { namesSchema } from "./names";

/** Asks for the day's timetable at the pole where a ride is boarded. */
export const stopTimetableRequestSchema = z.object({ rideId: rideIdSchema });
export type StopTimetableRequest = z.infer<typeof stopTimetableRequestSchema>;

export const stopTimetableSchema = z.object({
  names: namesSchema,
  bay: z.string().optional(),
  date: dateSchema.describe("The service day. Its last departures may be past midnight."),
  holidayUnconfirmed: z.boolean().optional(),
  lines: z.array(
    z.object({ lineNames: namesSchema, headsignNames: namesSchema, operatorNames: namesSchema }),
  ),
  departures: z
    .array(
      z.object({
        depart: dateTimeSchema.describe("As scheduled."),
        line: z.int().describe("An index into lines."),
        goesThere: z.boolean().describe("It also calls where the ride ends."),
      }),
    )
    .describe("Earliest first."),
});
export type StopTimetable = z.infer<typeof stopTimetableSchema>;
