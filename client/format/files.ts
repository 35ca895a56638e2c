import type { FileProblem } from "@/domain/files/fileError";
import type { RowProblem } from "@/domain/logbook/logbookFile";
import { i18n } from "@/locales/i18n";

/** "48 kB", "10 MB" or "2.1 GB", rounded up so that a size above a limit reads as larger. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1e6) return i18n.t("data:fileSize.kB", { value: Math.ceil(sizeBytes / 1e3) });
  if (sizeBytes < 1e9) {
    return i18n.t("data:fileSize.MB", { value: Math.ceil(sizeBytes / 1e5) / 10 });
  }
  return i18n.t("data:fileSize.GB", { value: Math.ceil(sizeBytes / 1e8) / 10 });
}

export function formatFileProblem(problem: FileProblem): string {
  if (problem.code !== "tooLarge") return i18n.t(`data:fileProblems.${problem.code}`, problem);
  return i18n.t("data:fileProblems.tooLarge", {
    size: formatFileSize(problem.sizeBytes),
    limit: formatFileSize(problem.limitBytes),
  });
}

export function formatRowProblem(problem: RowProblem): string {
  return i18n.t(`data:rowProblems.${problem.code}`, problem);
}
