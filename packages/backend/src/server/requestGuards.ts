import express, { type RequestHandler } from "express";
import { HttpError } from "../core/httpError";
import { ENDPOINTS } from "./endpoints";
import { DATABASE_UNAVAILABLE } from "./errorReplies";

/** Room for two whole places, with their names in every script. */
const MAX_BODY_KB = 16;
/** Well inside the app's own 20 s. */
const DATABASE_DEADLINE_MS = 5000;

const METHODS = { get: ["GET", "HEAD"], post: ["POST"] };

const NOT_FOUND = new HttpError(404, "not_found", "No such path. /openapi.json lists them.");
const TOO_LARGE = new HttpError(413, "too_large", `The body must be at most ${MAX_BODY_KB} KB.`);
const NOT_JSON = new HttpError(
  415,
  "unsupported_media_type",
  "Send an uncompressed UTF-8 body with Content-Type: application/json.",
);
const BROKEN_JSON = new HttpError(400, "invalid_json", "The body must be a JSON object.");

export const knownEndpoint: RequestHandler = (request, response, next) => {
  const endpoint = ENDPOINTS.get(request.path);
  if (!endpoint) throw NOT_FOUND;
  const allowed = METHODS[endpoint.method];
  if (allowed.includes(request.method)) return next();
  response.setHeader("Allow", allowed.join(", "));
  throw new HttpError(405, "method_not_allowed", `This path takes ${allowed[0]}.`);
};

const parseJson = express.json({ limit: `${MAX_BODY_KB}kb`, inflate: false });

/** The parser's own errors quote the body and the headers, so none of them is passed on. */
export const jsonBody: RequestHandler = (request, response, next) => {
  if (request.method !== "POST") return next();
  // The parser would wait for the whole of such a body before refusing it.
  if (Number(request.headers["content-length"]) > MAX_BODY_KB * 1024) throw TOO_LARGE;
  parseJson(request, response, (error?: { status: number }) => {
    if (!error) next(request.body === undefined ? NOT_JSON : undefined);
    else next([TOO_LARGE, NOT_JSON].find(({ status }) => status === error.status) ?? BROKEN_JSON);
  });
};

/** Answers for a handler that is still waiting on a silent or swamped database. */
export const databaseDeadline: RequestHandler = (_request, response, next) => {
  const deadline = setTimeout(() => next(DATABASE_UNAVAILABLE), DATABASE_DEADLINE_MS);
  response.once("close", () => clearTimeout(deadline));
  next();
};
