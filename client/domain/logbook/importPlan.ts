import { createImportedSession, type ImportContext } from "./importedSession";
import type { LogbookFile, RowProblem } from "./logbookFile";
import { matchRecordedSessions } from "./recordedMatches";
import { sortOldestFirst } from "../history/sessionOrder";
import { MAX_NOTE_LENGTH } from "../history/sessionText";
import type { Session } from "../session/session";

export const SKIP_REASONS = [
  "otherMachine",
  "alreadyImported",
  "repeated",
  "recorded",
  "unreadable",
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface NamedLogbookFile extends LogbookFile {
  name: string;
}

/** What an import would add and leave out. */
export interface ImportPlan {
  /** Newest first. */
  sessions: Session[];
  skippedCounts: Record<SkipReason, number>;
  /** Each name once. */
  otherMachines: string[];
  unreadableRows: { fileName: string; line: number; problem: RowProblem }[];
  truncatedNoteCount: number;
  /** Sessions with a title or note whose bytes were not UTF-8. */
  garbledTextCount: number;
}

const REPLACEMENT_CHARACTER = "\ufffd";

export function planImport(
  files: readonly NamedLogbookFile[],
  savedSessions: readonly Session[],
  context: ImportContext,
): ImportPlan {
  const results = files.flatMap((file) => file.results);
  const resultsById = new Map(results.map((result) => [result.logbookId, result]));
  const candidates = [...resultsById.values()].map((result) =>
    createImportedSession(result, context),
  );
  const savedLogbookIds = new Set(savedSessions.map(({ logbookId }) => logbookId));
  const recordings = savedSessions.filter(({ logbookId }) => logbookId === null);
  const matches = matchRecordedSessions(candidates, recordings);

  const newCandidates = candidates.filter(({ logbookId }) => !savedLogbookIds.has(logbookId));
  const sessions = newCandidates.filter(({ id }) => !matches.has(id));
  const otherMachines = files.flatMap((file) => file.otherMachines);
  const unreadableRows = files.flatMap(({ name, unreadableRows: rows }) =>
    rows.map((row) => ({ ...row, fileName: name })),
  );

  return {
    sessions: [...sortOldestFirst(sessions)].reverse(),
    skippedCounts: {
      otherMachine: otherMachines.length,
      alreadyImported: candidates.length - newCandidates.length,
      repeated: results.length - candidates.length,
      recorded: newCandidates.length - sessions.length,
      unreadable: unreadableRows.length,
    },
    otherMachines: [...new Set(otherMachines)],
    unreadableRows,
    truncatedNoteCount: sessions.filter(
      ({ logbookId }) => (resultsById.get(logbookId ?? "")?.comments.length ?? 0) > MAX_NOTE_LENGTH,
    ).length,
    garbledTextCount: sessions.filter(({ title, note }) =>
      (title + note).includes(REPLACEMENT_CHARACTER),
    ).length,
  };
}
