import { fromByteArray } from "base64-js";
import { z } from "zod";

import type { Clock } from "@/services/clock/clock";
import type { RandomSource } from "@/services/random/randomSource";
import { createSerialExecutor } from "@/utils/serialExecutor";
import {
  challengeListResponseSchema,
  challengeSchema,
  invitationSchema,
  type Challenge,
  type ChallengeListResponse,
  type CreateChallengeRequest,
  type Invitation,
} from "@shared/challenges";
import { deviceResponseSchema } from "@shared/device";
import type { ScoreKind } from "@shared/plausibility";
import {
  leaderboardResponseSchema,
  MAX_LEADERBOARD_LIMIT,
  type LeaderboardResponse,
  type ScoreSource,
  type SubmitScoresRequest,
} from "@shared/scores";

import { createHttpClient, type Fetch, type HttpRequest } from "./httpClient";
import type { TokenStorage } from "./tokenStorage";

/** The routes of docs/api.md. The first request generates the token. */
export interface LeaderboardService {
  /** Makes no request. */
  hasToken(): Promise<boolean>;
  submitScores(request: SubmitScoresRequest): Promise<void>;
  withdrawScores(sessionId: string): Promise<void>;
  getLeaderboard(kind: ScoreKind, source: ScoreSource): Promise<LeaderboardResponse>;
  listChallenges(): Promise<ChallengeListResponse>;
  getInvitation(code: string): Promise<Invitation>;
  createChallenge(request: CreateChallengeRequest): Promise<Challenge>;
  joinChallenge(code: string): Promise<Challenge>;
  cancelChallenge(code: string): Promise<void>;
  setNickname(nickname: string): Promise<void>;
  /** Deletes the device's data on the server, and then the token. */
  deleteDevice(): Promise<void>;
}

const TOKEN_BYTE_COUNT = 32;
const noContentSchema = z.void();

/** Null without a `baseUrl`: the build then has no leaderboards. */
export function createLeaderboardService(dependencies: {
  baseUrl: string | undefined;
  fetch: Fetch;
  clock: Clock;
  random: RandomSource;
  tokenStorage: TokenStorage;
}): LeaderboardService | null {
  const { baseUrl, fetch, clock, random, tokenStorage } = dependencies;
  if (!baseUrl) return null;
  const sendRequest = createHttpClient(baseUrl, fetch, clock);
  // Concurrent first requests must share one token.
  const runTokenAccess = createSerialExecutor();
  // A write that overtook the deletion would recreate the device, with no token left to delete it.
  const runWrite = createSerialExecutor();

  async function getOrCreateToken(): Promise<string> {
    const storedToken = await tokenStorage.readToken();
    if (storedToken !== null) return storedToken;
    const token = fromByteArray(random.createBytes(TOKEN_BYTE_COUNT));
    await tokenStorage.writeToken(token);
    return token;
  }

  async function sendWithToken<Body>(request: HttpRequest<Body>): Promise<Body> {
    return sendRequest(await runTokenAccess(getOrCreateToken), request);
  }

  function sendRead<Body>(path: string, schema: z.ZodType<Body>): Promise<Body> {
    return sendWithToken({ method: "GET", path, schema });
  }

  function sendWrite<Body>(request: HttpRequest<Body>): Promise<Body> {
    return runWrite(() => sendWithToken(request));
  }

  function getChallengePath(code: string): string {
    return `/challenges/${encodeURIComponent(code)}`;
  }

  return {
    hasToken: async () => (await runTokenAccess(() => tokenStorage.readToken())) !== null,
    submitScores: (body) =>
      sendWrite({ method: "POST", path: "/scores", body, schema: noContentSchema }),
    withdrawScores(sessionId) {
      const path = `/scores/${encodeURIComponent(sessionId)}`;
      return sendWrite({ method: "DELETE", path, schema: noContentSchema });
    },
    getLeaderboard(kind, source) {
      const path = `/leaderboards/${kind}?source=${source}&limit=${MAX_LEADERBOARD_LIMIT}`;
      return sendRead(path, leaderboardResponseSchema);
    },
    listChallenges: () => sendRead("/challenges", challengeListResponseSchema),
    getInvitation: (code) => sendRead(`${getChallengePath(code)}/invitation`, invitationSchema),
    createChallenge: (body) =>
      sendWrite({ method: "POST", path: "/challenges", body, schema: challengeSchema }),
    joinChallenge(code) {
      const path = `${getChallengePath(code)}/join`;
      return sendWrite({ method: "POST", path, schema: challengeSchema });
    },
    cancelChallenge: (code) =>
      sendWrite({ method: "DELETE", path: getChallengePath(code), schema: noContentSchema }),
    async setNickname(nickname) {
      const body = { nickname };
      await sendWrite({ method: "PUT", path: "/device", body, schema: deviceResponseSchema });
    },
    deleteDevice: () =>
      runWrite(async () => {
        const token = await runTokenAccess(() => tokenStorage.readToken());
        if (token === null) return;
        await sendRequest(token, { method: "DELETE", path: "/device", schema: noContentSchema });
        await runTokenAccess(() => tokenStorage.deleteToken());
      }),
  };
}
