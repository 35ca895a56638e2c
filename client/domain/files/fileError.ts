/** Why a whole file is refused. `line` counts from 1. */
export type FileProblem =
  | { code: "empty" | "notText" | "notLogbook" | "strokeFile" | "backupFile" | "tooManyFiles" }
  | { code: "notBackup" | "newerBackup" | "incompleteBackup" }
  | { code: "unclosedQuote" | "damagedBackup"; line: number }
  | { code: "ambiguousDate"; line: number; value: string }
  | { code: "missingColumn"; column: string }
  | { code: "tooLarge"; sizeBytes: number; limitBytes: number };

export class FileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`File refused: ${JSON.stringify(problem)}`);
  }
}

/** Ten years of daily training are 0.6 MB. The limit is for the files of one import together. */
export const MAX_LOGBOOK_BYTES = 10_000_000;
/** Ten years of a daily hour are 0.27 GB, and Android stores at most 1 GB. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

export function assertSizeLimit(sizeBytes: number, limitBytes: number): void {
  if (sizeBytes > limitBytes) throw new FileError({ code: "tooLarge", sizeBytes, limitBytes });
}
