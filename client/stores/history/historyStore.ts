import { createStore, type StoreApi } from "zustand/vanilla";

import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { RandomSource } from "@/services/random/randomSource";
import type { AppStorage } from "@/services/storage/appStorage";
import {
  createSessionRepository,
  type SessionEdits,
  type SessionKey,
  type SessionRecord,
} from "@/services/storage/sessions/sessionRepository";
import { didResolve } from "@/utils/didResolve";

import { createFollowUpDispatcher, type FollowUpListener } from "./followUpDispatcher";
import { loadAllPages, loadRecentPages, type PageLoader } from "./pageLoaders";
import type { ToastStore } from "../toastStore";

/** An action that resolves to a boolean gives false, and shows a toast, when storage fails. */
export interface HistoryState {
  /** Newest first. Until `isComplete`, at least the last 14 days and the last session. */
  sessions: Session[];
  isComplete: boolean;
  /** The last load could not read storage. `loadAll` tries again. */
  hasLoadFailed: boolean;
  /** Loads what Home needs, and schedules `loadAll`. */
  load(): Promise<void>;
  /** Loads the older sessions now. Resolves to `isComplete`. */
  loadAll(): Promise<boolean>;
  /** Null for an imported session or a damaged timeline. Rejects when storage is unreadable. */
  loadTimeline(session: SessionKey): Promise<Timeline | null>;
  /** Asks storage, so it also holds before `isComplete`. Rejects when storage is unreadable. */
  hasSession(session: SessionKey): Promise<boolean>;
  /** Saving the same session again changes nothing. */
  saveSession(session: Session, timeline: Timeline): Promise<boolean>;
  updateSession(session: SessionKey, edits: SessionEdits): Promise<boolean>;
  /** Replaces the measurements, and keeps the stored title, note and healthWorkoutId. */
  replaceSession(session: Session, timeline: Timeline): Promise<boolean>;
  deleteSession(session: SessionKey): Promise<boolean>;
  /**
   * For import and restore: no follow-up, and stored sessions are skipped. Resolves to the number
   * added, and rejects when storage fails.
   */
  addSessions(records: SessionRecord[]): Promise<number>;
  /** `addSessions` calls inside `task` update `sessions` once, so that screens recompute once. */
  batchAdditions(task: () => Promise<void>): Promise<void>;
  /** Also removes quarantined values. No follow-up. */
  deleteAllSessions(): Promise<boolean>;
  /** Call it before `load`. */
  addFollowUpListener(listener: FollowUpListener): void;
}

export type HistoryStore = StoreApi<HistoryState>;

/** Leaves the first frames after launch to Home. */
const LOAD_ALL_DELAY_MS = 1_000;

export function createHistoryStore(dependencies: {
  storage: AppStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  random: RandomSource;
  toast: ToastStore;
}): HistoryStore {
  const { storage, clock, lifecycle, random, toast } = dependencies;
  const repository = createSessionRepository(storage, random);
  const dispatcher = createFollowUpDispatcher(repository);
  let fullLoad: Promise<boolean> | null = null;
  let isBatching = false;

  // The athlete leaves the app to free storage, which a failed follow-up waits for.
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) dispatcher.dispatchFollowUps();
  });

  return createStore<HistoryState>((set, get) => {
    async function runLoad(loadPages: PageLoader): Promise<boolean> {
      set({ hasLoadFailed: false });
      try {
        const isComplete = await loadPages(repository, clock);
        set({ sessions: repository.getSessions(), isComplete });
        dispatcher.dispatchFollowUps();
      } catch {
        set({ hasLoadFailed: true });
      }
      return get().isComplete;
    }

    async function runChange(
      change: Promise<unknown>,
      failureKey: "sessionNotSaved" | "changeNotSaved" | "sessionNotDeleted",
    ): Promise<boolean> {
      const isStored = await didResolve(change);
      if (!isStored) toast.getState().showToast("error", i18n.t(`storage:${failureKey}`));
      set({ sessions: repository.getSessions() });
      // A listener can change the history, so a dispatch after a failure could repeat without end.
      if (isStored) dispatcher.dispatchFollowUps();
      return isStored;
    }

    return {
      sessions: [],
      isComplete: false,
      hasLoadFailed: false,
      async load() {
        const isComplete = await runLoad(loadRecentPages);
        if (!isComplete) clock.scheduleTimeout(() => void get().loadAll(), LOAD_ALL_DELAY_MS);
      },
      async loadAll() {
        if (get().isComplete) return true;
        fullLoad ??= runLoad(loadAllPages).finally(() => (fullLoad = null));
        return fullLoad;
      },
      loadTimeline: repository.readTimeline,
      hasSession: repository.hasSession,
      saveSession(session, timeline) {
        const record: SessionRecord = { session: { ...session, state: "saved" }, timeline };
        const insertion = repository.insertSessions([record], { hasFollowUp: true });
        return runChange(insertion, "sessionNotSaved");
      },
      updateSession: (session, edits) =>
        runChange(repository.editSession(session, edits), "changeNotSaved"),
      replaceSession: (session, timeline) =>
        runChange(repository.replaceSession(session, timeline), "changeNotSaved"),
      deleteSession: (session) => runChange(repository.deleteSession(session), "sessionNotDeleted"),
      async addSessions(records) {
        const addedCount = await repository.insertSessions(records, { hasFollowUp: false });
        if (!isBatching) set({ sessions: repository.getSessions() });
        return addedCount;
      },
      async batchAdditions(task) {
        isBatching = true;
        try {
          await task();
        } finally {
          isBatching = false;
          set({ sessions: repository.getSessions() });
        }
      },
      deleteAllSessions: () => runChange(repository.deleteAllSessions(), "sessionNotDeleted"),
      addFollowUpListener: dispatcher.addListener,
    };
  });
}
