import { createHash } from "node:crypto";

import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";

import { ApiError } from "../apiError";
import type { ServiceContext } from "../services/context";

// An address has a much higher limit than a device, since the phones in a gym share one.
const RATE_LIMITS = {
  device: { requestsPerMinute: 120, codeAttemptsPerHour: 30 },
  address: { requestsPerMinute: 3000, codeAttemptsPerHour: 300 },
};

// 20 bits: about 4,000 IPv4 addresses share each stored key, so it identifies none of them.
const COUNTER_KEY_HEX_LENGTH = 5;

type Scope = keyof typeof RATE_LIMITS;

function getClientKey(scope: Scope, request: Request, response: Response): string {
  return scope === "device" ? response.locals.deviceId : ipKeyGenerator(request.ip ?? "");
}

/** Protects the capacity of this instance, so it counts in memory. */
export function createRequestLimiter(scope: Scope): RequestHandler {
  const limit = RATE_LIMITS[scope].requestsPerMinute;
  return rateLimit({
    windowMs: millisecondsInMinute,
    limit,
    keyGenerator: (request, response) => getClientKey(scope, request, response),
    handler: (_request, _response, next) =>
      next(new ApiError("rate_limited", `The limit is ${limit} requests a minute per ${scope}.`)),
  });
}

/** Protects challenge codes from guessing, so it counts in the repository, across instances. */
export function createCodeAttemptLimiter(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    const now = context.getCurrentDate();
    // The device comes first, so that one blocked phone does not exhaust its address's limit.
    for (const scope of ["device", "address"] as const) {
      const clientKey = getClientKey(scope, request, response);
      const hash = createHash("sha256").update(clientKey).digest("hex");
      const key = `${scope}:${hash.slice(0, COUNTER_KEY_HEX_LENGTH)}`;
      const counter = await context.repository.incrementCounter(key, now, millisecondsInHour);

      const limit = RATE_LIMITS[scope].codeAttemptsPerHour;
      if (counter.hitCount > limit) {
        const delaySeconds = differenceInSeconds(counter.expiresAt, now, {
          roundingMethod: "ceil",
        });
        response.set("Retry-After", String(delaySeconds));
        throw new ApiError("rate_limited", `The limit is ${limit} codes an hour per ${scope}.`);
      }
    }
    next();
  };
}
