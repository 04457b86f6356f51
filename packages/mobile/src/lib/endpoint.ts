import { placeSchema } from "@sorosoro/contract";
import { z } from "zod";

const currentLocationSchema = z.object({ id: z.literal("current"), kind: z.literal("current") });
type CurrentLocation = z.infer<typeof currentLocationSchema>;

/** Wherever the rider is when a search runs. It has no coordinates, so none can be stored. */
export const CURRENT_LOCATION: CurrentLocation = { id: "current", kind: "current" };

export const endpointSchema = z.union([currentLocationSchema, placeSchema]);
/** One end of a search. */
export type Endpoint = z.infer<typeof endpointSchema>;

export function isCurrentLocation(endpoint: Endpoint | undefined): endpoint is CurrentLocation {
  return endpoint?.kind === "current";
}
