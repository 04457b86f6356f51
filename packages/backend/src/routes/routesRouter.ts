import { routesRequestSchema } from "@sorosoro/contract";
import { Router } from "express";
import { parseRequest } from "../core/httpError";
import type { TimetableContext } from "../timetable/timetable";
import { findRoutes } from "./findRoutes";

export function routesRouter(context: TimetableContext): Router {
  return Router().post("/routes", (request, response) => {
    const search = parseRequest(routesRequestSchema, request.body);
    response.json(findRoutes(context.timetable(), context.liveTimes(), search, context.now()));
  });
}
