import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern, since a URL can hold a session ID or a challenge code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on("finish", () => {
      const fields = {
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(fields, "Request completed");
    });
    next();
  };
}
