import { Router } from "express";
import type { TimetableContext } from "../timetable/timetable";

/** Neither check asks PostgreSQL: a server that has lost it still answers route searches. */
export function healthRouter(context: TimetableContext): Router {
  return Router()
    .get("/healthz", (_request, response) => {
      response.json({ status: "ok" });
    })
    .get("/readyz", (_request, response) => {
      context.timetable();
      response.json({ status: "ok" });
    });
}
