import type { ErrorReply } from "@sorosoro/contract";
import type { ErrorRequestHandler } from "express";
import pg from "pg";
import type { Logger } from "pino";
import { ConnectionError, DatabaseError } from "sequelize";
import { HttpError } from "../core/httpError";

const RETRY_AFTER_S = 5;

/** The SQLSTATE classes of a lost connection, exhausted resources and a server shutting down. */
const UNAVAILABLE_STATE = /^(08|53|57)/;

export const DATABASE_UNAVAILABLE = new HttpError(
  503,
  "database_unavailable",
  "The database is not answering. Try again shortly.",
);
const INTERNAL_ERROR = new HttpError(500, "internal_error", "The server failed to answer.");

export function errorReply({ code, message }: HttpError): ErrorReply {
  return { error: { code, message } };
}

function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) return error instanceof ConnectionError;
  // What didn't come from PostgreSQL itself came from the socket.
  const { parent } = error;
  return !(parent instanceof pg.DatabaseError) || UNAVAILABLE_STATE.test(parent.code ?? "");
}

function httpErrorFor(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  return isDatabaseAway(error) ? DATABASE_UNAVAILABLE : INTERNAL_ERROR;
}

export function errorReplies(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    // A handler that outlived its deadline finds the caller already answered.
    if (response.headersSent) return;
    const failure = httpErrorFor(error);
    if (failure === INTERNAL_ERROR) logger.error({ fault: error }, "request failed");
    if (failure.status === 503) response.setHeader("Retry-After", RETRY_AFTER_S);
    response.status(failure.status).type("json").json(errorReply(failure));
  };
}
