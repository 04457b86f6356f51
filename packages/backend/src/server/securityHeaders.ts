import type { RequestHandler } from "express";
import helmet from "helmet";

const helmetHeaders = helmet({
  // The one page, /sources, has a style sheet in it and nothing else.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: "deny" },
  // These are for scripts, Flash and Internet Explorer, and would ride on every reply.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** A reply tells where a rider is going, so no phone or proxy may keep one on disk. */
export const securityHeaders: RequestHandler = (request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  helmetHeaders(request, response, next);
};
