import type { RestorePlan } from "@/domain/backup/restorePlan";
import type { FileProblem } from "@/domain/files/fileError";
import type { Totals } from "@/domain/history/totals";
import type { ImportPlan } from "@/domain/logbook/importPlan";
import type { Workout } from "@/domain/workouts/workout";
import type { BackupHeader } from "@/services/backup/backupFormat";
import type { LocalFile } from "@/services/files/files";

export type TransferTask = "readLogbook" | "import" | "backup" | "checkBackup" | "restore";

export interface RefusedFile {
  name: string;
  problem: FileProblem;
}

export interface ImportReview {
  step: "importReview";
  plan: ImportPlan;
  fileNames: string[];
  /** The other files can still be imported. */
  refusedFiles: RefusedFile[];
}

export interface RestoreReview {
  step: "restoreReview";
  file: LocalFile;
  header: BackupHeader;
  plan: RestorePlan;
  newWorkouts: Workout[];
}

export interface BackupResult {
  step: "backupReady";
  file: LocalFile;
  totals: Totals;
  /** Recorded sessions whose stored samples are damaged, so that only the summary is included. */
  missingTimelineCount: number;
}

/** The stage of an import, a backup or a restore. */
export type Transfer =
  | { step: "working"; task: TransferTask; progress: number }
  | ImportReview
  | RestoreReview
  | BackupResult
  | { step: "finished"; task: "import" | "restore"; totals: Totals }
  | { step: "refused"; task: "readLogbook" | "checkBackup"; refusedFiles: RefusedFile[] }
  | { step: "failed"; task: TransferTask };

/** Takes a fraction from 0 to 1, and lets the app draw. Rejects once the task is cancelled. */
export type ReportProgress = (progress: number) => Promise<void>;
