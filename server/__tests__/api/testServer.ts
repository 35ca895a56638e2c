import { once } from "node:events";

import { pino } from "pino";
import supertest from "supertest";
import { onTestFinished } from "vitest";

import { challengeListResponseSchema, challengeSchema } from "@shared/challenges";
import { leaderboardResponseSchema } from "@shared/scores";

import { createApp } from "../../app";
import { createHttpServer } from "../../httpServer";

export const NOW = "2027-01-14T07:00:00.000Z";

export function createToken(name) {
  return `${name.replaceAll(" ", "-")}-token`.padEnd(43, "x");
}

/** Calls the API as one phone. The `get` and `create` helpers check the shared contract. */
export function createClient(target, name, address = "192.0.2.1") {
  const agent = supertest
    .agent(target)
    .set({ Authorization: `Bearer ${createToken(name)}`, "X-Forwarded-For": address });

  return {
    agent,
    setNickname: (nickname) => agent.put("/device").send({ nickname }),
    submitScores: (values, overrides = {}) =>
      agent.post("/scores").send({
        sessionId: "session-1",
        source: "monitor",
        achievedAt: NOW,
        scores: Object.entries(values).map(([kind, value]) => ({ kind, value })),
        ...overrides,
      }),
    async getBoard(kind = "t2000", query = {}) {
      const request = agent.get(`/leaderboards/${kind}`).query({ source: "monitor", ...query });
      return leaderboardResponseSchema.parse((await request.expect(200)).body);
    },
    postChallenge: (overrides = {}) =>
      agent
        .post("/challenges")
        .send({ requestId: "request-1", distanceM: 2000, source: "monitor", ...overrides }),
    async createChallenge(overrides = {}) {
      return challengeSchema.parse((await this.postChallenge(overrides).expect(201)).body);
    },
    joinChallenge: (code) => agent.post(`/challenges/${encodeURIComponent(code)}/join`),
    async getChallenges() {
      const response = await agent.get("/challenges").expect(200);
      return challengeListResponseSchema.parse(response.body).challenges;
    },
  };
}

/** Starts one instance of the app on loopback until the test ends. */
export async function startTestServer(repository, { trustedProxyCount = 1 } = {}) {
  let currentDate = new Date(NOW);
  const logLines = [];
  const app = createApp({
    repository,
    getCurrentDate: () => currentDate,
    logger: pino({ base: null }, { write: (line) => logLines.push(line) }),
    trustedProxyCount,
  });
  const server = createHttpServer(app).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());

  return {
    logLines,
    anonymousAgent: supertest(server),
    setDate: (isoDate) => void (currentDate = new Date(isoDate)),
    createClient: (name, address?) => createClient(server, name, address),
    async registerClient(nickname) {
      const client = createClient(server, nickname);
      await client.setNickname(nickname).expect(200);
      return client;
    },
  };
}

export function getFailure(response) {
  return [response.status, response.body.error?.code];
}
