import { createStore, type StoreApi } from "zustand/vanilla";

import { getNicknameErrorCode } from "@/domain/leaderboard/requestError";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { LeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { Network } from "@/services/network/network";
import type { RandomSource } from "@/services/random/randomSource";
import type { AppStorage } from "@/services/storage/appStorage";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";
import { generateNickname, normalizeNickname } from "@shared/nickname";

import type { LeaderboardState } from "./leaderboardState";
import { createStoredMembership, NO_MEMBERSHIP, type Membership, type Refusal } from "./membership";
import { createScoreQueue } from "./scoreQueue";
import { createServerAccess } from "./serverAccess";
import { createServerQueries } from "./serverQueries";
import { createSynchronizer } from "./synchronizer";
import type { HistoryStore } from "../history/historyStore";
import type { ToastStore } from "../toastStore";

export type LeaderboardStore = StoreApi<LeaderboardState>;

export function createLeaderboardStore(dependencies: {
  leaderboard: LeaderboardService | null;
  network: Network;
  storage: AppStorage;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  toast: ToastStore;
  history: HistoryStore;
}): LeaderboardStore {
  const { leaderboard, network, storage, clock, random, toast, history } = dependencies;
  const storedMembership = createStoredMembership(storage);
  const callbacks = { onSent: (): void => markResultsStale(), onRefusal: reportRefusal };
  const access = createServerAccess({
    ...callbacks,
    leaderboard,
    network,
    getMembership: () => store.getState(),
    updateMembership,
    suggestNickname,
  });
  const queue = createScoreQueue({
    ...callbacks,
    storage,
    history,
    getService: access.getMemberService,
  });
  const { synchronize, markResultsStale, prepareService } = createSynchronizer({
    ...dependencies,
    access,
    getState: () => store.getState(),
    drainQueue: queue.drain,
  });
  const queries = createServerQueries({ storage, clock, prepareService });
  // Joining, leaving and queueing each write several keys, and must not interleave.
  const runLocalChange = createSerialExecutor();

  const store: LeaderboardStore = createStore<LeaderboardState>((set) => ({
    ...NO_MEMBERSHIP,
    isAvailable: leaderboard !== null,
    isOnline: network.isOnline(),
    pendingSubmissionCount: 0,
    pendingWithdrawalCount: 0,
    queries,
    async load() {
      const [membership] = await Promise.all([storedMembership.readOrDefault(), queue.load()]);
      set(membership);
      await didResolve(access.detectMissingToken());
    },
    synchronize,
    suggestNickname,
    createRequestId: random.createUuid,
    async saveNickname(input) {
      const nickname = normalizeNickname(input);
      const changes: Partial<Membership> = { nickname };
      try {
        // Sent first, so that the form can show a refusal. After any other error it is sent later.
        await access.getConnectedService().setNickname(nickname);
        changes.acceptedNickname = nickname;
        markResultsStale();
      } catch (error) {
        const errorCode = getNicknameErrorCode(error);
        if (errorCode) return errorCode;
      }
      const isStored = await applyLocalChange(async (membership) => {
        // A crash while leaving can have left queued scores behind.
        if (membership.nickname === null) await clearLocalData();
        await updateMembership(changes);
      });
      return isStored ? "saved" : "storageFailed";
    },
    leave: () =>
      applyLocalChange(async ({ nickname }) => {
        // The token can outlive the membership: the iOS keychain survives a reinstall.
        if (nickname !== null || (await leaderboard?.hasToken())) {
          await updateMembership({ ...NO_MEMBERSHIP, isDeletionPending: true });
        }
        await didResolve(clearLocalData());
      }),
    dismissRefusal: async () => void (await didResolve(updateMembership({ refusal: null }))),
  }));

  async function updateMembership(changes: Partial<Membership>): Promise<void> {
    store.setState(await storedMembership.update((current) => ({ ...current, ...changes })));
  }

  async function clearLocalData(): Promise<void> {
    await Promise.all([queue.clear(), queries.clearResults()]);
  }

  async function applyLocalChange(
    change: (membership: Membership) => Promise<void>,
  ): Promise<boolean> {
    const result = runLocalChange(async () => change(await storedMembership.read()));
    if (!(await didResolve(result))) {
      toast.getState().showToast("error", i18n.t("storage:changeNotSaved"));
      return false;
    }
    void synchronize();
    return true;
  }

  async function reportRefusal(refusal: Refusal): Promise<void> {
    toast.getState().showToast("error", i18n.t(`leaderboards:refusals.${refusal}`));
    await didResolve(updateMembership({ refusal }));
  }

  function suggestNickname(): string {
    return generateNickname(random.createBytes);
  }

  history.getState().addFollowUpListener((followUp) =>
    runLocalChange(async () => {
      if ((await storedMembership.read()).nickname === null) return;
      await queue.enqueueFollowUp(followUp);
      void synchronize();
    }),
  );
  queue.onItemsChange((changes) => {
    const submittedIds = changes.flatMap(({ submission }) => submission?.sessionId ?? []);
    store.setState({
      pendingSubmissionCount: new Set(submittedIds).size,
      pendingWithdrawalCount: changes.length - submittedIds.length,
    });
  });
  network.onOnlineChange((isOnline) => store.setState({ isOnline }));

  return store;
}
