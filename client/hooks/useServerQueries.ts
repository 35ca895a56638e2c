import { useFocusEffect } from "@react-navigation/native";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";

import type { ServerQueries, ServerQuery, StoredResult } from "@/stores/leaderboard/serverQueries";
import type { ChallengeListResponse, Invitation } from "@shared/challenges";
import type { ScoreKind } from "@shared/plausibility";
import type { LeaderboardResponse, ScoreSource } from "@shared/scores";

import { useAppContext } from "./useAppContext";
import { useAppStore } from "./useAppStore";

const POLL_INTERVAL_MS = 30_000;

export type StoredQueryResult<Body> = UseQueryResult<StoredResult<Body>>;

export function useIsMember(): boolean {
  return useAppStore("leaderboard", (state) => state.isAvailable && state.nickname !== null);
}

function useServerQuery<Data>(
  selectQuery: (queries: ServerQueries) => ServerQuery<Data>,
): UseQueryResult<Data> {
  const queries = useAppStore("leaderboard", (state) => state.queries);
  return useQuery({ ...selectQuery(queries), enabled: useIsMember() }, queries.queryClient);
}

export function useBoard(
  kind: ScoreKind,
  source: ScoreSource,
): StoredQueryResult<LeaderboardResponse> {
  return useServerQuery((queries) => queries.getBoardQuery(kind, source));
}

export function useInvitation(code: string): UseQueryResult<Invitation> {
  return useServerQuery((queries) => queries.getInvitationQuery(code));
}

export function useChallenges(): StoredQueryResult<ChallengeListResponse> {
  return useServerQuery((queries) => queries.challengesQuery);
}

/** Polls while the screen is visible, so that a friend who joins or sets a time appears. */
export function usePolledChallenges(): StoredQueryResult<ChallengeListResponse> {
  const { clock, lifecycle } = useAppContext().services;
  const isMember = useIsMember();
  const query = useChallenges();
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (!isMember) return undefined;
      return clock.scheduleInterval(() => {
        if (lifecycle.isForeground()) void refetch();
      }, POLL_INTERVAL_MS);
    }, [clock, isMember, lifecycle, refetch]),
  );
  return query;
}

export function useServerMutation<Data>(
  mutate: (queries: ServerQueries) => Promise<Data>,
): UseMutationResult<Data, Error, void> {
  const queries = useAppStore("leaderboard", (state) => state.queries);
  return useMutation({ mutationFn: () => mutate(queries) }, queries.queryClient);
}
