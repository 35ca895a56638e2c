import express from "express";
import { pino } from "pino";
import request from "supertest";

import type { Fetch } from "@/services/leaderboard/httpClient";

import { createApp } from "../../server/app";
import { createFakePhone, type FakePhone } from "../fakePhone";
import { DEFAULT_EPOCH_MS } from "../fakes/fakeClock";
import { createInMemoryRepository } from "../fakes/inMemoryRepository";
import { launchStores } from "../stores/launchStores";

/** For `findBy` queries. Fake timers elapse much faster than a request completes. */
export const WAIT_OPTIONS = { timeout: 60_000 };

const METHODS = { GET: "get", POST: "post", PUT: "put", DELETE: "delete" } as const;

/** The real Express app on the in-memory repository. */
export interface LeaderboardServer {
  /** A new phone whose requests reach this server. */
  createPhone(): FakePhone;
  /** Answers every request with `status` and no body, as a proxy can. Null ends the failure. */
  setFailureStatus(status: number | null): void;
}

export function createLeaderboardServer(): LeaderboardServer {
  let failureStatus: number | null = null;
  const app = express()
    .use((_request, response, next) => {
      if (failureStatus === null) next();
      else response.status(failureStatus).end();
    })
    .use(
      createApp({
        repository: createInMemoryRepository(),
        getCurrentDate: () => new Date(DEFAULT_EPOCH_MS),
        logger: pino({ level: "silent" }),
        trustedProxyCount: 0,
      }),
    );

  const fetchFromApp: Fetch = async (url, { method, headers, body }) => {
    const { pathname, search } = new URL(url);
    const response = await request(app)
      [METHODS[method]](pathname + search)
      .set(headers)
      .send(body);
    return { status: response.status, json: async () => response.body };
  };

  return {
    createPhone() {
      const phone = createFakePhone();
      phone.server.setFetch(fetchFromApp);
      return phone;
    },
    setFailureStatus(status) {
      failureStatus = status;
    },
  };
}

/** A phone that has joined as `nickname`, with one 2,000 m time of `seconds` on the server. */
export async function createMemberPhone(
  server: LeaderboardServer,
  nickname: string,
  seconds: number,
): Promise<FakePhone> {
  const phone = server.createPhone();
  await (await launchStores(phone)).leaderboard.getState().saveNickname(nickname);
  await phone.startProcess().leaderboard?.submitScores({
    sessionId: "session-1",
    source: "monitor",
    achievedAt: new Date(DEFAULT_EPOCH_MS).toISOString(),
    scores: [{ kind: "t2000", value: seconds }],
  });
  return phone;
}
