import { japanDay, type Language, languageSchema } from "@sorosoro/contract";
import { type Request, Router } from "express";
import type { Database } from "../core/database";
import { readDataRevision } from "../core/dataRevision";
import { parseRequest } from "../core/httpError";
import { listSources } from "./listSources";
import { sourcesPage } from "./page/sourcesPage";
import { sourcesQuerySchema } from "./sourcesReply";

/** Listing all of Japan takes as long as dozens of searches, so a reply is reused for a while. */
const REUSED_MS = 10_000;

/** A browser set to none of the three languages belongs to a visitor, who is likelier to read English. */
function languageOf(request: Request): Language {
  const { language } = parseRequest(sourcesQuerySchema, request.query);
  return language ?? ((request.acceptsLanguages(languageSchema.options) || "en") as Language);
}

async function bodyOf(database: Database, type: string, language: Language): Promise<string> {
  const sources = await listSources(database, language);
  return type === "html"
    ? sourcesPage(sources, language, japanDay(Date.now()))
    : JSON.stringify({ sources });
}

export function sourcesRouter(database: Database): Router {
  const bodies = new Map<string, { body: string; revision: number; madeAt: number }>();
  return Router().get("/sources", async (request, response) => {
    const language = languageOf(request);
    const type = request.accepts("json", "html") || "json";
    const revision = await readDataRevision(database);
    let made = bodies.get(type + language);
    if (made?.revision !== revision || performance.now() - made.madeAt > REUSED_MS) {
      made = { body: await bodyOf(database, type, language), revision, madeAt: performance.now() };
      bodies.set(type + language, made);
    }
    response.vary("Accept").vary("Accept-Language").set("Content-Language", language);
    response.type(type).send(made.body);
  });
}
