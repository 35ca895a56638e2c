import { millisecondsInWeek } from "date-fns/constants";

import type { Clock } from "@/services/clock/clock";
import { yieldToEventLoop } from "@/services/clock/eventLoop";
import { getPageNumber } from "@/services/storage/sessions/sessionPages";
import type { SessionRepository } from "@/services/storage/sessions/sessionRepository";

/** Resolves to whether every stored page is now loaded. */
export type PageLoader = (repository: SessionRepository, clock: Clock) => Promise<boolean>;

const RECENT_PERIOD_MS = 2 * millisecondsInWeek;
/** Pages parsed between two frames. */
const PAGES_PER_BATCH = 12;

/** Loads the pages of `RECENT_PERIOD_MS`, and older ones until there is a session. */
export const loadRecentPages: PageLoader = async (repository, clock) => {
  const pageNumbers = await repository.readPageNumbers();
  const firstRecentNumber = getPageNumber(clock.getEpochMs() - RECENT_PERIOD_MS);
  const olderNumbers = pageNumbers.filter((pageNumber) => pageNumber < firstRecentNumber);
  await repository.loadPages(pageNumbers.filter((pageNumber) => pageNumber >= firstRecentNumber));
  while (olderNumbers.length > 0 && repository.getSessions().length === 0) {
    await repository.loadPages(olderNumbers.splice(0, 1));
  }
  return olderNumbers.length === 0;
};

export const loadAllPages: PageLoader = async (repository, clock) => {
  const pageNumbers = await repository.readPageNumbers();
  for (let index = 0; index < pageNumbers.length; index += PAGES_PER_BATCH) {
    if (index > 0) await yieldToEventLoop(clock);
    await repository.loadPages(pageNumbers.slice(index, index + PAGES_PER_BATCH));
  }
  return true;
};
