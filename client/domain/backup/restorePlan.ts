import { MAX_NOTE_LENGTH } from "../history/sessionText";
import { truncateText } from "../logbook/importedSession";
import { matchRecordedSessions } from "../logbook/recordedMatches";
import type { Session } from "../session/session";

/** How the sessions of a backup merge with those on the phone. */
export interface RestorePlan {
  /** The sessions of the backup that the phone lacks. */
  sessions: Session[];
  /** By the ID of a recording in `sessions`: the phone's Logbook imports of the same workout. */
  replacedImports: Map<string, Session[]>;
}

function excludeSessions(sessions: readonly Session[], others: readonly Session[]): Session[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return sessions.filter(({ id }) => !otherIds.has(id));
}

function isImported({ logbookId }: Session): boolean {
  return logbookId !== null;
}

function isRecorded(session: Session): boolean {
  return !isImported(session);
}

/**
 * A session on both sides keeps the phone's version. A workout that one side recorded and the other
 * imported keeps the recording, so that it counts once.
 */
export function planRestore(
  backupSessions: readonly Session[],
  savedSessions: readonly Session[],
): RestorePlan {
  const backupOnly = excludeSessions(backupSessions, savedSessions);
  const phoneOnly = excludeSessions(savedSessions, backupSessions);
  const recordedOnPhone = matchRecordedSessions(
    backupSessions.filter(isImported),
    phoneOnly.filter(isRecorded),
  );
  const phoneImports = phoneOnly.filter(isImported);
  const recordedInBackup = matchRecordedSessions(phoneImports, backupOnly.filter(isRecorded));

  const replacedImports = new Map<string, Session[]>();
  for (const imported of phoneImports) {
    const id = recordedInBackup.get(imported.id)?.id;
    if (id !== undefined) replacedImports.set(id, [...(replacedImports.get(id) ?? []), imported]);
  }
  return { sessions: backupOnly.filter(({ id }) => !recordedOnPhone.has(id)), replacedImports };
}

/** Appends the notes of the imports that `recording` replaces to its own. */
export function mergeNotes(recording: Session, imports: readonly Session[]): Session {
  if (imports.length === 0) return recording;
  const notes = new Set([recording, ...imports].map(({ note }) => note).filter(Boolean));
  return { ...recording, note: truncateText([...notes].join("\n"), MAX_NOTE_LENGTH) };
}
