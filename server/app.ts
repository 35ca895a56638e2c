import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";

import { ApiError } from "./apiError";
import { authenticate } from "./middleware/authenticate";
import { createErrorHandler } from "./middleware/errorHandler";
import { createRequestLimiter } from "./middleware/rateLimits";
import { createRequestLogger } from "./middleware/requestLogger";
import { createChallengeRouter } from "./routes/challenges";
import { createDeviceRouter } from "./routes/device";
import { createHealthRouter } from "./routes/health";
import { createScoreRouter } from "./routes/scores";
import type { ServiceContext } from "./services/context";

const MAX_BODY_BYTES = 2048;

interface AppDependencies extends ServiceContext {
  logger: Logger;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

export function createApp({ logger, trustedProxyCount, ...context }: AppDependencies): Express {
  const app = express();
  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Every response depends on the caller.
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(createRequestLimiter("address"));
  app.use(createHealthRouter(context));

  app.use(authenticate);
  app.use(createRequestLimiter("device"));
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(createScoreRouter(context));
  app.use(createChallengeRouter(context));
  app.use(createDeviceRouter(context));

  app.use(() => {
    throw new ApiError("route_not_found", "No route matches the method and path.");
  });
  app.use(createErrorHandler(logger));
  return app;
}
