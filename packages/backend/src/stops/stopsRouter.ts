import { stopTimetableRequestSchema } from "@sorosoro/contract";
import { Router } from "express";
import { HttpError, parseRequest } from "../core/httpError";
import { findRide } from "../rides/rideId";
import type { TimetableContext } from "../timetable/timetable";
import { stopTimetable } from "./stopTimetable";

export function stopsRouter(context: TimetableContext): Router {
  // A POST, because the stop says where the rider is, and so must stay out of URLs.
  return Router().post("/stop-timetable", (request, response) => {
    const { rideId } = parseRequest(stopTimetableRequestSchema, request.body);
    const timetable = context.timetable();
    const ride = findRide(timetable, context.liveTimes(), rideId);
    if (!ride) throw new HttpError(404, "unknown_ride", "The timetable no longer has this ride.");
    response.json(stopTimetable(timetable.network, ride));
  });
}
