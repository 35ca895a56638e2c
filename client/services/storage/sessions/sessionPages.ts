import { millisecondsInWeek } from "date-fns/constants";
import { z } from "zod";

import { sessionSchema } from "@/domain/session/sessionSchema";

import type { AppStorage } from "../appStorage";
import { createStoredValue } from "../storedValue";

const PAGE_KEY_PREFIX = "history:page:";

const followUpSchema = z.object({
  /** The same in each delivery of one follow-up. */
  id: z.string(),
  kind: z.enum(["saved", "replaced", "deleted"]),
  session: sessionSchema,
});

const pageEntrySchema = z.object({
  session: sessionSchema,
  timeline: z.object({ revision: z.int(), chunkCount: z.int() }).nullable(),
});

const pageSchema = z.object({
  /** Newest first. */
  entries: z.array(pageEntrySchema),
  /** Stored in the page, so that a change and its follow-up are one atomic write. */
  followUps: z.array(followUpSchema),
});

const PAGE_FORMAT = { version: 1, schema: pageSchema };

/** A change to the history that other systems must act on. */
export type FollowUp = z.infer<typeof followUpSchema>;
export type PageEntry = z.infer<typeof pageEntrySchema>;
/** The summaries of the sessions that started in one period of seven days. */
export type Page = z.infer<typeof pageSchema>;

/** Stored pages with a cache. Calls must not overlap. */
export interface SessionPages {
  /** Newest first. */
  readPageNumbers(): Promise<number[]>;
  readPage(pageNumber: number): Promise<Page>;
  writePages(pages: Map<number, Page>): Promise<void>;
  removePages(): Promise<void>;
  /** Newest first. */
  getLoadedPages(): Page[];
}

export function getPageNumber(epochMs: number): number {
  return Math.floor(epochMs / millisecondsInWeek);
}

function sortDescending(pageNumbers: Iterable<number>): number[] {
  return [...pageNumbers].sort((first, second) => second - first);
}

export function createSessionPages(storage: AppStorage): SessionPages {
  const storedIndex = createStoredValue(storage, {
    key: "history:index",
    version: 1,
    schema: z.array(z.int()).nullable(),
    defaultValue: null,
  });
  const loadedPages = new Map<number, Page>();

  async function readPageNumbers(): Promise<number[]> {
    const pageNumbers = await storedIndex.read();
    if (pageNumbers) return pageNumbers;
    // The index only saves listing every key, so a lost index loses no session.
    const keys = await storage.listKeys(PAGE_KEY_PREFIX);
    return sortDescending(keys.map((key) => Number(key.slice(PAGE_KEY_PREFIX.length))));
  }

  async function addToIndex(addedNumbers: Iterable<number>): Promise<void> {
    const pageNumbers = new Set([...(await readPageNumbers()), ...addedNumbers]);
    await storedIndex.update((index) =>
      index?.length === pageNumbers.size ? index : sortDescending(pageNumbers),
    );
  }

  return {
    readPageNumbers,
    async readPage(pageNumber) {
      const page =
        loadedPages.get(pageNumber) ??
        (await storage.readValue(PAGE_KEY_PREFIX + pageNumber, PAGE_FORMAT)) ??
        ({ entries: [], followUps: [] } satisfies Page);
      loadedPages.set(pageNumber, page);
      return page;
    },
    async writePages(pages) {
      // The index comes first: a number without a page is harmless, the reverse hides sessions.
      await addToIndex(pages.keys());
      await storage.writeValues(
        [...pages].map(([pageNumber, page]) => [PAGE_KEY_PREFIX + pageNumber, page]),
        PAGE_FORMAT,
      );
      pages.forEach((page, pageNumber) => loadedPages.set(pageNumber, page));
    },
    async removePages() {
      await storage.removeKeys(await storage.listKeys(PAGE_KEY_PREFIX));
      loadedPages.clear();
      await storedIndex.remove();
    },
    getLoadedPages: () =>
      [...loadedPages].sort(([first], [second]) => second - first).map(([, page]) => page),
  };
}
