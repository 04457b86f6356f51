import { placesQuerySchema, type PlacesReply } from "@sorosoro/contract";
import { Router } from "express";
import type { Database } from "../core/database";
import { parseRequest } from "../core/httpError";
import { createPlaceSearch } from "./placeSearch";

export function placesRouter(database: Database): Router {
  const search = createPlaceSearch(database);
  return Router().get("/places", async (request, response) => {
    const places = await search(parseRequest(placesQuerySchema, request.query));
    response.json({ places } satisfies PlacesReply);
  });
}
