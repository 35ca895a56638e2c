import type { Session } from "@/domain/session/session";
import type { Timeline } from "@/domain/session/timeline";
import type { RandomSource } from "@/services/random/randomSource";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor } from "@/utils/serialExecutor";

import { QUARANTINE_KEY_PREFIX, type AppStorage } from "../appStorage";
import {
  createSessionPages,
  getPageNumber,
  type FollowUp,
  type Page,
  type PageEntry,
} from "./sessionPages";
import { getChunkKeys, readTimeline, TIMELINE_KEY_PREFIX, writeTimeline } from "./timelineChunks";

/** An imported session has no timeline. */
export interface SessionRecord {
  session: Session;
  timeline: Timeline | null;
}

/** Locates a stored session. Neither field ever changes. */
export type SessionKey = Pick<Session, "id" | "startedAt">;
export type SessionEdits = Partial<Pick<Session, "title" | "note" | "healthWorkoutId">>;

/** Calls run in order, and reject when storage fails. A change to an absent session does nothing. */
export interface SessionRepository {
  readPageNumbers(): Promise<number[]>;
  loadPages(pageNumbers: number[]): Promise<void>;
  /** From the loaded pages, newest first. */
  getSessions(): Session[];
  /** From the loaded pages. Those of one session are in the order of its changes. */
  getFollowUps(): FollowUp[];
  removeFollowUp(followUp: FollowUp): Promise<void>;
  hasSession(key: SessionKey): Promise<boolean>;
  readTimeline(key: SessionKey): Promise<Timeline | null>;
  /** Skips sessions that are already stored, and returns the number added. */
  insertSessions(records: SessionRecord[], options: { hasFollowUp: boolean }): Promise<number>;
  editSession(key: SessionKey, edits: SessionEdits): Promise<void>;
  replaceSession(session: Session, timeline: Timeline): Promise<void>;
  deleteSession(key: SessionKey): Promise<void>;
  deleteAllSessions(): Promise<void>;
}

function getSessionPageNumber(key: SessionKey): number {
  return getPageNumber(Date.parse(key.startedAt));
}

function findEntry(page: Page, sessionId: string): PageEntry | undefined {
  return page.entries.find((entry) => entry.session.id === sessionId);
}

function removeEntry(page: Page, sessionId: string): Page {
  return { ...page, entries: page.entries.filter((entry) => entry.session.id !== sessionId) };
}

function putEntry(page: Page, entry: PageEntry): Page {
  const entries = [entry, ...removeEntry(page, entry.session.id).entries];
  entries.sort(
    (first, second) => Date.parse(second.session.startedAt) - Date.parse(first.session.startedAt),
  );
  return { ...page, entries };
}

/**
 * A timeline is written before the summary that refers to it, and removed after it, so a crash
 * never leaves a summary without its timeline.
 */
export function createSessionRepository(
  storage: AppStorage,
  random: RandomSource,
): SessionRepository {
  const pages = createSessionPages(storage);
  const runSerially = createSerialExecutor();

  function addFollowUp(page: Page, kind: FollowUp["kind"], session: Session): Page {
    return { ...page, followUps: [...page.followUps, { id: random.createUuid(), kind, session }] };
  }

  function writePage(key: SessionKey, page: Page): Promise<void> {
    return pages.writePages(new Map([[getSessionPageNumber(key), page]]));
  }

  /** Resolves to null without calling `task` when the session is not stored. */
  function runOnEntry<Result>(
    key: SessionKey,
    task: (entry: PageEntry, page: Page) => Promise<Result>,
  ): Promise<Result | null> {
    return runSerially(async () => {
      const page = await pages.readPage(getSessionPageNumber(key));
      const entry = findEntry(page, key.id);
      return entry ? task(entry, page) : null;
    });
  }

  async function removeTimeline({ session, timeline }: PageEntry): Promise<void> {
    if (!timeline) return;
    // The change is already stored; orphaned chunks only use space.
    await didResolve(storage.removeKeys(getChunkKeys(session.id, timeline)));
  }

  return {
    readPageNumbers: () => runSerially(pages.readPageNumbers),
    async loadPages(pageNumbers) {
      await runSerially(() => Promise.all(pageNumbers.map(pages.readPage)));
    },
    getSessions: () =>
      pages.getLoadedPages().flatMap((page) => page.entries.map((entry) => entry.session)),
    getFollowUps: () =>
      pages
        .getLoadedPages()
        .reverse()
        .flatMap((page) => page.followUps),
    removeFollowUp: ({ id, session }) =>
      runSerially(async () => {
        const page = await pages.readPage(getSessionPageNumber(session));
        const followUps = page.followUps.filter((followUp) => followUp.id !== id);
        if (followUps.length < page.followUps.length) {
          await writePage(session, { ...page, followUps });
        }
      }),
    hasSession: async (key) => (await runOnEntry(key, async () => true)) ?? false,
    readTimeline: (key) =>
      runOnEntry(key, async ({ timeline }) => timeline && readTimeline(storage, key.id, timeline)),
    insertSessions: (records, { hasFollowUp }) =>
      runSerially(async () => {
        const changedPages = new Map<number, Page>();
        let addedCount = 0;
        for (const { session, timeline } of records) {
          const pageNumber = getSessionPageNumber(session);
          const page = changedPages.get(pageNumber) ?? (await pages.readPage(pageNumber));
          if (findEntry(page, session.id)) continue;
          const reference = timeline && (await writeTimeline(storage, session.id, 0, timeline));
          const nextPage = putEntry(page, { session, timeline: reference });
          changedPages.set(
            pageNumber,
            hasFollowUp ? addFollowUp(nextPage, "saved", session) : nextPage,
          );
          addedCount++;
        }
        await pages.writePages(changedPages);
        return addedCount;
      }),
    async editSession(key, edits) {
      await runOnEntry(key, (entry, page) =>
        writePage(key, putEntry(page, { ...entry, session: { ...entry.session, ...edits } })),
      );
    },
    async replaceSession(replacement, timeline) {
      await runOnEntry(replacement, async (entry, page) => {
        // These can have been edited since the caller read the session.
        const { title, note, healthWorkoutId } = entry.session;
        const session = { ...replacement, title, note, healthWorkoutId };
        const revision = (entry.timeline?.revision ?? 0) + 1;
        const reference = await writeTimeline(storage, session.id, revision, timeline);
        const nextPage = putEntry(page, { session, timeline: reference });
        await writePage(session, addFollowUp(nextPage, "replaced", session));
        await removeTimeline(entry);
      });
    },
    async deleteSession(key) {
      await runOnEntry(key, async (entry, page) => {
        await writePage(key, addFollowUp(removeEntry(page, key.id), "deleted", entry.session));
        await removeTimeline(entry);
      });
    },
    deleteAllSessions: () =>
      runSerially(async () => {
        await pages.removePages();
        await storage.removeKeys(await storage.listKeys(TIMELINE_KEY_PREFIX));
        await storage.removeKeys(await storage.listKeys(QUARANTINE_KEY_PREFIX));
      }),
  };
}
