import { Router } from "express";

import {
  challengeCodeSchema,
  createChallengeRequestSchema,
  type ChallengeListResponse,
} from "@shared/challenges";

import { createCodeAttemptLimiter } from "../middleware/rateLimits";
import {
  cancelChallenge,
  createChallenge,
  getInvitation,
  joinChallenge,
  listChallenges,
} from "../services/challengeService";
import type { ServiceContext } from "../services/context";

export function createChallengeRouter(context: ServiceContext): Router {
  const router = Router();
  const limitCodeAttempts = createCodeAttemptLimiter(context);

  router.get("/challenges", async (_request, response) => {
    const challenges = await listChallenges(context, response.locals.deviceId);
    response.json({ challenges } satisfies ChallengeListResponse);
  });

  router.post("/challenges", async (request, response) => {
    const body = createChallengeRequestSchema.parse(request.body);
    response.status(201).json(await createChallenge(context, response.locals.deviceId, body));
  });

  router.get("/challenges/:code/invitation", limitCodeAttempts, async (request, response) => {
    const code = challengeCodeSchema.parse(request.params.code);
    response.json(await getInvitation(context, response.locals.deviceId, code));
  });

  router.post("/challenges/:code/join", limitCodeAttempts, async (request, response) => {
    const code = challengeCodeSchema.parse(request.params.code);
    response.json(await joinChallenge(context, response.locals.deviceId, code));
  });

  router.delete("/challenges/:code", async (request, response) => {
    const code = challengeCodeSchema.parse(request.params.code);
    await cancelChallenge(context, response.locals.deviceId, code);
    response.status(204).end();
  });

  return router;
}
