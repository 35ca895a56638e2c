import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";

import { getErrorCode } from "@/domain/leaderboard/requestError";
import type { Clock } from "@/services/clock/clock";
import type { LeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { AppStorage } from "@/services/storage/appStorage";
import { didResolve } from "@/utils/didResolve";
import {
  challengeListResponseSchema,
  type Challenge,
  type ChallengeListResponse,
  type CreateChallengeRequest,
  type Invitation,
} from "@shared/challenges";
import type { ScoreKind } from "@shared/plausibility";
import {
  leaderboardResponseSchema,
  type LeaderboardResponse,
  type ScoreSource,
} from "@shared/scores";

/** A response that is kept in storage, for use offline and after a restart. */
export type StoredResult<Body> = { body: Body; fetchedAtMs: number };

export interface ServerQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

/** The TanStack Query client, and the query and mutation functions that screens pass to it. */
export interface ServerQueries {
  queryClient: QueryClient;
  getBoardQuery(
    kind: ScoreKind,
    source: ScoreSource,
  ): ServerQuery<StoredResult<LeaderboardResponse>>;
  challengesQuery: ServerQuery<StoredResult<ChallengeListResponse>>;
  getInvitationQuery(code: string): ServerQuery<Invitation>;
  createChallenge(request: CreateChallengeRequest): Promise<Challenge>;
  joinChallenge(code: string): Promise<Challenge>;
  cancelChallenge(code: string): Promise<void>;
  /** Fetches the boards and challenges that are on screen again. */
  refreshResults(): Promise<void>;
  clearResults(): Promise<void>;
}

const RESULT_KEY = "leaderboard:result";

export function createServerQueries(dependencies: {
  storage: AppStorage;
  clock: Clock;
  /** Rejects while no request is allowed. */
  prepareService(): Promise<LeaderboardService>;
}): ServerQueries {
  const { storage, clock, prepareService } = dependencies;
  // The store refreshes on reconnection and in the foreground, so TanStack Query needs no timer
  // and no connection state of its own.
  const commonOptions = { networkMode: "always", retry: false, gcTime: Infinity } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: commonOptions, mutations: commonOptions },
  });
  // Incremented by `clearResults`, so that a response still in transit is not stored.
  let generation = 0;

  function createStoredQuery<Body>(
    name: string,
    schema: z.ZodType<Body>,
    fetchBody: (service: LeaderboardService) => Promise<Body>,
  ): ServerQuery<StoredResult<Body>> {
    const queryKey = [RESULT_KEY, name];
    const storageKey = queryKey.join(":");
    const format = { version: 1, schema: z.object({ body: schema, fetchedAtMs: z.number() }) };

    async function queryFn(): Promise<StoredResult<Body>> {
      const startGeneration = generation;
      if (queryClient.getQueryData(queryKey) === undefined) {
        const storedResult = await storage.readValue(storageKey, format).catch(() => null);
        if (storedResult) queryClient.setQueryData(queryKey, storedResult);
      }
      const body = await fetchBody(await prepareService());
      const result = { body, fetchedAtMs: clock.getEpochMs() };
      if (generation === startGeneration) {
        await didResolve(storage.writeValues([[storageKey, result]], format));
      }
      return result;
    }
    return { queryKey, queryFn };
  }

  const challengesQuery = createStoredQuery("challenges", challengeListResponseSchema, (service) =>
    service.listChallenges(),
  );

  async function refreshResults(): Promise<void> {
    const filters = { queryKey: [RESULT_KEY] };
    // Invalidation alone would keep a first request that started before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  /** Shows a confirmed change without waiting for the list. Null removes the challenge. */
  async function replaceChallenge(code: string, challenge: Challenge | null): Promise<void> {
    const { queryKey } = challengesQuery;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<StoredResult<ChallengeListResponse>>(queryKey, (result) => {
      const others = result?.body.challenges.filter((other) => other.code !== code) ?? [];
      const challenges = challenge ? [challenge, ...others] : others;
      return { body: { challenges }, fetchedAtMs: result?.fetchedAtMs ?? clock.getEpochMs() };
    });
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    queryClient,
    challengesQuery,
    refreshResults,
    getBoardQuery: (kind, source) =>
      createStoredQuery(`${kind}:${source}`, leaderboardResponseSchema, (service) =>
        service.getLeaderboard(kind, source),
      ),
    getInvitationQuery: (code) => ({
      queryKey: ["invitation", code],
      queryFn: async () => (await prepareService()).getInvitation(code),
    }),
    async createChallenge(request) {
      const challenge = await (await prepareService()).createChallenge(request);
      await replaceChallenge(challenge.code, challenge);
      return challenge;
    },
    async joinChallenge(code) {
      const challenge = await (await prepareService()).joinChallenge(code);
      await replaceChallenge(code, challenge);
      return challenge;
    },
    async cancelChallenge(code) {
      try {
        await (await prepareService()).cancelChallenge(code);
      } catch (error) {
        if (getErrorCode(error) === "challenge_taken") void refreshResults();
        throw error;
      }
      await replaceChallenge(code, null);
    },
    async clearResults() {
      generation++;
      queryClient
        .getQueryCache()
        .getAll()
        .forEach((query) => query.reset());
      await storage.removeKeys(await storage.listKeys(RESULT_KEY));
    },
  };
}
