import { japanDay, type Language, languageSchema } from "@sorosoro/contract";
import { type Request, Router } from "express";
import type { Database } from "../core/database";
import { parseRequest } from "../core/httpError";
import { listSources } from "./listSources";
import { sourcesPage } from "./page/sourcesPage";
import { sourcesQuerySchema } from "./sourcesReply";

/** A browser set to none of the three languages belongs to a visitor, who is likelier to read English. */
function languageOf(request: Request): Language {
  const { language } = parseRequest(sourcesQuerySchema, request.query);
  return language ?? ((request.acceptsLanguages(languageSchema.options) || "en") as Language);
}

export function sourcesRouter(database: Database): Router {
  return Router().get("/sources", async (request, response) => {
    const language = languageOf(request);
    const sources = await listSources(database, language);
    response.vary("Accept").vary("Accept-Language").set("Content-Language", language);
    if (request.accepts("json", "html") === "html") {
      response.send(sourcesPage(sources, language, japanDay(Date.now())));
    } else {
      response.json({ sources });
    }
  });
}
