import {
  formatInstant,
  type RidesReply,
  ridesRequestSchema,
  type TripStatusReply,
} from "@sorosoro/contract";
import { Router } from "express";
import { parseRequest } from "../core/httpError";
import type { TimetableContext } from "../timetable/timetable";
import { rideDetail } from "./rideDetail";
import { findRide } from "./rideId";
import { rideStatus, statusOf } from "./rideStatus";

export function ridesRouter(context: TimetableContext): Router {
  return Router()
    .post("/rides", (request, response) => {
      const { rideIds } = parseRequest(ridesRequestSchema, request.body);
      const timetable = context.timetable();
      const rides = rideIds.flatMap((rideId) => {
        const ride = findRide(timetable, context.liveTimes(), rideId);
        return ride && statusOf(ride) === "running" ? [rideDetail(timetable, rideId, ride)] : [];
      });
      response.json({ rides } satisfies RidesReply);
    })
    .post("/trip-status", (request, response) => {
      const { rideIds } = parseRequest(ridesRequestSchema, request.body);
      const rides = rideIds.map((rideId) =>
        rideStatus(rideId, findRide(context.timetable(), context.liveTimes(), rideId)),
      );
      response.json({ serverTime: formatInstant(context.now()), rides } satisfies TripStatusReply);
    });
}
