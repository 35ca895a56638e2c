import { mergeNotes, planRestore } from "@/domain/backup/restorePlan";
import { FileError } from "@/domain/files/fileError";
import { sumSessions } from "@/domain/history/totals";
import type { Session } from "@/domain/session/session";
import type { Workout } from "@/domain/workouts/workout";
import {
  formatBackupEntry,
  formatBackupStart,
  type BackupEntry,
  type BackupHeader,
} from "@/services/backup/backupFormat";
import { readBackup } from "@/services/backup/backupReader";
import type { Clock } from "@/services/clock/clock";
import type { Files, LocalFile } from "@/services/files/files";
import { decodeTimeline } from "@/services/storage/sessions/timelineEncoding";

import { loadAllSessions } from "../history/allSessions";
import type { HistoryStore } from "../history/historyStore";
import type { SettingsStore } from "../settingsStore";
import type { WatchStore } from "../watch/watchStore";
import type { WorkoutStore } from "../workoutStore";
import type { ReportProgress, RestoreReview, Transfer } from "./transfer";

export interface BackupDependencies {
  files: Files;
  clock: Clock;
  history: HistoryStore;
  settings: SettingsStore;
  watch: WatchStore;
  workout: WorkoutStore;
}

async function loadWorkouts(workout: WorkoutStore): Promise<Workout[]> {
  const workouts = await workout.getState().load();
  if (!workouts) throw new Error("The workouts cannot be read");
  return workouts;
}

async function buildHeader(
  { clock, settings, watch, workout }: BackupDependencies,
  sessionCount: number,
): Promise<BackupHeader> {
  // Their reads at launch can have failed, which leaves defaults in the stores.
  await Promise.all([settings.getState().load(), watch.getState().load()]);
  return {
    createdAt: new Date(clock.getEpochMs()).toISOString(),
    sessionCount,
    settings: settings.getState().settings,
    workouts: await loadWorkouts(workout),
    watchBaseline: watch.getState().sync?.baseline ?? null,
  };
}

/** Fills the empty file at `uri`, with one timeline in memory at a time. */
export async function writeBackup(
  dependencies: BackupDependencies,
  { uri, name }: Pick<LocalFile, "uri" | "name">,
  reportProgress: ReportProgress,
): Promise<Transfer> {
  const { files, history } = dependencies;
  const sessions = await loadAllSessions(history);
  await files.appendToFile(
    uri,
    formatBackupStart(await buildHeader(dependencies, sessions.length)),
  );

  let missingTimelineCount = 0;
  for (const [index, session] of sessions.entries()) {
    await reportProgress(index / sessions.length);
    const timeline = await history.getState().loadTimeline(session);
    if (!timeline && session.logbookId === null) missingTimelineCount++;
    await files.appendToFile(uri, formatBackupEntry({ session, timeline }));
  }
  const file = { uri, name, sizeBytes: await files.getSizeBytes(uri) };
  return { step: "backupReady", file, totals: sumSessions(sessions), missingTimelineCount };
}

function toSession({ session }: BackupEntry): Session {
  return { ...session, healthWorkoutId: null };
}

/** Validates all of `file`, and changes nothing. */
export async function reviewBackup(
  { files, history, workout }: BackupDependencies,
  file: LocalFile,
  reportProgress: ReportProgress,
): Promise<Transfer> {
  try {
    const sessions: Session[] = [];
    const header = await readBackup(files, file, (entries, progress) => {
      sessions.push(...entries.map(toSession));
      return reportProgress(progress);
    });
    const plan = planRestore(sessions, await loadAllSessions(history));
    const workoutIds = new Set((await loadWorkouts(workout)).map(({ id }) => id));
    const newWorkouts = header.workouts.filter(({ id }) => !workoutIds.has(id));
    return { step: "restoreReview", file, header, plan, newWorkouts };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const refusedFiles = [{ name: file.name, problem: error.problem }];
    return { step: "refused", task: "checkBackup", refusedFiles };
  }
}

/** Each step adds only what is absent, so an interrupted restore can be run again. */
export async function restoreBackup(
  { files, history, settings, watch, workout }: BackupDependencies,
  { file, header, plan, includesSettings }: RestoreReview & { includesSettings: boolean },
  reportProgress: ReportProgress,
): Promise<Transfer> {
  const { addSessions, batchAdditions, deleteSession } = history.getState();
  const newIds = new Set(plan.sessions.map(({ id }) => id));

  function getReplacedImports({ session }: BackupEntry): Session[] {
    return plan.replacedImports.get(session.id) ?? [];
  }

  async function restoreEntries(entries: BackupEntry[], progress: number): Promise<void> {
    const newEntries = entries.filter(({ session }) => newIds.has(session.id));
    if (newEntries.length > 0) {
      await addSessions(
        newEntries.map((entry) => ({
          session: mergeNotes(toSession(entry), getReplacedImports(entry)),
          timeline: entry.timeline && decodeTimeline(entry.timeline),
        })),
      );
    }
    for (const imported of newEntries.flatMap(getReplacedImports)) await deleteSession(imported);
    await reportProgress(progress);
  }

  if (newIds.size > 0) {
    await batchAdditions(async () => void (await readBackup(files, file, restoreEntries)));
  }
  await workout.getState().mergeWorkouts(header.workouts);
  if (header.watchBaseline !== null) await watch.getState().restoreBaseline(header.watchBaseline);
  if (includesSettings) {
    await settings.getState().updateSettings({ ...header.settings, onboarded: true });
  }
  return { step: "finished", task: "restore", totals: sumSessions(plan.sessions) };
}
