import {
  placesQuerySchema,
  placesReplySchema,
  ridesReplySchema,
  ridesRequestSchema,
  routesReplySchema,
  routesRequestSchema,
  stopTimetableRequestSchema,
  stopTimetableSchema,
  tripStatusReplySchema,
} from "@sorosoro/contract";
import { z } from "zod";
import { sourcesQuerySchema, sourcesReplySchema } from "../sources/sourcesReply";

export interface Endpoint {
  method: "get" | "post";
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

const statusSchema = z.object({ status: z.literal("ok") });

/** The public API, by path. */
export const ENDPOINTS: ReadonlyMap<string, Endpoint> = new Map(
  Object.entries<Endpoint>({
    "/routes": {
      method: "post",
      summary: "The buses that can be walked to in time, with their onward rides",
      body: routesRequestSchema,
      reply: routesReplySchema,
    },
    "/places": {
      method: "get",
      summary: "Addresses, stations and stops by name, best first",
      query: placesQuerySchema,
      reply: placesReplySchema,
    },
    "/rides": {
      method: "post",
      summary: "The stops and shape of each of an option's rides",
      body: ridesRequestSchema,
      reply: ridesReplySchema,
    },
    "/trip-status": {
      method: "post",
      summary: "What is known live of a tracked trip's rides",
      body: ridesRequestSchema,
      reply: tripStatusReplySchema,
    },
    "/stop-timetable": {
      method: "post",
      summary: "The day's departures from the pole where a ride is boarded",
      body: stopTimetableRequestSchema,
      reply: stopTimetableSchema,
    },
    "/sources": {
      method: "get",
      summary: "Every data source with its licence and dates; a page for a browser",
      query: sourcesQuerySchema,
      reply: sourcesReplySchema,
    },
    "/healthz": { method: "get", summary: "The process is up", reply: statusSchema },
    "/readyz": { method: "get", summary: "Searches are answered", reply: statusSchema },
    "/openapi.json": { method: "get", summary: "This document", reply: z.looseObject({}) },
  }),
);
