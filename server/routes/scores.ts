import { Router } from "express";

import {
  leaderboardRequestSchema,
  sessionIdSchema,
  submitScoresRequestSchema,
} from "@shared/scores";

import type { ServiceContext } from "../services/context";
import { getLeaderboard, submitScores } from "../services/scoreService";

export function createScoreRouter(context: ServiceContext): Router {
  const router = Router();

  router.post("/scores", async (request, response) => {
    const body = submitScoresRequestSchema.parse(request.body);
    await submitScores(context, response.locals.deviceId, body);
    response.status(204).end();
  });

  router.delete("/scores/:sessionId", async (request, response) => {
    const sessionId = sessionIdSchema.parse(request.params.sessionId);
    await context.repository.replaceSessionScores(response.locals.deviceId, sessionId, []);
    response.status(204).end();
  });

  router.get("/leaderboards/:kind", async (request, response) => {
    const parameters = leaderboardRequestSchema.parse({ ...request.query, ...request.params });
    response.json(await getLeaderboard(context, response.locals.deviceId, parameters));
  });

  return router;
}
