import type { Clock } from "@/services/clock/clock";
import type { LeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { Network } from "@/services/network/network";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";

import type { LeaderboardState } from "./leaderboardState";
import { createRetryScheduler } from "./retryScheduler";
import type { ServerAccess } from "./serverAccess";

/** Sends pending work after a change, on reconnection, in the foreground and after a failure. */
interface Synchronizer {
  synchronize(): Promise<void>;
  /** The next synchronization fetches the boards and challenges again. */
  markResultsStale(): void;
  /** Sends a pending nickname first, since a challenge shows it to the friend. */
  prepareService(): Promise<LeaderboardService>;
}

function hasPendingWork(state: LeaderboardState): boolean {
  const pendingCount = state.pendingSubmissionCount + state.pendingWithdrawalCount;
  if (state.nickname === null) return state.isDeletionPending;
  return state.nickname !== state.acceptedNickname || pendingCount > 0;
}

export function createSynchronizer(dependencies: {
  access: ServerAccess;
  network: Network;
  clock: Clock;
  lifecycle: AppLifecycle;
  getState(): LeaderboardState;
  drainQueue(): Promise<void>;
}): Synchronizer {
  const { access, network, clock, lifecycle, getState, drainQueue } = dependencies;
  const retries = createRetryScheduler(clock, () => void synchronize());
  const runSerially = createSerialExecutor();
  let areResultsStale = false;

  function synchronize(): Promise<void> {
    return runSerially(async () => {
      const isMembershipSent = await didResolve(access.sendMembership());
      if (isMembershipSent && getState().nickname !== null) await drainQueue();

      const state = getState();
      if (state.isAvailable && network.isOnline() && hasPendingWork(state)) retries.scheduleRetry();
      else retries.resetRetry();
      if (areResultsStale) void state.queries.refreshResults();
      areResultsStale = false;
    });
  }

  function synchronizeAndRefresh(): void {
    areResultsStale = true;
    void synchronize();
  }

  network.onOnlineChange((isOnline) => {
    if (isOnline) synchronizeAndRefresh();
  });
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) synchronizeAndRefresh();
  });

  return {
    synchronize,
    markResultsStale: () => void (areResultsStale = true),
    async prepareService() {
      const { nickname, acceptedNickname } = getState();
      if (nickname !== acceptedNickname) await runSerially(access.sendMembership);
      return access.getMemberService();
    },
  };
}
