import { setImmediate, setTimeout } from "node:timers/promises";

import express, { Router } from "express";
import type { Logger } from "pino";

import type { ApiErrorCode } from "@shared/apiError";
import { createInMemoryRepository } from "@test/fakes/inMemoryRepository";

import { seedAthletes } from "./athletes";
import { controlsSchema, DEFAULT_CONTROLS, TIME_HEADER } from "./controls";
import { createRival } from "./rival";
import { ApiError } from "../../server/apiError";
import { createApp } from "../../server/app";
import type { Repository } from "../../server/db/repository";

const ERROR_CODE_BY_FAILURE_MODE = {
  unavailable: "service_unavailable",
  rateLimited: "rate_limited",
  refused: "invalid_request",
} satisfies Record<string, ApiErrorCode>;

/** The real app on its own in-memory repository, behind the latency and failure controls. */
export async function createNamespace(isSeeded: boolean, logger: Logger): Promise<Router> {
  const controls = { ...DEFAULT_CONTROLS, ...(!isSeeded && { rivalPaceSeconds: null }) };
  const repository = createInMemoryRepository();
  const getCurrentDate = (): Date => new Date(controls.epochMs ?? Date.now());
  const rival = createRival({ repository, getCurrentDate });
  const observedRepository: Repository = {
    ...repository,
    async insertChallenge(challenge) {
      await repository.insertChallenge(challenge);
      rival.observeChallenge(challenge);
    },
  };
  if (isSeeded) await seedAthletes({ repository, getCurrentDate });

  // Leaves the request's call stack, in which express-rate-limit warns about any new limiter.
  await setImmediate();
  const app = createApp({
    repository: observedRepository,
    getCurrentDate,
    logger,
    trustedProxyCount: 0,
  });

  const router = Router();
  router.get("/controls", (_request, response) => void response.json(controls));
  router.patch("/controls", express.json(), (request, response) => {
    response.json(Object.assign(controls, controlsSchema.partial().parse(request.body)));
  });

  router.use(async (request, _response, next) => {
    const time = request.get(TIME_HEADER);
    if (time) controls.epochMs = controlsSchema.shape.epochMs.parse(Number(time));

    const { latencyMs, failureMode, rivalPaceSeconds } = controls;
    if (latencyMs > 0) await setTimeout(latencyMs);
    if (failureMode === "disconnected") return void request.socket.destroy();
    if (failureMode !== "none") {
      const message = `The stand-in's failureMode is ${failureMode}.`;
      throw new ApiError(ERROR_CODE_BY_FAILURE_MODE[failureMode], message);
    }
    if (rivalPaceSeconds !== null) await rival.performDueActions(rivalPaceSeconds);
    next();
  });
  router.use(app);
  return router;
}
