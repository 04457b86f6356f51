import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { errorReplySchema } from "@sorosoro/contract";
import { Router } from "express";
import type { z } from "zod";
import { version } from "../../package.json";
import { ENDPOINTS } from "./endpoints";

function asJson(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { "application/json": { schema } };
}

function describeApi(): object {
  const registry = new OpenAPIRegistry();
  for (const [path, { method, summary, query, body, reply }] of ENDPOINTS) {
    registry.registerPath({
      path,
      method,
      summary,
      request: { query, body: body && { required: true, content: asJson(body) } },
      responses: {
        200: { description: "The answer.", content: asJson(reply) },
        default: {
          description: "4xx: the caller's mistake. 503: try again shortly.",
          content: asJson(errorReplySchema),
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Sorosoro", version },
  });
}

export function openApiRouter(): Router {
  let description: object | undefined;
  return Router().get("/openapi.json", (_request, response) => {
    response.json((description ??= describeApi()));
  });
}
