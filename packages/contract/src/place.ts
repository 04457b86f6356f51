import { z } from "zod";
import { pointSchema } from "./geo";
import { PLACE_QUERY_LENGTH } from "./limits";
import { languageSchema, namesSchema } from "./names";

export const placeSchema = pointSchema.extend({
  id: z.string(),
  kind: z.enum(["address", "station", "stop", "current"]),
  name: z.string(),
  stopId: z.string().optional(),
  names: namesSchema.optional(),
  municipality: namesSchema.optional().describe("With its prefecture: 東京都江東区; Koto, Tokyo."),
  operators: z.array(namesSchema).optional().describe("Who serves a stop."),
  approximate: z
    .boolean()
    .optional()
    .describe("The house number that was asked for is unknown; this is its town or chōme."),
});
export type Place = z.infer<typeof placeSchema>;

export const placesQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .refine((query) => {
      const { length } = Array.from(query);
      return length >= PLACE_QUERY_LENGTH.min && length <= PLACE_QUERY_LENGTH.max;
    }, `must be ${PLACE_QUERY_LENGTH.min} to ${PLACE_QUERY_LENGTH.max} characters`),
  language: languageSchema.default("ja"),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

export const placesReplySchema = z.object({ places: z.array(placeSchema) });
export type PlacesReply = z.infer<typeof placesReplySchema>;

export const stopSchema = pointSchema.extend({
  id: z.string(),
  name: z.string(),
  operatorId: z.string(),
  names: namesSchema.optional(),
  distanceM: z.int().optional().describe("The walk from the origin."),
});
export type Stop = z.infer<typeof stopSchema>;
